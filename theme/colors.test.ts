import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme', (_name, colors) => {
  it.each([
    'textPrimary',
    'textSecondary',
    'accent',
    'highlight',
    'descent',
    'warning',
    'error',
    'success',
  ])('gives %s a contrast of 4.5 on every text background', colorName => {
    const contrasts = [
      colors.background,
      colors.surface,
      colors.accentSurface,
    ].map(background => calculateContrast(colors[colorName], background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
