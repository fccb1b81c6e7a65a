/**
 * The page's query parameters, which simulate other phones and builds:
 * `maps=off`, `push=denied`, `location=denied|blocked|disabled|unavailable` and `apiPort=<number>`.
 */
export const previewOptions = Object.fromEntries(new URLSearchParams(window.location.search));
