// Exports the iOS and Android release bundles to mobile/dist, prints their sizes and checks them.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../dev/expoCli.js';
import { listBundleViolations } from './bundleRules.js';

const PLATFORMS = ['ios', 'android'];
const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../mobile');
// hermesc has no build for Arm Linux.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const getOutputPath = (relativePath) => path.join(MOBILE_DIRECTORY, 'dist', relativePath);
const getByteCount = (relativePath) => statSync(getOutputPath(relativePath)).size;
const readJson = (relativePath) => JSON.parse(readFileSync(getOutputPath(relativePath), 'utf8'));
const printSize = (label, byteCount) =>
  console.log(`${byteCount.toLocaleString('en').padStart(11)} bytes  ${label}`);

function exportBundles() {
  const expoArguments = ['export', '--source-maps', '--dump-assetmap'];
  for (const platform of PLATFORMS) expoArguments.push('--platform', platform);
  if (!HAS_HERMES_COMPILER) expoArguments.push('--no-bytecode');
  // Metro caches inlined EXPO_PUBLIC_ values under TMPDIR. A later release build must not get the placeholder URL.
  const cacheDirectory = mkdtempSync(path.join(os.tmpdir(), 'fullflame-export-'));
  process.once('exit', () => rmSync(cacheDirectory, { recursive: true }));
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      TMPDIR: cacheDirectory,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
    stdio: 'inherit',
  });
}

function readBundle(platform) {
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  return { platform, byteCount: getByteCount(bundlePath), sources: readJson(`${bundlePath}.map`).sources };
}

exportBundles();
const bundles = PLATFORMS.map(readBundle);

console.log(`\nBundles (${HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'minified JavaScript'})`);
for (const { platform, byteCount } of bundles) printSize(platform, byteCount);

console.log('\nFonts');
for (const { name, type, fileHashes } of Object.values(readJson('assetmap.json'))) {
  if (['ttf', 'otf'].includes(type)) printSize(`${name}.${type}`, getByteCount(`assets/${fileHashes[0]}`));
}

for (const violation of bundles.flatMap(listBundleViolations)) {
  console.error(violation);
  process.exitCode = 1;
}
