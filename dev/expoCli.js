import { createRequire } from 'node:module';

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
