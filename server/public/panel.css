/* Pages with one task: artwork above the panel on a phone, beside it on a wide window. */
.panel-page {
  display: grid;
  grid-template: clamp(96px, 24dvh, 280px) 1fr / minmax(0, 1fr);
}

.artwork {
  position: relative;
  overflow: hidden;
  mask-image: linear-gradient(#000000 35%, transparent);
}

.artwork-grid {
  position: absolute;
  top: 50%;
  left: 50%;
  display: grid;
  grid-template-columns: repeat(6, max(88px, 19vw));
  gap: 12px;
  translate: -50% -50%;
  rotate: -10deg;
}

.artwork-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 5 / 7;
  border-radius: 8px;
}

.artwork-grid img:nth-child(even) {
  translate: 0 30%;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: min(100%, 440px);
  margin: 0 auto;
  padding: 0 20px 32px;
}

.panel-heading,
.panel form,
.field {
  display: grid;
  gap: 8px;
}

.panel form {
  gap: 16px;
}

.panel strong {
  color: var(--text);
  font-weight: 500;
  overflow-wrap: anywhere;
}

.field label {
  font-size: 0.8125rem;
  font-weight: 500;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  /* iOS zooms in on a field whose text is under 16 px. */
  font-size: 1rem;
}

.field input::placeholder {
  color: var(--secondary-text);
}

.field input:focus-visible {
  border-color: var(--accent-text);
  outline: 3px solid var(--accent-tint);
  outline-offset: 0;
}

.field input[aria-invalid='true'] {
  border-color: var(--error);
}

.field input[autocomplete='one-time-code'] {
  min-height: 64px;
  font: 500 1.75rem / 1 var(--mono-font);
  letter-spacing: 0.4em;
  text-align: center;
  text-indent: 0.4em;
}

.field-error,
.note {
  display: flex;
  gap: 8px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  line-height: 1.125rem;
}

.field-error {
  color: var(--error);
}

.panel-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: -8px -8px 0;
}

.panel-account form {
  justify-items: center;
  gap: 0;
  overflow-wrap: anywhere;
}

.rows li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
}

.rows li + li {
  border-top: 1px solid var(--border);
}

.rows svg {
  color: var(--accent-text);
}

@media (min-width: 900px) {
  .panel-page {
    grid-template: 1fr / minmax(0, 6fr) minmax(0, 5fr);
  }

  .artwork {
    mask-image: linear-gradient(to right, #000000 45%, transparent);
  }

  .artwork-grid {
    grid-template-columns: repeat(6, max(12vw, 19vh));
    gap: 18px;
  }

  .panel {
    justify-content: center;
    gap: 24px;
    padding: 48px 20px;
  }
}
