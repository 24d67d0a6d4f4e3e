import { buildStatistics } from '../../dev/fakes/routes/statistics.js';
import { i18n } from '../services/i18n.js';
import { createStatisticsCsv } from './statisticsCsv.js';

const FIGURES = { kWh: 1234.5, avgTempC: -1.5, cost: null };
const STATISTICS = buildStatistics({
  buckets: [
    { periodStart: '2027-01-11T00:00:00+01:00', ...FIGURES },
    { periodStart: '2027-01-12T00:00:00+01:00', kWh: null, avgTempC: null, cost: null },
  ],
  totalKWh: 1234.5,
  avgTempC: -1.5,
});

function createLines(fields, options) {
  const defaultOptions = {
    path: ['Caffè'],
    unit: 'C',
    decimalSeparator: '.',
    t: (key) => key.split('.').pop(),
  };
  return createStatisticsCsv({ ...STATISTICS, ...fields }, { ...defaultOptions, ...options }).split(
    '\r\n',
  );
}

test('writes a byte order mark, the buckets with blank gaps, and the total', () => {
  expect(createLines()).toEqual([
    '\uFEFFname,period,energy,temperature',
    'Caffè,2027-01-11,1234.5,-1.5',
    'Caffè,2027-01-12,,',
    'Caffè,total,1234.5,-1.5',
  ]);
});

test('separates columns with semicolons in a decimal-comma region', () => {
  expect(createLines({}, { decimalSeparator: ',' })[1]).toBe('Caffè;2027-01-11;"1234,5";"-1,5"');
});

test('writes temperatures in °F', () => {
  expect(createLines({}, { unit: 'F' })[1]).toBe('Caffè,2027-01-11,1234.5,29.3');
});

test("writes a day's buckets with their local time", () => {
  expect(createLines({ period: 'day' })[1]).toBe('Caffè,2027-01-11 00:00,1234.5,-1.5');
});

test('adds a cost column when there is a price', () => {
  expect(createLines({ cost: 308.625, currency: 'EUR' })[3]).toBe(
    'Caffè,total,1234.5,-1.5,308.625',
  );
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])('escapes the target name %s', (name) => {
  expect(createLines({}, { path: [name] })[1]).toBe(`"'${name}",2027-01-11,1234.5,-1.5`);
});

test.each([
  ['=1+1', 'Caffè › =1+1'],
  ['Bar, "A"', '"Caffè › Bar, ""A"""'],
  ['A;=1+1', '"Caffè › A;=1+1"'],
])('keeps the zone name %s as text in one cell', (name, expectedCell) => {
  expect(createLines({ flatRanking: [{ name, ...FIGURES }] })[4]).toBe(
    `${expectedCell},total,1234.5,-1.5`,
  );
});

test('the cost header names no currency when the price has none', () => {
  const [header] = createLines({ cost: 308.625, currency: null }, { t: i18n.t });

  expect(header).toMatch(/,Estimated cost$/);
});
