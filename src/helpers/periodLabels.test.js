import { createFormatters } from './formatters.js';
import { createPeriodLabels } from './periodLabels.js';

const formatters = createFormatters({ locale: 'en', unit: 'C' });

test.each([
  ['week', '2027-01-11', '11 Jan – 17 Jan'],
  ['week', '2026-11-30', '30 Nov – 6 Dec 2026'],
  ['month', '2027-01-01', 'January 2027'],
  ['year', '2026-01-01', '2026'],
])('labels the %s from %s as "%s"', (period, startDate, expectedLabel) => {
  const { formatPeriod } = createPeriodLabels(period, formatters);

  expect(formatPeriod(startDate, '2027-01-13')).toBe(expectedLabel);
});

test("labels an hour by the installation's clock", () => {
  const { formatBucket } = createPeriodLabels('day', formatters);

  expect(formatBucket({ periodStart: '2027-01-11T07:00:00+05:45' })).toBe('07:00');
});
