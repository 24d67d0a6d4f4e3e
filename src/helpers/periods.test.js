import { getLocalDate, getPeriodStart } from './periods.js';

test('takes the local date from the given time zone', () => {
  expect(getLocalDate(new Date('2027-01-10T23:30Z'), 'Europe/Rome')).toBe('2027-01-11');
});

test.each([
  ['day', '2026-03-29', 1, '2026-03-30'],
  ['week', '2027-01-03', 0, '2026-12-28'],
  ['month', '2027-03-31', -1, '2027-02-01'],
  ['year', '2028-02-29', -1, '2027-01-01'],
])('the %s of %s, moved by %i, starts on %s', (period, date, offset, expectedDate) => {
  expect(getPeriodStart(period, date, offset)).toBe(expectedDate);
});
