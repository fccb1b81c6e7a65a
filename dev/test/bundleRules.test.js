import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listBundleViolations } from '../../.ci/bundleRules.js';

const VALID_BUNDLE = {
  platform: 'ios',
  byteCount: 4_000_000,
  sources: ['/mobile/index.js', '/node_modules/library/dev/index.js'],
};

test("a bundle of exactly 4 MB passes, even with a library's own dev directory", () => {
  assert.deepEqual(listBundleViolations(VALID_BUNDLE), []);
});

test('a bundle over 4 MB fails', () => {
  assert.deepEqual(listBundleViolations({ ...VALID_BUNDLE, byteCount: 4_000_001 }), [
    'The ios bundle has 4000001 bytes; the limit is 4000000.',
  ]);
});

test('a bundle with a file from dev/ fails', () => {
  const sources = [...VALID_BUNDLE.sources, '/dev/seed/testLogins.js'];
  assert.deepEqual(listBundleViolations({ ...VALID_BUNDLE, sources }), [
    'The ios bundle contains /dev/seed/testLogins.js.',
  ]);
});

test('a source map with another path format fails', () => {
  assert.deepEqual(
    listBundleViolations({ ...VALID_BUNDLE, sources: ['index.js', '../dev/seed/testLogins.js'] }),
    ['The ios bundle has no source named /mobile/index.js.'],
  );
});
