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

/* On a phone a covered screen keeps its layout. With `display: none` a FlashList measures 0 and renders every row. */
[style*='display: none']:has(h1) {
  display: flex !important;
  visibility: hidden;
}
