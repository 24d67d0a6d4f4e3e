import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { loadEnvironment } from '../environment.js';
import { createApiProcess } from './apiProcess.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './database.js';
import { migrateDatabase } from './python.js';

// The browser preview and Expo Go are served from localhost or from this machine's IPv4 address.
const LOCAL_HOST_PATTERN = String.raw`(localhost|[\d.]+):\d+`;

/** Returns the server's settings for development and tests. */
export function buildServerEnvironment({ databaseUrl, apiPort, smtpPort, dataDirectory }) {
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'development-only-secret-do-not-deploy',
    PUBLIC_URL: `http://127.0.0.1:${apiPort}`,
    CORS_ORIGIN_REGEX: `http://${LOCAL_HOST_PATTERN}`,
    LOGIN_REDIRECT_URI_REGEX: `(tepore:/|http://${LOCAL_HOST_PATTERN}|exp://${LOCAL_HOST_PATTERN}/--)/sign-in`,
    INVOICE_DIRECTORY: path.join(dataDirectory, 'invoices'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
  };
}

/**
 * Starts the server on a free loopback port and a new database, which `dispose` drops.
 *
 * @param {Partial<import('./python.js').ServerOptions>} [options]
 */
export async function startTemporaryBackend({ environment, onOutput } = {}) {
  loadEnvironment();
  const url = new URL(getDatabaseUrl());
  url.pathname += `_test_${randomBytes(4).toString('hex')}`;
  const databaseUrl = url.href;
  await createDatabase(databaseUrl);

  const [apiPort, smtpPort] = await Promise.all([getPort(), getPort()]);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tepore-'));
  const serverOptions = {
    environment: {
      ...buildServerEnvironment({ databaseUrl, apiPort, smtpPort, dataDirectory }),
      // Backends that run in parallel must not share a task queue.
      REDIS_URL: '',
      BCRYPT_ROUNDS: '4',
      AUTH_RATE_LIMIT: '10000/minute',
      ...environment,
    },
    onOutput,
  };
  const api = createApiProcess({ port: apiPort, ...serverOptions });

  async function dispose() {
    await api.stop();
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true });
  }

  try {
    await migrateDatabase(serverOptions);
    await api.start();
  } catch (error) {
    await dispose();
    throw error;
  }
  return { url: api.url, databaseUrl, smtpPort, serverOptions, api, dispose };
}
