import { buildDailySchedule, createTestFirmware } from '../testing/firmware.js';

const MORNING_COMFORT = { mode: 'comfort', from: '06:00', to: '09:00' };

function createEarlyStartFirmware({ startTime, tempC, settings, blocks = [MORNING_COMFORT] }) {
  return createTestFirmware({
    startTime,
    room: { tempC },
    schedule: buildDailySchedule('antifrost', ...blocks),
    settings: { mode: 'auto', earlyStart: true, ...settings },
  });
}

function getHeatingState(options) {
  return createEarlyStartFirmware(options).firmware.getState().heatingState;
}

test.each([
  [18, '04:29', 'idle'],
  [18, '04:30', 'preheating'],
  [10, '03:59', 'idle'],
  [10, '04:00', 'preheating'],
])('for 21 °C on Monday 06:00, a heater at %d °C at %s is %s', (tempC, time, expectedState) => {
  expect(getHeatingState({ startTime: `2027-01-11T${time}+01:00`, tempC })).toBe(expectedState);
});

test('the room reaches the setpoint when the comfort slot starts', () => {
  const { runUntil } = createEarlyStartFirmware({ startTime: '2027-01-11T04:30+01:00', tempC: 18 });

  expect(runUntil('2027-01-11T06:00+01:00').tempC).toBeCloseTo(21, 0);
});

test('preheating lasts until the comfort slot starts', () => {
  const { runUntil } = createEarlyStartFirmware({ startTime: '2027-01-11T04:30+01:00', tempC: 18 });

  expect(runUntil('2027-01-11T05:59+01:00').heatingState).toBe('preheating');
  expect(runUntil('2027-01-11T06:00+01:00').heatingState).toBe('heating');
});

test('looks ahead from Sunday night into Monday', () => {
  const blocks = [{ mode: 'comfort', from: '00:30', to: '06:00' }];

  expect(getHeatingState({ startTime: '2027-01-10T23:00+01:00', tempC: 18, blocks })).toBe(
    'preheating',
  );
});

test('looks past a change to another mode', () => {
  const blocks = [{ mode: 'off', from: '05:00', to: '06:00' }, MORNING_COMFORT];

  expect(getHeatingState({ startTime: '2027-01-11T04:30+01:00', tempC: 18, blocks })).toBe(
    'preheating',
  );
});

test.each([
  ['while it is off', { earlyStart: false }],
  ['outside Auto', { mode: 'antifrost' }],
  ['during a holiday', { holiday: { startsAt: '2027-01-09T00:00Z', endsAt: '2027-01-16T00:00Z' } }],
])('does not preheat %s', (_condition, settings) => {
  expect(getHeatingState({ startTime: '2027-01-11T05:00+01:00', tempC: 15, settings })).toBe(
    'idle',
  );
});
