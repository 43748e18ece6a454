import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first because it starts no browser interface for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns `CHROMIUM_PATH`, a browser on `PATH`, or `undefined` for Playwright's own download. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(path => existsSync(path));
}
