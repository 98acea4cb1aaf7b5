html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--background);
  color: var(--text);
}

/* Inter is the closest match to the phones' system fonts, and bundling it gives every machine the same layout. */
body,
body :not(svg, svg *) {
  font-family: InterVariable, system-ui, sans-serif !important;
}

/* A phone's text fields have no focus ring and its scroll bars take no space. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.plain-button {
  padding: 0;
  border: 0;
  background: none;
  color: var(--link);
  font-size: 16px;
  cursor: pointer;
}

.plain-button:active {
  opacity: 0.5;
}

/* A phone's multi-line field grows with its text. */
textarea {
  field-sizing: content;
}

/* Scales font size and line height, as a phone does. Chromium applies it only under mobile device emulation. */
main {
  text-size-adjust: calc(var(--fontScale) * 100%);
}

/* react-native-web drops maxFontSizeMultiplier, which the decorative style tile sets to 1.2. */
main div[aria-hidden='true'] {
  text-size-adjust: calc(min(var(--fontScale), 1.2) * 100%);
}

/* Yoga has no automatic minimum size, so on a phone a word that is wider than its row wraps. */
[dir='auto']:not(input, textarea) {
  min-width: 0;
}
