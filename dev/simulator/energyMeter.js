import { floorTime, HOUR_MS, QUARTER_HOUR_MS } from './clock.js';

/** @typedef {{periodStart: string, kWh: number, avgTempC: number}} EnergySample */

export const MAX_SAMPLES_PER_EVENT = 672;

function createSample({ startMs, hours, wattHours, degreeHours }) {
  return {
    periodStart: new Date(startMs).toISOString(),
    kWh: Math.round(wattHours) / 1000,
    avgTempC: Number((degreeHours / hours).toFixed(2)),
  };
}

/** Integrates power into 15-minute samples, and keeps each until the server has stored it. */
export class EnergyMeter {
  constructor({ period = null, backlog = [] } = {}) {
    this.period = period;
    /** @type {EnergySample[]} */
    this.backlog = backlog;
  }

  /** Adds the interval from `startMs` to `endMs`, which must lie within one sample period. */
  addInterval({ startMs, endMs, powerW, tempC }) {
    const periodStartMs = floorTime(startMs, QUARTER_HOUR_MS);
    if (this.period?.startMs !== periodStartMs) {
      this.period = { startMs: periodStartMs, hours: 0, wattHours: 0, degreeHours: 0 };
    }

    const hours = (endMs - startMs) / HOUR_MS;
    this.period.hours += hours;
    this.period.wattHours += powerW * hours;
    this.period.degreeHours += tempC * hours;

    if (endMs === periodStartMs + QUARTER_HOUR_MS) {
      this.backlog.push(createSample(this.period));
      this.period = null;
    }
  }

  getOldestSamples() {
    return this.backlog.slice(0, MAX_SAMPLES_PER_EVENT);
  }

  removeOldestSamples(sampleCount) {
    this.backlog.splice(0, sampleCount);
  }
}
