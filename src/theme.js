export const colors = {
  background: '#211D1D',
  surface: '#2C2727',
  raised: '#3A3434',
  tabBar: '#171414',
  divider: '#3A3434',
  track: '#57504E',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#F8F5F2',
  textSecondary: '#B5ACA7',
  textDisabled: '#8A827E',
  textOnColor: '#2A1808',
  thumb: '#FFFFFF',
  accent: '#FFB267',
  selection: '#FFB26799',
  heat: '#FF8A3D',
  success: '#7ED6A0',
  info: '#8CC8FF',
  warning: '#F5D36B',
  danger: '#FF8A93',
};

export const modeColors = {
  comfort: '#FFB267',
  eco: '#7ED6A0',
  antifrost: '#8CC8FF',
  off: '#B5ACA7',
  auto: '#C9ADFF',
};

export const slotColors = { ...modeColors, off: colors.track };

/** MaterialCommunityIcons names. */
export const modeIcons = {
  comfort: 'white-balance-sunny',
  eco: 'leaf',
  antifrost: 'snowflake',
  off: 'power',
  auto: 'calendar-clock',
};

export const fonts = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

export const typography = {
  dial: { fontFamily: fonts.medium, fontSize: 64, lineHeight: 76, letterSpacing: -2.5 },
  figure: { fontFamily: fonts.medium, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  brand: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  reading: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  link: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  fieldLabel: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

/** `compact` limits text inside a control of fixed size. Rows stack from `largeText` upwards. */
export const fontScales = { compact: 1.2, largeText: 1.25 };

const MAX_FONT_SIZE_INCREASE = 12;

/**
 * The `maxFontSizeMultiplier` of a `typography` variant. As in Android's 200 % setting, small text
 * doubles and larger text gains the same 12 points, so a heading stays larger than its body.
 */
export function getMaxFontScale(variant) {
  return 1 + MAX_FONT_SIZE_INCREASE / typography[variant].fontSize;
}

export const radii = { card: 24, option: 18, field: 16, tile: 13, round: 999 };

export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, card: 16, dialog: 20, large: 24 };

export const sizes = {
  touchTarget: 44,
  button: 54,
  field: 56,
  searchField: 48,
  row: 60,
  iconTile: 38,
  dialogWidth: 420,
  contentWidth: 560,
  wideContentWidth: 1040,
  wideBreakpoint: 768,
  tallBreakpoint: 740,
};

export const opacities = { tint: 0.14, glow: 0.22, disabled: 0.4, pressed: 0.7 };

export const durations = { shortMs: 160, mediumMs: 280 };

/**
 * @param {string} hexColor A colour in `#RRGGBB` notation.
 * @param {number} opacity From 0 to 1.
 * @returns {string} The colour in `#RRGGBBAA` notation.
 */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
