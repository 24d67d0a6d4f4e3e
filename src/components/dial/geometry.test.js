import {
  getAngle,
  getPoint,
  getPointerAngle,
  getTemperatureC,
  isOnRing,
  RING_RADIUS,
} from './geometry.js';

test.each([
  [5, -135],
  [17.5, 0],
  [30, 135],
])('%d °C is at the angle %d', (temperatureC, angle) => {
  expect(getAngle(temperatureC)).toBeCloseTo(angle);
  expect(getTemperatureC(angle)).toBeCloseTo(temperatureC);
});

test('a temperature below the scale is at the start of the ring', () => {
  expect(getAngle(-2)).toBe(-135);
});

test.each([
  ['clockwise', 170, -120, 240],
  ['anticlockwise', -170, 120, -240],
])(
  'a %s drag through the gap stays beyond the end that it left',
  (_direction, previousAngle, angle, expectedAngle) => {
    expect(getPointerAngle(getPoint(angle, RING_RADIUS), previousAngle)).toBeCloseTo(expectedAngle);
  },
);

test.each([
  ['the track', 40, RING_RADIUS, true],
  ['the digits', 40, 60, false],
  ['a corner', 45, 190, false],
  ['the gap', 165, RING_RADIUS, false],
  ['the area beside the + button', 142, 130, false],
])('a touch on %s is classified by isOnRing', (_area, angle, radius, expected) => {
  expect(isOnRing(getPoint(angle, radius))).toBe(expected);
});
