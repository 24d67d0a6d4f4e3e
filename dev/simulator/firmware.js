import { getSlotMode, SLOTS_PER_WEEK } from '../../src/helpers/schedule.js';
import { resolveTarget } from '../../src/helpers/target.js';
import { FLOOR_LIMIT_C, stepSetpoint } from '../../src/helpers/temperature.js';
import { DAY_MS, floorTime, HOUR_MS, MINUTE_MS } from './clock.js';
import { shouldPreheat } from './earlyStart.js';
import { EnergyMeter } from './energyMeter.js';
import { Room, shouldHeat } from './room.js';
import {
  createFactorySettings,
  findRefusalCode,
  mergeSettings,
  removeEndedOverrides,
} from './settings.js';
import { WindowDetector } from './windowDetector.js';

const FACTORY_SCHEDULE = { slots: Array(SLOTS_PER_WEEK).fill('eco'), timeZone: 'UTC' };
const FLOOR_RESUME_C = FLOOR_LIMIT_C - 0.5;
const KEY_STEP_COUNTS = { plus: 1, minus: -1 };
const MAX_STORED_ACKS = 100;
const MAX_CATCH_UP_MS = 7 * DAY_MS;

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** The heater's control logic. It has no network and no timers: `update` advances it to `clock`. */
export class Firmware {
  #clock;
  #windowDetector = new WindowDetector();

  /**
   * @param {object} options Besides these two, any public field, to restore a saved heater.
   * @param {import('./identity.js').Identity} options.identity
   * @param {import('./clock.js').Clock} [options.clock]
   */
  constructor({ identity, clock = Date, settings, schedule, room, meter, output, acks, timeMs }) {
    this.#clock = clock;
    this.identity = identity;
    this.settings = { ...createFactorySettings(identity.model), ...settings };
    this.schedule = schedule ?? FACTORY_SCHEDULE;
    this.room = new Room(room);
    this.meter = new EnergyMeter(meter);
    this.output = output ?? { isHeating: false, isPreheating: false };
    this.acks = acks ?? [];
    this.timeMs = timeMs ?? clock.now();
    this.#updateOutput();
  }

  /** Simulates the time since the last call, in steps that end on whole minutes. */
  update() {
    const nowMs = this.#clock.now();
    this.timeMs = Math.min(nowMs, Math.max(this.timeMs, nowMs - MAX_CATCH_UP_MS));
    this.#updateOutput();

    while (this.timeMs < nowMs) {
      this.#simulateUntil(Math.min(nowMs, floorTime(this.timeMs, MINUTE_MS) + MINUTE_MS));
      this.#updateOutput();
    }
  }

  /** @returns {{commandId: string, ok: boolean, error?: string}} The payload of the `ack` event. */
  handleCommand({ commandId, set }) {
    const storedAck = this.acks.find((ack) => ack.commandId === commandId);
    if (storedAck) {
      return storedAck;
    }

    const error = findRefusalCode(this.settings, set);
    if (!error) {
      this.#applySettings(set);
    }

    const ack = error ? { commandId, ok: false, error } : { commandId, ok: true };
    this.acks = [...this.acks, ack].slice(-MAX_STORED_ACKS);
    return ack;
  }

  /** @param {import('../../src/helpers/schedule.js').WeeklySchedule} schedule */
  setSchedule(schedule) {
    this.update();
    this.schedule = schedule;
    this.#updateOutput();
  }

  /** @param {'plus' | 'minus'} key Ignored while the keys are locked. */
  pressKey(key) {
    if (this.settings.lock) {
      return;
    }
    this.#applySettings({ setpointC: stepSetpoint(this.settings.setpointC, KEY_STEP_COUNTS[key]) });
  }

  isMenuAvailable() {
    return !this.settings.lock && !this.settings.hotelMode;
  }

  /** @param {string} mode Ignored while the menu is unavailable. */
  selectMenuMode(mode) {
    if (this.isMenuAvailable()) {
      this.#applySettings({ mode });
    }
  }

  /** Returns the payload of the `state` event, without `ts`. */
  getState() {
    const { targetC, windowOpen } = this.output;
    return {
      ...this.settings,
      tempC: roundToTenth(this.#readTempC()),
      floorTempC: this.settings.floorProbe ? roundToTenth(this.room.floorTempC) : null,
      powerW: this.#getPowerW(),
      heatingState: this.#getHeatingState(),
      targetC,
      windowOpen,
    };
  }

  #applySettings(set) {
    this.update();
    this.settings = mergeSettings(this.settings, set);
    this.#updateOutput();
  }

  #simulateUntil(endMs) {
    const startMs = this.timeMs;
    this.meter.addInterval({ startMs, endMs, powerW: this.#getPowerW(), tempC: this.#readTempC() });
    this.room.advanceTime({ isHeating: this.output.isHeating, hours: (endMs - startMs) / HOUR_MS });
    this.timeMs = endMs;
  }

  #updateOutput() {
    const now = new Date(this.timeMs);
    this.settings = removeEndedOverrides(this.settings, now);
    const { settings, schedule, output } = this;
    const { setpointC } = settings;
    const tempC = this.#readTempC();

    const windowOpen = this.#detectOpenWindow();
    const slotMode = getSlotMode(schedule, now);
    const target = resolveTarget({ settings, slotMode, now, windowOpen });
    const isPreheating =
      settings.earlyStart &&
      target.reason === 'schedule' &&
      slotMode !== 'comfort' &&
      shouldPreheat({ schedule, now, tempC, setpointC, isPreheating: output.isPreheating });

    const targetC = isPreheating ? setpointC : target.targetC;
    const isHeating =
      shouldHeat({ tempC, targetC, isHeating: output.isHeating }) && !this.#isFloorAtLimit();
    this.output = { targetC, isHeating, isPreheating, windowOpen };
  }

  #detectOpenWindow() {
    if (this.settings.openWindowDetection) {
      // The uncorrected reading, so that a new temperatureOffsetC does not count as a fall.
      this.#windowDetector.addReading(this.timeMs, this.room.readSensorC());
    } else {
      this.#windowDetector.reset();
    }
    return this.#windowDetector.isWindowOpen(this.timeMs);
  }

  #isFloorAtLimit() {
    const limitC = this.output.isHeating ? FLOOR_LIMIT_C : FLOOR_RESUME_C;
    return Boolean(this.settings.floorProbe) && this.room.floorTempC >= limitC;
  }

  #readTempC() {
    return this.room.readSensorC() + this.settings.temperatureOffsetC;
  }

  #getPowerW() {
    return this.output.isHeating ? this.identity.ratedPowerW : 0;
  }

  #getHeatingState() {
    if (!this.output.isHeating) {
      return 'idle';
    }
    return this.output.isPreheating ? 'preheating' : 'heating';
  }
}
