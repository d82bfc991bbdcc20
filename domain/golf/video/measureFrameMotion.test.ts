import { createRandom } from '../../math/createRandom';
import { measureFrameMotion } from './measureFrameMotion';

const SIZE = 64;

const createTexturedFrame = shiftPx => ({
  timeS: 0,
  size: SIZE,
  pixels: Uint8Array.from(
    { length: SIZE * SIZE },
    (_, index) =>
      128 +
      50 * Math.sin(((index % SIZE) + shiftPx) / 3) +
      50 * Math.sin(Math.floor(index / SIZE) / 4),
  ),
});

describe('measureFrameMotion', () => {
  it('reports no motion for a camera shift of one pixel', () => {
    const { bandEnergies } = measureFrameMotion(
      createTexturedFrame(0),
      createTexturedFrame(1),
    );

    expect(Math.max(...bandEnergies)).toBe(0);
  });

  it('reports no motion at a sharp edge when the camera shifts', () => {
    const [before, after] = [0, 2].map(shiftPx => {
      const frame = createTexturedFrame(shiftPx);
      const pixels = frame.pixels.map((luma, index) =>
        (index % SIZE) + shiftPx < SIZE / 2 ? luma : luma - 20,
      );
      return { ...frame, pixels };
    });

    const { bandEnergies } = measureFrameMotion(before, after);

    expect(Math.max(...bandEnergies)).toBe(0);
  });

  it('reports no motion for sensor noise', () => {
    const random = createRandom(1);
    const frame = createTexturedFrame(0);
    const pixels = frame.pixels.map(luma => luma + 16 * (random() - 0.5));

    const { bandEnergies } = measureFrameMotion(frame, { ...frame, pixels });

    expect(Math.max(...bandEnergies)).toBe(0);
  });

  it('reports a local change in its band only', () => {
    const changedFrame = createTexturedFrame(0);
    changedFrame.pixels.fill(0, 41 * SIZE + 10, 41 * SIZE + 20);

    const { bandEnergies } = measureFrameMotion(
      createTexturedFrame(0),
      changedFrame,
    );

    expect(
      bandEnergies.flatMap((energy, band) => (energy > 0 ? [band] : [])),
    ).toEqual([10]);
  });
});
