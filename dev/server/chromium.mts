import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** Throws an error that says what to install or set when there is none. */
export function findChromium(environment = process.env): string {
  const { CHROMIUM_PATH, PATH = '' } = environment;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it (Debian: apt install chromium), or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}
