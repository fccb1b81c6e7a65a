import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../expoCli.js';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const PNG_COLOR_TYPE_RGBA = 6;

async function readExpoConfig(type, environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', type, '--json'],
    {
      cwd: MOBILE_DIRECTORY,
      env: { PATH: process.env.PATH, ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', ...environment },
    },
  );
  return JSON.parse(stdout);
}

async function readPngHeader(relativePath) {
  const bytes = await readFile(path.join(MOBILE_DIRECTORY, relativePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] === PNG_COLOR_TYPE_RGBA,
  };
}

describe('a release build', () => {
  let config, infoPlist, manifest;

  before(async () => {
    config = await readExpoConfig('introspect', {
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
    });
    infoPlist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test('has the name and ids of Fullflame on iOS and Android only', () => {
    assert.equal(infoPlist.CFBundleDisplayName, 'Fullflame');
    assert.equal(config.ios.bundleIdentifier, 'com.fullflame.app');
    assert.equal(config.android.package, 'com.fullflame.app');
    assert.deepEqual(config.platforms, ['ios', 'android']);
  });

  test('is dark and portrait', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark');
    assert.equal(config.backgroundColor, '#0A0A0F');
    assert.equal(manifest.application[0].activity[0].$['android:screenOrientation'], 'portrait');
  });

  test('has an opaque store icon, and transparent adaptive and splash icons', async () => {
    const [, splashOptions] = config.plugins.find(([name]) => name === 'expo-splash-screen');
    const iconPaths = [config.icon, config.android.adaptiveIcon.foregroundImage, splashOptions.image];
    assert.deepEqual(await Promise.all(iconPaths.map(readPngHeader)), [
      { width: 1024, height: 1024, hasAlpha: false },
      { width: 1024, height: 1024, hasAlpha: true },
      { width: 768, height: 768, hasAlpha: true },
    ]);
  });

  test('takes the Maps keys from the environment', () => {
    const androidKeyEntry = manifest.application[0]['meta-data'].find(
      (entry) => entry.$['android:name'] === 'com.google.android.geo.API_KEY',
    );
    assert.equal(androidKeyEntry.$['android:value'], 'android-key');
    assert.equal(infoPlist.GMSApiKey, 'ios-key');
    assert.deepEqual(config.extra.hasMapsKey, { ios: true, android: true });
  });

  test('prompts only for foreground location on iOS', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), [
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    // A build phase of expo-dev-client deletes this key outside Debug builds, provided that it has this text.
    assert.match(infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  test('prompts only for foreground location on Android', () => {
    const permissionNames = manifest['uses-permission']
      .filter((entry) => entry.$['tools:node'] !== 'remove')
      .map((entry) => entry.$['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissionNames.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('excludes app data from Android backups', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });
});

test('hasMapsKey is false for a platform whose key is missing or empty', async () => {
  const { extra } = await readExpoConfig('public', { GOOGLE_MAPS_IOS_KEY: '' });
  assert.deepEqual(extra.hasMapsKey, { ios: false, android: false });
});

for (const apiUrl of [undefined, 'http://api.example.com', 'https://']) {
  test(`a release build refuses EXPO_PUBLIC_API_URL=${apiUrl}`, async () => {
    await assert.rejects(readExpoConfig('public', { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl }), {
      stderr: /EXPO_PUBLIC_API_URL is .* HTTPS/,
    });
  });
}
