import {
  getBoostEnd,
  getDefaultBoostSetpoint,
  getRemainingMinutes,
  isWithinBoostLimit,
} from './boost.js';
import { HOTEL_SETPOINT_RANGE, SETPOINT_RANGE } from './temperature.js';

const NOW = new Date('2027-01-11T10:00:40Z');

test('a boost of 60 minutes lasts one hour across the autumn clock change in Rome', () => {
  expect(getBoostEnd(60, new Date('2027-10-31T00:30:00Z'))).toEqual(
    new Date('2027-10-31T01:30:00Z'),
  );
});

test('a new boost has its whole duration remaining', () => {
  expect(getRemainingMinutes(getBoostEnd(30, NOW), NOW)).toBe(30);
});

test('the last seconds of a boost count as one minute', () => {
  expect(getRemainingMinutes('2027-01-11T10:00:50Z', NOW)).toBe(1);
});

test.each([
  ['2027-01-12T10:00:00Z', true],
  ['2027-01-12T10:15:00Z', false],
])('an end at %s is within the limit: %s', (endsAt, expected) => {
  expect(isWithinBoostLimit(endsAt, NOW)).toBe(expected);
});

describe('getDefaultBoostSetpoint', () => {
  test.each([
    ['is 2 °C above the comfort setpoint', { roomTempC: 18.2 }, 23],
    ['is 2 °C above a warmer room', { roomTempC: 23.4 }, 25.5],
    ['needs no room temperature', { roomTempC: null }, 23],
    ['stays within the hotel range', { setpointC: 22.5, range: HOTEL_SETPOINT_RANGE }, 23],
  ])('%s', (_description, input, expectedSetpointC) => {
    expect(
      getDefaultBoostSetpoint({ setpointC: 21, unit: 'C', range: SETPOINT_RANGE, ...input }),
    ).toBe(expectedSetpointC);
  });
});
