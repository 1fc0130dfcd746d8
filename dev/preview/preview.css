:root {
  color-scheme: dark light;
  background: light-dark(#f7f7fa, #0a0a0c);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width, and its text fields draw no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone keeps the layout of a screen that another one covers. The web stack removes it, so a
   FlashList there would measure its rows as 0 px high and mount all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.dev-panel-handle {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 1px 10px 2px;
  border: 0;
  border-radius: 0 0 6px 6px;
  background: #1f66c1;
  color: #fff;
  font: 11px 'GeistMono-Regular';
  cursor: pointer;
}
