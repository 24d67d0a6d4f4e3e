import { getSetpointForTarget, getTargetRange } from './setpointEditing.js';
import { HOTEL_SETPOINT_RANGE, SETPOINT_RANGE } from './temperature.js';

describe('getSetpointForTarget', () => {
  test.each([
    ['rounds to 0.5 °C', 21.3, {}, 21.5],
    ['rounds to a whole °F', 22.4, { unit: 'F' }, 22],
    ['adds the Eco offset', 18, { activeMode: 'eco' }, 21.5],
    ['stays within the hotel range', 26, { range: HOTEL_SETPOINT_RANGE }, 23],
  ])('%s', (_description, targetC, options, expectedSetpointC) => {
    const defaults = { activeMode: 'comfort', unit: 'C', range: SETPOINT_RANGE };

    expect(getSetpointForTarget(targetC, { ...defaults, ...options })).toBe(expectedSetpointC);
  });
});

describe('getTargetRange', () => {
  test.each([
    ['comfort', { minC: 19, maxC: 23 }],
    ['eco', { minC: 15.5, maxC: 19.5 }],
    ['antifrost', null],
    ['off', null],
  ])('of a hotel device in %s is %j', (activeMode, expectedRange) => {
    expect(getTargetRange(activeMode, HOTEL_SETPOINT_RANGE)).toEqual(expectedRange);
  });
});
