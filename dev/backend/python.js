import path from 'node:path';
import { createInterface } from 'node:readline';

import { execa, execaSync } from 'execa';
import once from 'lodash/once.js';
import which from 'which';

import { SERVER_DIRECTORY, SetupError } from '../environment.js';

const INSTALL_COMMAND = 'poetry -C server install';

/** Poetry is asked, because it installs into an activated virtual environment if there is one. */
const findToolDirectory = once(() => {
  if (!which.sync('poetry', { nothrow: true })) {
    throw new SetupError(`Poetry is not on PATH. Install it, then run: ${INSTALL_COMMAND}`);
  }
  const options = { cwd: SERVER_DIRECTORY, reject: false };
  const { failed, stdout } = execaSync('poetry', ['env', 'info', '--executable'], options);
  return failed ? null : path.dirname(path.resolve(SERVER_DIRECTORY, stdout));
});

function findToolPath(toolName) {
  const directory = findToolDirectory();
  const toolPath = directory && which.sync(toolName, { path: directory, nothrow: true });
  if (!toolPath) {
    throw new SetupError(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
  return toolPath;
}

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
  const subprocess = execa(findToolPath(toolName), toolArguments, {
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
    throw new SetupError(`${lines.at(-1)}. Run: ${INSTALL_COMMAND}`);
  }
  throw new Error(`alembic upgrade head failed:\n${lines.join('\n')}`);
}
