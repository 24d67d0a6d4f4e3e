import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Fills `process.env` from `.env`, then from `.env.example`. A variable that is set is kept. */
export function loadEnvironment() {
  ['.env', '.env.example']
    .map((fileName) => path.join(PROJECT_DIRECTORY, fileName))
    .filter((filePath) => existsSync(filePath))
    .forEach((filePath) => process.loadEnvFile(filePath));
}
