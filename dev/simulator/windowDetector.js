import { MINUTE_MS } from './clock.js';

const TRIGGER_DROP_C = 4;
const OBSERVATION_MS = 30 * MINUTE_MS;
const PAUSE_MS = 30 * MINUTE_MS;

/** Reports an open window for 30 minutes after the temperature falls by 4 °C within 30 minutes. */
export class WindowDetector {
  #readings = [];
  #pauseEndMs = 0;

  addReading(timeMs, tempC) {
    if (this.isWindowOpen(timeMs)) {
      return;
    }

    this.#readings = this.#readings.filter((reading) => timeMs - reading.timeMs <= OBSERVATION_MS);
    this.#readings.push({ timeMs, tempC });
    if (this.#readings.some((reading) => reading.tempC - tempC >= TRIGGER_DROP_C)) {
      this.#readings = [];
      this.#pauseEndMs = timeMs + PAUSE_MS;
    }
  }

  isWindowOpen(timeMs) {
    return timeMs < this.#pauseEndMs;
  }

  reset() {
    this.#readings = [];
    this.#pauseEndMs = 0;
  }
}
