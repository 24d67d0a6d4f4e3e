import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { SERVER_DIRECTORY, SetupError } from '../environment.js';

// server/poetry.toml keeps the virtual environment inside server/.
const TOOL_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv', 'bin');

/**
 * @typedef {object} ServerOptions
 * @property {Record<string, string | undefined>} environment The server's settings.
 * @property {(line: string) => void} [onOutput] Receives each line of stdout and stderr.
 */

/**
 * Starts a program of the server's virtual environment. The result resolves when it exits.
 *
 * @param {string} toolName
 * @param {string[]} toolArguments
 * @param {ServerOptions} options
 */
export function spawnServerTool(toolName, toolArguments, { environment, onOutput }) {
  const toolPath = path.join(TOOL_DIRECTORY, toolName);
  if (!existsSync(toolPath)) {
    throw new SetupError("The server's packages are missing. Run: poetry -C server install");
  }

  const subprocess = execa(toolPath, toolArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PYTHONUNBUFFERED: '1', ...environment },
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  createInterface({ input: subprocess.all }).on('line', onOutput ?? console.error);
  return subprocess;
}

/** @param {ServerOptions} options */
export async function migrateDatabase({ environment }) {
  const lines = [];
  const { failed } = await spawnServerTool('alembic', ['upgrade', 'head'], {
    environment,
    onOutput: (line) => lines.push(line),
  });
  if (!failed) {
    return;
  }

  if (lines.some((line) => line.startsWith('ModuleNotFoundError'))) {
    throw new SetupError(`${lines.at(-1)}. Run: poetry -C server install`);
  }
  throw new Error(`alembic upgrade head failed:\n${lines.join('\n')}`);
}
