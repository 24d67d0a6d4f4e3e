import { waitForUrl } from '../network.js';
import { spawnServerTool } from './python.js';

const UVICORN_ARGUMENTS = [
  'tepore.main:app',
  '--log-level=warning',
  '--no-access-log',
  // At the default of 5 s, uvicorn closes an idle connection just as Node reuses it.
  '--timeout-keep-alive=120',
  '--ws-per-message-deflate=false',
  '--ws-max-size=1048576',
];

/**
 * Controls one uvicorn process. It can be started again, on the same port, after `stop` or `kill`.
 *
 * @param {{port: number, host?: string} & import('./python.js').ServerOptions} options
 */
export function createApiProcess({ port, host = '127.0.0.1', environment, onOutput }) {
  const url = `http://127.0.0.1:${port}`;
  const uvicornArguments = [...UVICORN_ARGUMENTS, `--host=${host}`, `--port=${port}`];
  let subprocess;

  async function start(environmentOverrides) {
    subprocess = spawnServerTool('uvicorn', uvicornArguments, {
      environment: { ...environment, ...environmentOverrides },
      onOutput,
    });
    await waitForUrl(`${url}/health`, subprocess);
  }

  async function sendSignal(signal) {
    subprocess?.kill(signal);
    await subprocess;
  }

  return {
    url,
    get pid() {
      return subprocess.pid;
    },
    start,
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
    async restart(environmentOverrides) {
      await sendSignal('SIGTERM');
      await start(environmentOverrides);
    },
  };
}
