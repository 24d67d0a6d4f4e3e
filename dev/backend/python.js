import path from 'node:path';
import { createInterface } from 'node:readline';

import { execa, execaSync } from 'execa';
import once from 'lodash/once.js';
import which from 'which';

import { SERVER_DIRECTORY } from '../environment.js';
import { SetupError } from '../setupError.js';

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

/** Like `spawnServerTool`, but prints nothing, and rejects with the output if the program fails. */
export async function runServerTool(toolName, toolArguments, { environment }) {
  const outputLines = [];
  const { failed } = await spawnServerTool(toolName, toolArguments, {
    environment,
    onOutput: (line) => outputLines.push(line),
  });
  if (!failed) {
    return;
  }

  const importError = outputLines.find((line) => line.startsWith('ModuleNotFoundError'));
  if (importError) {
    throw new SetupError(`${importError}. Run: ${INSTALL_COMMAND}`);
  }
  throw new Error(`${toolName} ${toolArguments.join(' ')} failed:\n${outputLines.join('\n')}`);
}

/** @param {ServerOptions} options */
export function migrateDatabase(options) {
  return runServerTool('alembic', ['upgrade', 'head'], options);
}
