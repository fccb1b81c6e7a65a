// The default `visibilityTime` of react-native-toast-message.
const TOAST_TIMEOUT_MS = 4000;

/** Keeps each later toast on screen until it is pressed or replaced, so that a stalled test run cannot miss it. */
export function disableToastTimeout(app) {
  return app.page.evaluate((toastTimeoutMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      startTimer(delayMs === toastTimeoutMs ? () => {} : callback, delayMs, ...args);
  }, TOAST_TIMEOUT_MS);
}
