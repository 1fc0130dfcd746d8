@font-face {
  font-family: 'Space Grotesk';
  font-weight: 300 700;
  font-display: swap;
  src: url('fonts/space-grotesk-latin-wght-normal.woff2') format('woff2');
}

@font-face {
  font-family: 'Geist';
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/geist-latin-wght-normal.woff2') format('woff2');
}

@font-face {
  font-family: 'Geist Mono';
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/geist-mono-latin-wght-normal.woff2') format('woff2');
}

:root {
  color-scheme: dark light;
  --background: #0a0a0c;
  --surface: #131317;
  --elevated: #1d1d23;
  --border: #2a2a31;
  --text: #f3f3f5;
  --secondary-text: #a2a2ad;
  --accent-fill: #7450f0;
  --accent-text: #b3a0ff;
  --accent-tint: color-mix(in srgb, var(--accent-fill) 16%, transparent);
  --warning: #f2b544;
  --error: #ff7a70;
  --display-font: 'Space Grotesk', system-ui, sans-serif;
  --body-font: 'Geist', system-ui, sans-serif;
  --mono-font: 'Geist Mono', ui-monospace, monospace;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f7f7fa;
    --surface: #ffffff;
    --elevated: #ececf2;
    --border: #dedee6;
    --text: #141418;
    --secondary-text: #5c5c68;
    --accent-fill: #6540e6;
    --accent-text: #5a35d8;
    --warning: #8a5a00;
    --error: #c0281e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 400 0.9375rem / 1.47 var(--body-font);
  -webkit-font-smoothing: antialiased;
}

h1 {
  font: 600 2rem / 1.16 var(--display-font);
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
  text-wrap: balance;
}

h2 {
  font: 600 1.375rem / 1.27 var(--display-font);
}

a {
  color: inherit;
  text-decoration: none;
}

ul {
  padding: 0;
  list-style: none;
}

svg {
  flex: none;
}

button,
input {
  font: inherit;
  color: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.secondary {
  color: var(--secondary-text);
}

.caption {
  color: var(--secondary-text);
  font: 400 0.72rem / 1.4 var(--mono-font);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font: 600 1.1875rem / 1 var(--display-font);
  letter-spacing: -0.01em;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  font-weight: 600;
  cursor: pointer;
  transition:
    filter 150ms,
    scale 150ms;
}

.button:hover {
  filter: brightness(1.08);
}

.button:active {
  scale: 0.98;
}

.button.primary {
  min-height: 52px;
  border-color: transparent;
  background: var(--accent-fill);
  color: #ffffff;
}

.button.quiet {
  padding: 0 8px;
  border-color: transparent;
  background: none;
  color: var(--accent-text);
  font-weight: 500;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.icon-tile {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 16px;
  background: var(--accent-tint);
  color: var(--accent-text);
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
