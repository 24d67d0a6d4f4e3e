import { colord } from 'colord';
import range from 'lodash/range.js';

import {
  getCustomScreenColor,
  getHue,
  getScreenAppearance,
  getScreenColorName,
  MAX_HUE,
  SCREEN_COLORS,
} from './screenColor.js';

const HUES = range(MAX_HUE + 1);

test.each([
  ['#4FC3F7', 'skyBlue'],
  ['#4fc3f7', 'skyBlue'],
  ['#123456', 'custom'],
])('%s is named %s', (color, expectedName) => {
  expect(getScreenColorName(color)).toBe(expectedName);
});

test('every hue reads back unchanged from its colour', () => {
  expect(HUES.map((hue) => getHue(getCustomScreenColor(hue)))).toEqual(HUES);
});

test.each([
  [100, '#4fc3f7'],
  [50, '#3a8eb4'],
])('sky blue at %i % brightness is drawn as %s', (brightnessPct, expectedColor) => {
  expect(getScreenAppearance('#4FC3F7', brightnessPct).gradientColors).toContain(expectedColor);
});

test('digits have a contrast of at least 4.5 on every colour at every brightness', () => {
  const screenColors = [
    '#000000',
    ...Object.values(SCREEN_COLORS),
    ...range(0, MAX_HUE, 5).map(getCustomScreenColor),
  ];

  const contrasts = screenColors
    .flatMap((color) =>
      range(0, 101, 5).map((brightnessPct) => getScreenAppearance(color, brightnessPct)),
    )
    .flatMap(({ gradientColors, digitColor }) =>
      gradientColors.map((color) => colord(color).contrast(digitColor)),
    );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
