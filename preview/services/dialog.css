.dialog {
  box-sizing: border-box;
  width: min(300px, 100vw - 32px);
  padding: 20px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
  color: var(--text);
  outline: none;
}

.dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.dialog h2 {
  margin: 0 4px;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
  overflow-wrap: anywhere;
}

.dialog p {
  margin: 6px 4px 0;
  color: var(--textMuted);
  font-size: 15px;
  line-height: 20px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.dialog input {
  box-sizing: border-box;
  width: 100%;
  height: 48px;
  margin-top: 12px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  font-size: 16px;
}

.dialog-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 18px;
}

.dialog button {
  flex: 1;
  min-height: 46px;
  padding: 0 12px;
  border-radius: 14px;
  font-weight: 600;
  white-space: nowrap;
}

.dialog .cancel {
  background: var(--controlBackground);
  color: var(--text);
}

.dialog .primary {
  background: var(--accent);
  color: var(--onAccent);
}

.dialog .destructive {
  background: var(--offStyleTint);
  color: var(--offStyle);
}

/* A long message scrolls and the buttons stay visible, as in a phone's alert. */
.dialog-buttons {
  position: sticky;
  bottom: 0;
}
