import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// A macOS application is not on PATH.
const MACOS_EXECUTABLE_PATHS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** The browser for Playwright's `executablePath`: `CHROMIUM_PATH`, else the first on `PATH` or in /Applications. */
export function findChromiumPath() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = [
    ...EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))),
    ...MACOS_EXECUTABLE_PATHS,
  ];
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(fs.existsSync);
  if (!chromiumPath)
    throw new Error(
      'Neither Chromium nor Chrome was found. Install one, or set CHROMIUM_PATH to its executable.',
    );
  return chromiumPath;
}
