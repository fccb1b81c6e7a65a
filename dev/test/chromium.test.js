import assert from 'node:assert/strict';
import fs from 'node:fs';
import { beforeEach, test } from 'node:test';
import { findChromiumPath } from '../chromium.js';

const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

beforeEach(() => Object.assign(process.env, { PATH: '/bin:/usr/bin', CHROMIUM_PATH: '' }));

function mockExistingPaths(context, existingPaths) {
  context.mock.method(fs, 'existsSync', (filePath) => existingPaths.includes(filePath));
}

for (const expectedPath of ['/usr/bin/chromium', MACOS_CHROME_PATH]) {
  test(`finds ${expectedPath}`, (context) => {
    mockExistingPaths(context, [expectedPath]);
    assert.equal(findChromiumPath(), expectedPath);
  });
}

test('CHROMIUM_PATH overrides an installed browser', (context) => {
  mockExistingPaths(context, ['/usr/bin/chromium']);
  process.env.CHROMIUM_PATH = '/opt/browser';
  assert.equal(findChromiumPath(), '/opt/browser');
});

test('a missing browser is reported with its fix', (context) => {
  mockExistingPaths(context, []);
  assert.throws(findChromiumPath, /set CHROMIUM_PATH/);
});
