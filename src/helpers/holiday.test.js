import {
  convertToInstant,
  convertToLocalTime,
  createDefaultHoliday,
  findHolidayErrorCode,
  moveHolidayStart,
} from './holiday.js';

const ROME = 'Europe/Rome';
const HOLIDAY = { startsAt: '2027-01-11T08:00:00.000Z', endsAt: '2027-01-18T16:00:00.000Z' };

describe.each([
  [ROME, { date: '2027-01-20', time: '08:00' }, '2027-01-20T07:00:00.000Z'],
  [ROME, { date: '2027-07-20', time: '00:05' }, '2027-07-19T22:05:00.000Z'],
  ['America/Denver', { date: '2027-01-20', time: '18:30' }, '2027-01-21T01:30:00.000Z'],
])('in %s, %j', (timeZone, localTime, instant) => {
  test('converts to its instant', () => {
    expect(convertToInstant(localTime, timeZone)).toBe(instant);
  });

  test('converts from its instant', () => {
    expect(convertToLocalTime(instant, timeZone)).toEqual(localTime);
  });
});

test('a time that the spring clock change skips moves forward', () => {
  expect(convertToInstant({ date: '2027-03-28', time: '02:30' }, ROME)).toBe(
    '2027-03-28T01:30:00.000Z',
  );
});

test('the default holiday starts on the current hour and ends on the same local hour a week later', () => {
  expect(createDefaultHoliday(new Date('2027-03-25T09:42:30Z'), ROME)).toEqual({
    startsAt: '2027-03-25T09:00:00.000Z',
    endsAt: '2027-04-01T08:00:00.000Z',
  });
});

describe('moveHolidayStart', () => {
  test('keeps an end that is after the new start', () => {
    expect(moveHolidayStart(HOLIDAY, '2027-01-15T08:00:00.000Z', ROME)).toEqual({
      startsAt: '2027-01-15T08:00:00.000Z',
      endsAt: '2027-01-18T16:00:00.000Z',
    });
  });

  test('moves an end that is before the new start', () => {
    expect(moveHolidayStart(HOLIDAY, '2027-02-01T08:30:00.000Z', ROME)).toEqual({
      startsAt: '2027-02-01T08:30:00.000Z',
      endsAt: '2027-02-08T08:00:00.000Z',
    });
  });
});

test.each([
  ['2027-01-09T08:00:00Z', 'end_in_past'],
  ['2027-01-11T08:00:00Z', 'end_before_start'],
  ['2027-01-11T08:01:00Z', null],
])('an end at %s has the error code %s', (endsAt, expectedCode) => {
  expect(findHolidayErrorCode({ ...HOLIDAY, endsAt }, new Date('2027-01-10T08:00:00Z'))).toBe(
    expectedCode,
  );
});
