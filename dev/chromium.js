import which from 'which';

import { SetupError } from './setupError.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or the path of the Chromium on `PATH`. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
