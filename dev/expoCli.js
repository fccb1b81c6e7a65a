import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

/** Run with `process.execPath`: behind npx or a shell, a signal would reach only the wrapper. */
export const EXPO_CLI_PATH = createRequire(new URL('../mobile/', import.meta.url)).resolve('expo/bin/cli');

/** Stops the Expo CLI from contacting Expo's servers or opening a window. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless mode would otherwise skip the web dependency check, with a warning.
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

export const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'preview');

/** The `cwd` and `env` of an Expo CLI process for the browser preview. Creates its cache directory. */
export function preparePreviewProcessOptions(nodeEnvironment) {
  // Metro caches in $TMPDIR/metro-cache, which only the first OS user to run it can write.
  const cacheDirectory = path.join(os.tmpdir(), `fullflame-metro-${os.userInfo().uid}`);
  mkdirSync(cacheDirectory, { recursive: true, mode: 0o700 });
  return {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: nodeEnvironment, TMPDIR: cacheDirectory },
  };
}
