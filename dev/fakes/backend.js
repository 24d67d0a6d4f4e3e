import cloneDeep from 'lodash/cloneDeep.js';
import omit from 'lodash/omit.js';

import { findById } from '../../src/helpers/collections.js';
import { applyCommand } from '../../src/helpers/commands.js';
import { createFakeHttpAdapter, Refusal } from './httpAdapter.js';
import { routeFactories } from './routeFactories.js';
import { createFakeSocket } from './socket.js';

const IDENTITY_FIELDS = [
  'serial',
  'model',
  'installationId',
  'zoneId',
  'name',
  'firmware',
  'ratedPowerW',
];
const TARGET_TYPES = ['device', 'zone', 'installation'];

/**
 * Creates an in-memory API and socket that store, echo, delay and refuse. They hold no heating
 * rules. A test reads and replaces the returned object's fields:
 * - `installations`, `zones`, `devices`, `account` and other `records`: the stored data.
 * - `requests`, `commands`: what the app has sent.
 * - `routes`: replace a handler to delay it, or call `refuseRoute`.
 * - `onCommand`: `confirmCommand` by default; replace it to delay or refuse commands.
 * - `isReachable`: false fails every request and connection attempt.
 */
export function createFakeBackend(records = {}) {
  const acksByCommandId = new Map();
  const { socket, emitToApp } = createFakeSocket({
    isReachable: () => backend.isReachable,
    handlers: {
      command(command) {
        backend.commands.push(command);
        backend.onCommand(command);
      },
      ack_request({ commandId }) {
        if (acksByCommandId.has(commandId)) {
          emitToApp('ack', acksByCommandId.get(commandId));
        }
      },
    },
  });

  function emitAck(ack) {
    acksByCommandId.set(ack.commandId, ack);
    emitToApp('ack', ack);
  }

  /** Stores `changes` on a device, under the next version, and emits its `state`. */
  function reportState(deviceId, changes) {
    const device = findById(backend.devices, deviceId);
    Object.assign(device, { ...changes, version: device.version + 1 });
    const { id, currentTempC, lastSeen, ...fields } = omit(device, IDENTITY_FIELDS);
    emitToApp('state', { ...fields, deviceId: id, tempC: currentTempC, ts: lastSeen });
  }

  function confirmCommand(command) {
    const targetType = TARGET_TYPES.find((type) => `${type}Id` in command);
    const record = findById(backend[`${targetType}s`], command[`${targetType}Id`]);
    Object.assign(record, applyCommand(record, { target: { targetType }, payload: command.set }));
    if (targetType === 'device') {
      reportState(record.id, {});
    }
    emitAck({ commandId: command.commandId, ok: true });
  }

  function refuseCommand({ commandId }, code, params = {}) {
    emitAck({ commandId, ok: false, error: { code, message: code, params } });
  }

  function refuseRoute(routeKey, status, code, params) {
    backend.routes[routeKey] = () => Promise.reject(new Refusal(status, code, params));
  }

  const backend = {
    account: {
      id: 'account-1',
      email: 'name@example.com',
      locale: 'en',
      unit: 'C',
      notificationsEnabled: true,
      createdAt: '2027-01-04T09:00:00Z',
    },
    installations: [],
    zones: [],
    devices: [],
    ...cloneDeep(records),
    requests: [],
    commands: [],
    isReachable: true,
    onCommand: confirmCommand,
    socket,
    emitToApp,
    reportState,
    confirmCommand,
    refuseCommand,
    refuseRoute,
    listSentSettings: () => backend.commands.map((command) => command.set),
  };
  backend.routes = Object.assign(
    {},
    ...routeFactories.map((createRoutes) => createRoutes(backend)),
  );
  backend.httpAdapter = createFakeHttpAdapter(backend);
  return backend;
}
