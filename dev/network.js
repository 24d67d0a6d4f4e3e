import { once } from 'node:events';

import getPort from 'get-port';
import pWaitFor from 'p-wait-for';

import { SetupError } from './setupError.js';

const STARTUP_TIMEOUT_MS = 90_000;

export async function requireFreePort(port) {
  if ((await getPort({ port })) !== port) {
    throw new SetupError(`Port ${port} is in use. Stop the program that listens on it.`);
  }
}

/**
 * Resolves once `url` responds with a 2xx status; rejects if `subprocess` exits first.
 *
 * @param {string} url
 * @param {import('node:child_process').ChildProcess} subprocess The process that serves `url`.
 */
export function waitForUrl(url, subprocess) {
  async function isReady() {
    const exitStatus = subprocess.exitCode ?? subprocess.signalCode;
    if (exitStatus !== null) {
      throw new Error(`The process for ${url} exited with ${exitStatus} before it was ready`);
    }
    const response = await fetch(url).catch(() => null);
    return Boolean(response?.ok);
  }

  const message = `${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`;
  return pWaitFor(isReady, {
    interval: 100,
    timeout: { milliseconds: STARTUP_TIMEOUT_MS, message },
  });
}

/**
 * Serves an Express application, by default on a free loopback port.
 *
 * @returns {Promise<{url: string, stop: () => void}>}
 */
export async function startHttpServer(application, { host = '127.0.0.1', port = 0 } = {}) {
  const server = application.listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
