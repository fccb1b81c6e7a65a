import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { EXPO_CLI_PATH, preparePreviewProcessOptions } from './expoCli.js';

const LISTENING_MESSAGE = 'Waiting on';

/** Metro bundles on the first request. Sending it now uses the time before the developer opens the page. */
async function prefetchBundle(url) {
  const html = await (await fetch(url)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  await (await fetch(new URL(bundlePath, url))).arrayBuffer();
}

/**
 * Runs Metro for the browser preview as a child process. `listening` resolves once it accepts requests, and
 * `exited` once it has ended. Its stderr is always shown, and its stdout from `listening` on.
 */
export function spawnPreviewServer(url) {
  // Without --localhost, Metro serves the repository's source on every network interface.
  const expoArguments = ['start', '--web', '--localhost', '--port', new URL(url).port];
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    ...preparePreviewProcessOptions('development'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Covers an uncaught exception in this process.
  process.once('exit', () => child.kill());

  const exited = once(child, 'exit');
  const listening = new Promise((resolve) => {
    let startupOutput = '';
    child.stdout.on('data', function detectListening(chunk) {
      startupOutput += chunk;
      if (!startupOutput.includes(LISTENING_MESSAGE)) return;
      child.stdout.off('data', detectListening).pipe(process.stdout);
      // Metro prints a bundling error itself.
      prefetchBundle(url).catch(() => {});
      resolve();
    });
  });

  return {
    listening,
    exited,
    async close() {
      child.kill();
      await exited;
    },
  };
}
