export const DARK_COLORS = {
  background: '#000000',
  /** Cards, the tab bar and sheets. */
  surface: '#1A1C1D',
  /** Dividers, slider tracks and unselected borders. */
  surfaceRaised: '#2A2D2F',
  textPrimary: '#FFFFFF',
  textSecondary: '#A2ABAD',
  /** Button and selection borders. */
  outline: '#5F9EA0',
  /** The primary action, BPM, cruise and backswing. */
  accent: '#7FD6D6',
  onAccent: '#03201F',
  /** Selections and the result card. */
  accentSurface: '#12292A',
  /** Peak, climb, downswing and impact. */
  highlight: '#FF8A5C',
  descent: '#9D8CFF',
  /** Pending, offline and widened tolerance. */
  warning: '#DAA520',
  error: '#FF6B6B',
  success: '#5FD08A',
  /** Dims the screen behind a sheet, and artwork behind an icon. */
  scrim: '#000000A6',
  onScrim: '#FFFFFF',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#FFFFFF',
  surface: '#EEF1F1',
  surfaceRaised: '#DDE2E2',
  textPrimary: '#0B1112',
  textSecondary: '#566163',
  outline: '#4D8B8D',
  accent: '#1D6B6E',
  onAccent: '#FFFFFF',
  accentSurface: '#DCEFEF',
  highlight: '#B83F15',
  descent: '#573BD8',
  warning: '#866200',
  error: '#A01C28',
  success: '#1C7442',
  scrim: '#0000008C',
  onScrim: '#FFFFFF',
};

/** From the slowest to the fastest tempo of a playlist. The same in both themes. */
export const TEMPO_COLORS = ['#7FD6D6', '#9FCB7E', '#DFAC3F', '#FF8A5C'];

/** The colours of generated covers. The same in both themes, as artwork is. */
export const COVER_PALETTES = [
  { background: '#5B1F3B', foreground: '#FF8A5C' },
  { background: '#123A5C', foreground: '#7FD6D6' },
  { background: '#B5432A', foreground: '#F7D06B' },
  { background: '#1F1550', foreground: '#9D8CFF' },
  { background: '#0F4034', foreground: '#8FE0A0' },
  { background: '#47237A', foreground: '#FF9EC7' },
  { background: '#263D3C', foreground: '#E9E2D0' },
  { background: '#161C3F', foreground: '#6FB1FF' },
];

/** Apple permits only black and white for its sign-in button. */
export const APPLE_BUTTON_FILLS = { onDark: '#FFFFFF', onLight: '#000000' };

/** The light button of Google's branding guidelines. The same in both themes. */
export const GOOGLE_BUTTON_COLORS = {
  fill: '#FFFFFF',
  border: '#747775',
  text: '#1F1F1F',
};

export const GOOGLE_LOGO_COLORS = {
  blue: '#4285F4',
  green: '#34A853',
  yellow: '#FBBC05',
  red: '#EA4335',
};
