import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';
import { pEvent } from 'p-event';
import pWaitFor from 'p-wait-for';
import { io } from 'socket.io-client';

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 30_000;

function createHttpClient(serverUrl, accessToken) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const http = createAxios({ baseURL: serverUrl, headers });
  http.interceptors.response.use(null, (error) => {
    const { method, url } = error.config;
    const body = JSON.stringify(error.response?.data) ?? '';
    error.message = `${method.toUpperCase()} ${url}: ${error.message} ${body}`;
    throw error;
  });
  return http;
}

/** A signed-in client of the public HTTP API and the app socket, for the seed and for tests. */
class AccountClient {
  #socket = null;

  constructor({ serverUrl, email, password, tokens }) {
    this.serverUrl = serverUrl;
    this.email = email;
    this.password = password;
    this.tokens = tokens;
    this.http = createHttpClient(serverUrl, tokens.accessToken);
  }

  /** The app socket, opened on first use. */
  get socket() {
    this.#socket ??= io(this.serverUrl, {
      auth: { token: this.tokens.accessToken },
      transports: ['websocket'],
      forceNew: true,
    });
    return this.#socket;
  }

  async createInstallation({
    name = 'Home',
    type = 'home',
    timeZone = 'Europe/Rome',
    ...fields
  } = {}) {
    return (await this.http.post('/installations', { name, type, timeZone, ...fields })).data;
  }

  async createZone({ installation, parent, name }) {
    const body = { installationId: installation.id, parentZoneId: parent?.id ?? null, name };
    return (await this.http.post('/zones', body)).data;
  }

  async createClaimToken(installationId) {
    return (await this.http.post('/pairings', { installationId })).data.claimToken;
  }

  async saveSchedule({ targetType, targetId }, slots) {
    return (await this.http.put(`/schedules/${targetType}/${targetId}`, { slots })).data;
  }

  async getDevice(deviceId) {
    return (await this.http.get(`/devices/${deviceId}`)).data;
  }

  async listDevices() {
    return (await this.http.get('/devices')).data;
  }

  /** Resolves once the server's record of the device satisfies `predicate`. */
  waitForDevice(deviceId, predicate) {
    const message = `Device ${deviceId} did not satisfy ${predicate} within ${WAIT_TIMEOUT_MS} ms`;
    return pWaitFor(async () => predicate(await this.getDevice(deviceId)), {
      interval: POLL_INTERVAL_MS,
      timeout: { milliseconds: WAIT_TIMEOUT_MS, message },
    });
  }

  /**
   * @param {{deviceId?: string, zoneId?: string, installationId?: string, commandId?: string}} target
   * @param {object} set
   * @returns {Promise<{commandId: string, ok: boolean, error?: {code: string}}>} The `ack`.
   */
  sendCommand({ commandId = randomUUID(), ...target }, set) {
    const ack = pEvent(this.socket, 'ack', {
      filter: (payload) => payload.commandId === commandId,
      timeout: WAIT_TIMEOUT_MS,
    });
    this.socket.emit('command', { commandId, ...target, set });
    return ack;
  }

  /** Like `sendCommand`, but rejects unless the command succeeds. */
  async applySettings(target, set) {
    const { ok, error } = await this.sendCommand(target, set);
    if (!ok) {
      throw new Error(`Command ${JSON.stringify(set)} failed with ${error.code}`);
    }
  }

  async deleteAccount() {
    await this.http.delete('/account', { data: { password: this.password } });
  }

  close() {
    this.#socket?.disconnect();
    this.#socket = null;
  }
}

async function authenticateAccount(serverUrl, route, { email, password }) {
  const { data: tokens } = await createHttpClient(serverUrl).post(route, { email, password });
  return new AccountClient({ serverUrl, email, password, tokens });
}

/** Creates an account, with a random address unless `credentials` gives one. */
export function signUp(serverUrl, credentials = {}) {
  const { email = `user-${randomUUID().slice(0, 8)}@example.com`, password = 'test-password' } =
    credentials;
  return authenticateAccount(serverUrl, '/auth/signup', { email, password });
}

export function signIn(serverUrl, credentials) {
  return authenticateAccount(serverUrl, '/auth/login', credentials);
}
