import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** @typedef {{pendingStep: 'installations' | 'history' | null, startedAt?: string}} SeedProgress */

export const DATA_DIRECTORY = path.join(import.meta.dirname, 'data');

// Metro treats every write to a .json file as a source change.
const STATE_FILE = path.join(DATA_DIRECTORY, 'simulator.state');

/** @returns {{progress: SeedProgress, heaters: object[]}} What the last `npm run dev` saved. */
export function readSavedState() {
  if (!existsSync(STATE_FILE)) {
    return { progress: { pendingStep: null }, heaters: [] };
  }
  return JSON.parse(readFileSync(STATE_FILE, 'utf8'));
}

export function writeSavedState(state) {
  // A rename is atomic, so a killed process never leaves a partial file.
  writeFileSync(`${STATE_FILE}.tmp`, JSON.stringify(state));
  renameSync(`${STATE_FILE}.tmp`, STATE_FILE);
}
