main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  width: min(100%, 480px);
  margin: 0 auto;
  padding: clamp(16px, 6vh, 72px) 20px 40px;
}

header,
section {
  display: grid;
  gap: 8px;
}

header .caption {
  color: var(--accent-text);
}

.card {
  overflow: hidden;
}

.row {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  padding: 14px 16px;
  border: 0;
  outline-offset: -3px;
  background: none;
  text-align: left;
}

.row + .row {
  border-top: 1px solid var(--border);
}

button.row:hover {
  background: var(--elevated);
  cursor: pointer;
}

.row-text {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.row-text b {
  font-weight: 600;
}

.row-text small {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.row-text a {
  text-decoration: underline;
}

.row .icon-tile {
  width: 44px;
  height: 44px;
  border-radius: 22px;
  font: 600 1.125rem / 1 var(--display-font);
}

.code {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font: 600 1.375rem / 1 var(--mono-font);
  letter-spacing: 0.1em;
  user-select: all;
}

.segments {
  display: flex;
  gap: 8px;
}

.segments .button {
  flex: 1;
  padding: 0 8px;
}

.segments .button[aria-pressed='true'] {
  border-color: var(--accent-text);
  background: var(--accent-tint);
  color: var(--accent-text);
}
