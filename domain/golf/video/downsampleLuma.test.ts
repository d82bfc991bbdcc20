import { downsampleLuma } from './downsampleLuma';

const createPlane = (width, height, bytesPerRow, getLuma) => ({
  width,
  height,
  bytesPerRow,
  bytes: Uint8Array.from({ length: bytesPerRow * height }, (_, index) =>
    getLuma(index % bytesPerRow, Math.floor(index / bytesPerRow)),
  ),
});

describe('downsampleLuma', () => {
  it('crops the central square of a portrait plane', () => {
    const plane = createPlane(8, 16, 8, (_, y) => y);

    expect([...downsampleLuma(plane, 2)]).toEqual([6, 6, 10, 10]);
  });

  it('crops the central square of a landscape plane', () => {
    const plane = createPlane(16, 8, 16, x => x);

    expect([...downsampleLuma(plane, 2)]).toEqual([6, 10, 6, 10]);
  });

  it('skips the padding of each row', () => {
    const plane = createPlane(8, 8, 12, x => (x < 8 ? 100 : 0));

    expect([...downsampleLuma(plane, 2)]).toEqual([100, 100, 100, 100]);
  });
});
