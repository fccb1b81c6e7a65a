import os from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '../dev/chromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  // Each worker has a database and an API of its own; this count fits PostgreSQL's default connection limit.
  workers: Math.min(3, Math.max(2, os.availableParallelism() - 1)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
