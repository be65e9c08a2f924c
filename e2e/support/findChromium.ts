import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns CHROMIUM_PATH, or else the Chromium or Chrome on the PATH. */
export function findChromium() {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on the PATH; set CHROMIUM_PATH to the executable`,
    );
  }
  return executablePath;
}
