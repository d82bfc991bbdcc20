import fc from 'fast-check';
import {
  calculateContrast,
  parseChannels,
  TEXT_COLOR_NAMES,
} from '../test/textContrast';
import { createTint } from './createTint';
import { DARK_THEME, LIGHT_THEME } from './themes';

function formatColor(channels) {
  return `#${Buffer.from(channels.map(Math.round)).toString('hex')}`;
}

function mixColors(first, second, fraction) {
  const secondChannels = parseChannels(second);
  return formatColor(
    parseChannels(first).map(
      (value, index) => value + (secondChannels[index] - value) * fraction,
    ),
  );
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('createTint in the %s theme', (_name, { colors, isDark }) => {
  const getLowestContrast = background =>
    Math.min(
      ...TEXT_COLOR_NAMES.map(name =>
        calculateContrast(colors[name], background),
      ),
    );

  it('keeps the hue of the cover', () => {
    const [red, green, blue] = parseChannels(createTint('#20c040', isDark));

    expect(green).toBeGreaterThan(Math.max(red, blue) + 20);
  });

  it('keeps a text contrast of 4.5 throughout the RGB cube', () => {
    const levels = Array.from({ length: 18 }, (_, index) => index * 15);
    const coverColors = levels.flatMap(red =>
      levels.flatMap(green =>
        levels.map(blue => formatColor([red, green, blue])),
      ),
    );

    expect(
      coverColors.filter(
        color => getLowestContrast(createTint(color, isDark)) < 4.5,
      ),
    ).toEqual([]);
  });

  it('keeps a text contrast of 4.5 along the gradient during a cross-fade', () => {
    const tint = fc
      .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
      .map(channels => createTint(formatColor(channels), isDark));
    const fraction = fc.nat(100).map(percent => percent / 100);

    fc.assert(
      fc.property(tint, tint, fraction, fraction, (from, to, time, depth) => {
        const topColor = mixColors(from, to, time);

        expect(
          getLowestContrast(mixColors(topColor, colors.background, depth)),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
