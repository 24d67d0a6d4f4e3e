import { getEnergyScale, getTemperatureScale } from './chartScales.js';

test.each([
  [22.6, [0, 10, 20]],
  [0.25, [0, 0.1, 0.2]],
  [41000, [0, 20000, 40000]],
  [0, [0, 0.5, 1]],
])('the energy axis up to %d kWh has ticks at %j', (maxKWh, expectedTicks) => {
  expect(getEnergyScale([0, maxKWh]).ticks).toEqual(expectedTicks);
});

test('the temperature axis encloses its values in whole degrees', () => {
  expect(getTemperatureScale([19.4, 20.9]).domain).toEqual([19, 21]);
});

test('the axis of a constant temperature spans one degree', () => {
  expect(getTemperatureScale([20, 20]).domain).toEqual([20, 21]);
});
