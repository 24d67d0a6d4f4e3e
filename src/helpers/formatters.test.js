import range from 'lodash/range.js';

import { createFormatters } from './formatters.js';
import { stepSetpoint } from './temperature.js';

const celsius = createFormatters({ locale: 'en', unit: 'C' });
const fahrenheit = createFormatters({ locale: 'en', unit: 'F' });

test.each(['it', 'es', 'fr', 'de'])('%s uses a decimal comma', (locale) => {
  expect(createFormatters({ locale, unit: 'C' }).formatDegrees(20.5)).toBe('20,5°');
});

test('a missing reading is a dash', () => {
  expect(celsius.formatDegrees(null)).toBe('–');
});

test('each whole value from 41 to 86 °F reads back unchanged', () => {
  const displayedValues = range(46).map((stepCount) =>
    fahrenheit.formatSetpointNumber(stepSetpoint(5, stepCount, { unit: 'F' })),
  );

  expect(displayedValues).toEqual(range(41, 87).map(String));
});

test('a difference converts to °F without the offset of 32', () => {
  expect(fahrenheit.formatDegreeDifference(3.5)).toBe('6.3°');
});

test.each([
  ['2027-01-11T15:05:00Z', '16:05'],
  ['2027-01-10T15:05:00Z', '10 Jan, 16:05'],
])('on 11 January in Rome, %s reads %s', (instant, expectedText) => {
  jest.setSystemTime(new Date('2027-01-11T17:40:00Z'));

  expect(celsius.formatDateTime(instant, 'Europe/Rome')).toBe(expectedText);
});

test.each([
  [0.25, '0.25 kWh'],
  [6155.54, '6,155.5 kWh'],
  [184523.4, '184,523 kWh'],
])('an energy of %d kWh reads %s', (energyKWh, expectedText) => {
  expect(celsius.formatKilowattHours(energyKWh)).toBe(expectedText);
});

test.each([
  [61.375, 'EUR', '€61.38'],
  [51706.2, 'EUR', '€51,706'],
  [61.4, null, '61.40'],
])('a cost of %d in currency %s reads %s', (cost, currency, expectedText) => {
  expect(celsius.formatCost(cost, currency)).toBe(expectedText);
});
