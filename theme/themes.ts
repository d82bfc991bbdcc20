import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { tag: 4, control: 8, card: 12, sheet: 20, round: 999 };

export const SIZES = {
  hairline: 1,
  border: 2,
  progressBar: 6,
  touchTarget: 44,
  button: 52,
  listRow: 56,
  iconSmall: 18,
  icon: 24,
  iconMedium: 40,
  iconLarge: 56,
  /** A circle behind a small icon. */
  badge: 28,
  illustration: 132,
  /** A toast of three lines with its margins. */
  toastClearance: 112,
  coverSmall: 40,
  coverMedium: 52,
  coverLarge: 76,
  coverHero: 104,
  coverTablet: 160,
  chartSmall: 56,
  chartMedium: 76,
  chartLarge: 104,
  chartTablet: 160,
  labelMinWidth: 72,
  fieldMinWidth: 104,
  /** Below this window width, controls drop their decorative icons. */
  narrowBreakpoint: 360,
  /** Below this window height, screens drop their pictures. */
  shortBreakpoint: 700,
  /** From this window width, screens use two columns. */
  wideBreakpoint: 768,
  oneColumnMaxWidth: 560,
  twoColumnMaxWidth: 1080,
};

/** Each value is the font's file name on Android and its PostScript name on iOS. */
export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  numeral: 'BarlowCondensed-SemiBold',
};

export const FONT_SIZES = {
  title: 30,
  heading: 22,
  button: 18,
  body: 17,
  caption: 15,
  footnote: 13,
};

export const NUMERAL_SIZES = {
  small: 24,
  medium: 30,
  large: 40,
  display: 56,
  result: 96,
  live: 144,
};

export const OPACITIES = { pressed: 0.6, disabled: 0.4, chartFill: 0.28 };

export const SHADOWS = { raised: '0 4px 20px #00000059' };

export const DURATIONS_MS = {
  quick: 160,
  standard: 260,
  slow: 600,
  pulse: 800,
};

export const DARK_THEME = { isDark: true, colors: DARK_COLORS };
export type Theme = typeof DARK_THEME;

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
