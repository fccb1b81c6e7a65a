import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, preparePreviewProcessOptions, PREVIEW_DIRECTORY } from '../expoCli.js';

const BUNDLE_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
// Nothing listens here: Playwright answers for this origin.
const PREVIEW_ORIGIN = 'http://localhost:8099';

/** Builds the production bundle of the browser preview. */
export async function exportPreviewBundle() {
  const processOptions = preparePreviewProcessOptions('production');
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], processOptions);
}

/** Runs in the page. It stores the sign-in at the first load only, so that a sign-out survives a reload. */
function storeSignIn({ token, role }) {
  if (window.name || window.origin === 'null') return;
  window.name = 'fullflame';
  sessionStorage.setItem('secure:session-token', token);
  sessionStorage.setItem('storage:session-role', role);
}

/**
 * Serves the bundle to a Playwright `context` from disk, so that it also loads offline as an installed app does,
 * signed in as `user` if given. Returns the URL to open. `previewOptions` are the preview's query parameters.
 */
export async function installPreview(context, { apiUrl, user, previewOptions }) {
  await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: path.join(BUNDLE_DIRECTORY, pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
    });
  });
  // A fulfilled route has no remote address, so Chromium treats the page as public and blocks its loopback requests.
  await context.grantPermissions(['local-network-access']);
  if (user) await context.addInitScript(storeSignIn, { token: user.token, role: user.role });
  return `${PREVIEW_ORIGIN}/?${new URLSearchParams({ apiPort: new URL(apiUrl).port, ...previewOptions })}`;
}
