/* Keeps the app and its sheets at phone width. The transform makes the body contain fixed-position modals. */
html {
  background: #000;
  color-scheme: dark;
}

body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

* {
  scrollbar-width: none;
}

/* A phone detaches the screens of inactive tabs. In a browser their controls would stay in the tab order. */
[aria-hidden='true']:has(h1) {
  visibility: hidden;
}
