import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { openDeviceSocket } from './deviceSocket.js';
import { Firmware } from './firmware.js';

const REPORT_INTERVAL_MS = 45_000;
const UPLOAD_TIMEOUT_MS = 30_000;
const UPLOAD_RETRY_DELAY_MS = 5000;

/** A simulated heater: firmware connected to the server, with faults that can be switched on. */
export class Heater {
  /** Every `command` event received, repeated ids included. */
  receivedCommands = [];
  faults = { commandDelayMs: 0, refusesCommands: false };
  isDroppingEvents = false;
  isRevoked = false;

  #connection = null;
  #commandQueue = Promise.resolve();
  #lastReport = { state: null, timeMs: 0 };
  #isUploading = false;

  /** @param {{registration: {serverUrl: string, deviceId: string, deviceToken: string}}} options */
  constructor({ registration, name = null, ...firmwareOptions }) {
    this.registration = registration;
    this.name = name;
    this.firmware = new Firmware(firmwareOptions);
  }

  get id() {
    return this.registration.deviceId;
  }

  get identity() {
    return this.firmware.identity;
  }

  get schedule() {
    return this.firmware.schedule;
  }

  get isOnline() {
    return Boolean(this.#connection?.socket.connected) && !this.isDroppingEvents;
  }

  get isNetworkEnabled() {
    return this.#connection !== null;
  }

  getState() {
    this.firmware.update();
    return this.firmware.getState();
  }

  /** Opens a new connection, which also ends `dropEvents`. */
  connect() {
    this.disconnect();
    this.isRevoked = false;
    this.#connection = openDeviceSocket({
      ...this.registration,
      onRevoked: () => {
        this.isRevoked = true;
      },
    });

    const { socket } = this.#connection;
    socket.on('connect', () => this.#reportState());
    socket.on('command', (command) => this.#enqueueCommand(command));
    socket.on('schedule', (schedule) => this.#handleSchedule(schedule));
  }

  /** Closes the connection. The heater keeps regulating and metering. */
  disconnect() {
    this.#connection?.close();
    this.#connection = null;
    this.isDroppingEvents = false;
  }

  /** Stops sending and receiving events without closing the socket. */
  dropEvents() {
    this.isDroppingEvents = true;
  }

  /** @param {{commandDelayMs?: number, refusesCommands?: boolean}} faults */
  setFaults(faults) {
    Object.assign(this.faults, faults);
  }

  /** @param {{tempC?: number, floorTempC?: number, isWindowOpen?: boolean}} conditions */
  setRoom(conditions) {
    this.firmware.update();
    Object.assign(this.firmware.room, conditions);
    this.update();
  }

  /** @param {'plus' | 'minus'} key */
  pressKey(key) {
    this.firmware.pressKey(key);
    this.update();
  }

  selectMenuMode(mode) {
    this.firmware.selectMenuMode(mode);
    this.update();
  }

  /** Advances the firmware, then sends a changed or due `state` and any stored samples. */
  update() {
    const hasChanged = !isDeepStrictEqual(this.getState(), this.#lastReport.state);
    const isReportDue = Date.now() - this.#lastReport.timeMs >= REPORT_INTERVAL_MS;
    if (hasChanged || isReportDue) {
      this.#reportState();
    }
    this.#uploadBacklog();
  }

  /** Sends one `energy` event, and resolves once the server has stored `samples`. */
  async sendSamples(samples) {
    if (!this.isOnline) {
      throw new Error(`Device ${this.id} cannot send samples while it is offline`);
    }
    const { ok } = await this.#connection.socket
      .timeout(UPLOAD_TIMEOUT_MS)
      .emitWithAck('energy', { samples });
    if (!ok) {
      throw new Error(`The server refused ${samples.length} samples of device ${this.id}`);
    }
  }

  toJSON() {
    const { registration, name, isNetworkEnabled } = this;
    return { ...this.firmware, registration, name, isNetworkEnabled };
  }

  #emitEvent(event, payload) {
    // socket.io buffers events while disconnected, and would deliver stale ones on reconnect.
    if (this.isOnline) {
      this.#connection.socket.emit(event, payload);
    }
  }

  #reportState() {
    const state = this.getState();
    this.#lastReport = { state, timeMs: Date.now() };
    this.#emitEvent('state', { ...state, ts: new Date(this.firmware.timeMs).toISOString() });
  }

  #handleSchedule(schedule) {
    if (this.isDroppingEvents) {
      return;
    }
    this.firmware.setSchedule(schedule);
    this.update();
  }

  #enqueueCommand(command) {
    if (this.isDroppingEvents) {
      return;
    }
    this.receivedCommands.push(command);

    const { commandDelayMs, refusesCommands } = this.faults;
    const latency = commandDelayMs > 0 ? delay(commandDelayMs, null, { ref: false }) : null;
    this.#commandQueue = Promise.all([this.#commandQueue, latency]).then(() => {
      const ack = refusesCommands
        ? { commandId: command.commandId, ok: false, error: 'device_refused' }
        : this.firmware.handleCommand(command);
      this.#reportState();
      this.#emitEvent('ack', ack);
    });
  }

  async #uploadBacklog() {
    const { meter } = this.firmware;
    const samples = meter.getOldestSamples();
    if (samples.length === 0 || this.#isUploading || !this.isOnline) {
      return;
    }

    this.#isUploading = true;
    try {
      await this.sendSamples(samples);
      meter.removeOldestSamples(samples.length);
    } catch {
      // The samples stay in the backlog, and a later update sends them again.
      await delay(UPLOAD_RETRY_DELAY_MS, null, { ref: false });
    }
    this.#isUploading = false;
  }
}
