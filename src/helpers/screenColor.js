import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

/** The named screen colours, in display order. */
export const SCREEN_COLORS = {
  white: '#FFFFFF',
  amber: '#FFB267',
  coral: '#FF7A85',
  lavender: '#C9ADFF',
  skyBlue: '#4FC3F7',
  mint: '#7ED6A0',
};

export const MAX_HUE = 359;

const CUSTOM_SATURATION = 70;
const DARK_DIGIT_COLOR = '#000000';
const LIGHT_DIGIT_COLOR = '#FFFFFF';
const MIN_BACKLIGHT_LEVEL = 0.12;
const DISPLAY_GAMMA = 2.2;
const GRADIENT_LIGHTNESS_STEP = 0.16;

/** @returns {string} The key of `color` in SCREEN_COLORS, or "custom". */
export function getScreenColorName(color) {
  return (
    Object.keys(SCREEN_COLORS).find((name) => colord(color).isEqual(SCREEN_COLORS[name])) ??
    'custom'
  );
}

/** @param {number} hue In degrees. */
export function getCustomScreenColor(hue) {
  return colord({ h: hue, s: CUSTOM_SATURATION, v: 100 }).toHex().toUpperCase();
}

/** The gradient stops of all custom colours. */
export const HUE_SPECTRUM = [0, 60, 120, 180, 240, 300, MAX_HUE].map(getCustomScreenColor);

export function getHue(color) {
  return colord(color).hue();
}

/**
 * Computes how a screen looks. The gradient runs from the dimmed colour away from `digitColor`, so
 * the digits keep a contrast of at least 4.5 on all of it.
 *
 * @param {string} color In `#RRGGBB` notation.
 * @param {number} brightnessPct
 * @returns {{gradientColors: [string, string], digitColor: string}}
 */
export function getScreenAppearance(color, brightnessPct) {
  const backlightLevel = Math.max(
    MIN_BACKLIGHT_LEVEL,
    (brightnessPct / 100) ** (1 / DISPLAY_GAMMA),
  );
  const { r, g, b } = colord(color).toRgb();
  const dimmed = colord({ r: r * backlightLevel, g: g * backlightLevel, b: b * backlightLevel });

  if (dimmed.contrast(DARK_DIGIT_COLOR) >= dimmed.contrast(LIGHT_DIGIT_COLOR)) {
    const lighter = dimmed.lighten(GRADIENT_LIGHTNESS_STEP);
    return { gradientColors: [lighter.toHex(), dimmed.toHex()], digitColor: DARK_DIGIT_COLOR };
  }
  const darker = dimmed.darken(GRADIENT_LIGHTNESS_STEP / 2);
  return { gradientColors: [dimmed.toHex(), darker.toHex()], digitColor: LIGHT_DIGIT_COLOR };
}
