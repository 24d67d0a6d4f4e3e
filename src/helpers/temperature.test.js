import {
  convertToCelsius,
  getModeTargetC,
  HOTEL_SETPOINT_RANGE,
  roundSetpoint,
  stepSetpoint,
} from './temperature.js';

test.each([
  ['comfort', 21, 21],
  ['eco', 21, 17.5],
  ['eco', 6, 5],
  ['antifrost', 21, 7],
  ['off', 21, null],
])('%s with a setpoint of %d has the target %s', (mode, setpointC, expectedTargetC) => {
  expect(getModeTargetC(mode, setpointC)).toBe(expectedTargetC);
});

describe('stepSetpoint', () => {
  test('moves by 0.5 °C', () => {
    expect(stepSetpoint(20, 1)).toBe(20.5);
  });

  test.each([
    [30, 1],
    [5, -1],
  ])('stays at the limit of %d °C', (limitC, stepCount) => {
    expect(stepSetpoint(limitC, stepCount)).toBe(limitC);
  });

  test('stays within the hotel range', () => {
    expect(stepSetpoint(23, 1, { range: HOTEL_SETPOINT_RANGE })).toBe(23);
  });

  test('moves from 70 °F to the 0.5 °C nearest to 71 °F', () => {
    expect(stepSetpoint(roundSetpoint(convertToCelsius(70)), 1, { unit: 'F' })).toBe(21.5);
  });
});
