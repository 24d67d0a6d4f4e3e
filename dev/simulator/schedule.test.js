import { buildDailySchedule, createTestFirmware } from '../testing/firmware.js';

function createAutoFirmware(startTime, comfortBlock = { from: '07:00', to: '22:00' }) {
  const schedule = buildDailySchedule('eco', { mode: 'comfort', ...comfortBlock });
  return createTestFirmware({ startTime, schedule, settings: { mode: 'auto' } });
}

test('Auto changes the target at the start of a slot', () => {
  const { runUntil } = createAutoFirmware('2027-01-11T06:00+01:00');

  expect(runUntil('2027-01-11T06:59+01:00').targetC).toBe(17.5);
  expect(runUntil('2027-01-11T07:00+01:00').targetC).toBe(21);
});

test.each([
  ['2027-03-27T05:59Z', '2027-03-27T06:00Z'],
  ['2027-03-28T04:59Z', '2027-03-28T05:00Z'],
])('comfort from 07:00 in Rome starts after %s, at %s', (lastEcoTime, firstComfortTime) => {
  const { runUntil } = createAutoFirmware(lastEcoTime);

  expect(runUntil(lastEcoTime).targetC).toBe(17.5);
  expect(runUntil(firstComfortTime).targetC).toBe(21);
});

test('slots that the spring clock change skips do not run', () => {
  const { runUntil } = createAutoFirmware('2027-03-28T00:00Z', { from: '02:00', to: '02:30' });

  const times = ['00:00', '00:30', '01:00', '01:30'];
  const targets = times.map((time) => runUntil(`2027-03-28T${time}Z`).targetC);

  expect(targets).toEqual([17.5, 17.5, 17.5, 17.5]);
});

test('slots that the autumn clock change repeats run twice', () => {
  const { runUntil } = createAutoFirmware('2027-10-31T00:00Z', { from: '02:00', to: '02:30' });

  const times = ['00:00', '00:30', '01:00', '01:30'];
  const targets = times.map((time) => runUntil(`2027-10-31T${time}Z`).targetC);

  expect(targets).toEqual([21, 17.5, 21, 17.5]);
});

test('a new schedule applies immediately', () => {
  const { firmware } = createAutoFirmware('2027-01-11T12:00+01:00');

  firmware.setSchedule(buildDailySchedule('antifrost'));

  expect(firmware.getState().targetC).toBe(7);
});
