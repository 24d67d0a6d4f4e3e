import sumBy from 'lodash/sumBy.js';

import { SLOTS_PER_WEEK } from '../../src/helpers/schedule.js';
import { seedHistory } from './history.js';

function createMockHeater() {
  return {
    identity: { ratedPowerW: 1000 },
    schedule: { slots: Array(SLOTS_PER_WEEK).fill('comfort'), timeZone: 'Europe/Rome' },
    getState: () => ({ mode: 'auto', setpointC: 20 }),
    sendSamples: jest.fn(),
  };
}

async function collectBatches(dayCount, now) {
  const heater = createMockHeater();
  await seedHistory([heater], { dayCount, now: new Date(now) });
  return heater.sendSamples.mock.calls.map(([samples]) => samples);
}

test('sends contiguous weeks, newest first, up to the current quarter of an hour', async () => {
  const batches = await collectBatches(8, '2027-01-13T12:05Z');

  expect(batches.map((samples) => [samples[0].periodStart, samples.length])).toEqual([
    ['2027-01-06T12:00:00.000Z', 672],
    ['2027-01-05T12:00:00.000Z', 96],
  ]);
});

test('a heater that goes offline does not stop the uploads of the others', async () => {
  const [offlineHeater, onlineHeater] = [createMockHeater(), createMockHeater()];
  offlineHeater.sendSamples.mockRejectedValue(new Error('offline'));
  const options = { dayCount: 14, now: new Date('2027-01-13T00:00Z') };

  await expect(seedHistory([offlineHeater, onlineHeater], options)).rejects.toThrow(AggregateError);

  expect(onlineHeater.sendSamples).toHaveBeenCalledTimes(2);
});

test('a heater uses 3 to 9 kWh on a winter day', async () => {
  const [samples] = await collectBatches(1, '2027-01-13T00:00Z');

  expect(sumBy(samples, 'kWh')).toBeGreaterThan(3);
  expect(sumBy(samples, 'kWh')).toBeLessThan(9);
});

test('a heater uses nothing in a summer week', async () => {
  const [samples] = await collectBatches(7, '2026-07-20T00:00Z');

  expect(sumBy(samples, 'kWh')).toBe(0);
});
