import sumBy from 'lodash/sumBy.js';

import { createTestFirmware } from '../testing/firmware.js';

// The room never reaches this setpoint with its window open, so the heater draws a constant 1 kW.
const CONSTANT_LOAD = { settings: { setpointC: 30 }, room: { isWindowOpen: true } };

test('15 minutes at 1 kW give one sample of 0.25 kWh', () => {
  const { firmware, runUntil } = createTestFirmware(CONSTANT_LOAD);

  runUntil('2027-01-11T12:29Z');

  expect(firmware.meter.backlog).toMatchObject([
    { periodStart: '2027-01-11T12:00:00.000Z', kWh: 0.25 },
  ]);
});

test('a sample counts only the time spent heating', () => {
  const { firmware, sendCommand, runUntil } = createTestFirmware(CONSTANT_LOAD);

  runUntil('2027-01-11T12:04:30Z');
  sendCommand({ mode: 'off' });
  runUntil('2027-01-11T12:30Z');

  expect(firmware.meter.backlog.map((sample) => sample.kWh)).toEqual([0.075, 0]);
});

test.each([
  ['2026-03-29T00:00+01:00', '2026-03-30T00:00+02:00', 23],
  ['2026-10-25T00:00+02:00', '2026-10-26T00:00+01:00', 25],
])('a constant 1 kW from %s to %s gives %d kWh', (startTime, endTime, expectedKWh) => {
  const { firmware, runUntil } = createTestFirmware({ ...CONSTANT_LOAD, startTime });

  runUntil(endTime);

  expect(sumBy(firmware.meter.backlog, 'kWh')).toBe(expectedKWh);
});

test('a backlog of 8 days is sent as 672 samples and then 96', () => {
  const { firmware, runUntil } = createTestFirmware();
  runUntil('2027-01-15T12:00Z');
  runUntil('2027-01-19T12:00Z');

  expect(firmware.meter.getOldestSamples()).toHaveLength(672);
  firmware.meter.removeOldestSamples(672);
  expect(firmware.meter.getOldestSamples()).toHaveLength(96);
});

test('holding 21 °C for a winter day takes between 3 and 9 kWh', () => {
  const { firmware, runUntil } = createTestFirmware({ room: { tempC: 21 } });

  runUntil('2027-01-12T12:00Z');

  const totalKWh = sumBy(firmware.meter.backlog, 'kWh');
  expect(totalKWh).toBeGreaterThan(3);
  expect(totalKWh).toBeLessThan(9);
});
