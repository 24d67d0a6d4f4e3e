import { createFormatters } from './formatters.js';
import { convertToLocalTime } from './holiday.js';
import { getLocalDate } from './periods.js';
import { getSlotIndex } from './schedule.js';

const UNSUPPORTED_TIME_ZONES = ['Europe/Kyiv', 'Asia/Kolkata', 'America/Ciudad_Juarez'];
/** Monday 01:00 in Kyiv. */
const INSTANT = '2027-07-04T22:00:00Z';
const { formatTime } = createFormatters({ locale: 'en', unit: 'C' });

beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (UNSUPPORTED_TIME_ZONES.includes(options?.timeZone)) {
      throw new RangeError(`Invalid timeZone: ${options.timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  });
});

describe('in a time zone that Intl rejects', () => {
  test.each([
    ['Europe/Kyiv', '01:00'],
    ['Asia/Kolkata', '03:30'],
    ['America/Ciudad_Juarez', '16:00'],
  ])('the time in %s is %s', (timeZone, expectedTime) => {
    expect(formatTime(INSTANT, timeZone)).toBe(expectedTime);
  });

  test('the schedule slot is exact', () => {
    expect(getSlotIndex(new Date(INSTANT), 'Europe/Kyiv')).toBe(4);
  });

  test('the date of the statistics is exact', () => {
    expect(getLocalDate(new Date(INSTANT), 'Europe/Kyiv')).toBe('2027-07-05');
  });

  test('the local time of a holiday is exact', () => {
    expect(convertToLocalTime(INSTANT, 'Europe/Kyiv')).toEqual({
      date: '2027-07-05',
      time: '01:00',
    });
  });

  test("a name without an equivalent uses the phone's time zone", () => {
    expect(formatTime(INSTANT, 'Europe/Unknown')).toBe(formatTime(INSTANT));
  });
});
