import { calculateContrast, TEXT_COLOR_NAMES } from '../test/textContrast';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_COLOR_NAMES)(
    'gives %s a contrast of 4.5 on every text background',
    colorName => {
      const contrasts = [
        colors.background,
        colors.surface,
        colors.accentSurface,
      ].map(background => calculateContrast(colors[colorName], background));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
