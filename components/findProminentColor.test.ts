import { findProminentColor } from './findProminentColor';

describe('findProminentColor', () => {
  const repeatPixel = (pixel, count) => Array(count).fill(pixel).flat();

  it('prefers a small colourful area to a large black one', () => {
    const bytes = [
      ...repeatPixel([0, 0, 0, 255], 90),
      ...repeatPixel([200, 30, 30, 255], 10),
    ];

    expect(findProminentColor({ bytes, channelOrder: 'RGBA' })).toBe('#c81e1e');
  });

  it('reads the channels in the given order', () => {
    const bytes = repeatPixel([30, 30, 200, 255], 10);

    expect(findProminentColor({ bytes, channelOrder: 'BGRA' })).toBe('#c81e1e');
  });

  it('returns null for a greyscale image', () => {
    const bytes = repeatPixel([90, 90, 90, 255], 10);

    expect(findProminentColor({ bytes, channelOrder: 'RGBA' })).toBeNull();
  });
});
