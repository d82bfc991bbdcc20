/** Returns the red, green and blue of a `#RRGGBB` colour, from 0 to 255. */
export function parseChannels(color: string) {
  return [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  const [red, green, blue] = parseChannels(color).map(value => {
    const channel = value / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export const TEXT_COLOR_NAMES = [
  'textPrimary',
  'textSecondary',
  'accent',
  'highlight',
  'descent',
  'warning',
  'error',
  'success',
];
