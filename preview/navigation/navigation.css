.screen {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.screen[hidden] {
  display: none;
}

.screen > main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  outline: none;
}

.top-bar {
  display: grid;
  grid-template-columns: 1fr minmax(0, auto) 1fr;
  align-items: center;
  min-height: 52px;
  padding: 0 4px;
  text-align: center;
}

.top-bar h1,
.top-bar p {
  margin: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.top-bar h1 {
  font-size: 16px;
  font-weight: 600;
  line-height: 22px;
}

.top-bar p {
  color: var(--textMuted);
  font-size: 13px;
  line-height: 18px;
}

.top-bar.large {
  grid-template-columns: 0 minmax(0, 1fr) auto;
  padding: 24px 4px 4px 16px;
  text-align: left;
}

.top-bar.large h1 {
  font-size: 32px;
  font-weight: 700;
  letter-spacing: -0.5px;
  line-height: 44px;
}

.top-bar-buttons {
  display: flex;
}

.top-bar-buttons:last-child {
  justify-content: flex-end;
}

.top-bar button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  height: 44px;
  padding: 0 10px;
}

.bar-icon {
  width: 24px;
  height: 24px;
  background: currentColor;
  mask-size: contain;
}

.tab-bar {
  display: flex;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.tab-bar button {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 2px;
  height: 56px;
  color: var(--textMuted);
  font-size: 11px;
  font-weight: 600;
}

.tab-bar button[aria-current='page'] {
  color: var(--link);
}
