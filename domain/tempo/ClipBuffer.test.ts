import { CLIP_LEVEL_COUNT, ClipBuffer } from './ClipBuffer';

describe('ClipBuffer', () => {
  it.each([16_000, 22_050, 44_100])(
    'has CLIP_LEVEL_COUNT levels when it is full at %i Hz',
    sampleRateHz => {
      const buffer = new ClipBuffer(sampleRateHz);

      while (!buffer.isFull) {
        buffer.appendSamples(new Float32Array(1024));
      }

      expect(buffer.levels).toHaveLength(CLIP_LEVEL_COUNT);
    },
  );

  it('keeps samples in order', () => {
    const buffer = new ClipBuffer(800);

    buffer.appendSamples(Float32Array.of(0.25, 0.5));
    buffer.appendSamples(Float32Array.of(-1));

    expect([...buffer.samples.subarray(0, 4)]).toEqual([0.25, 0.5, -1, 0]);
  });

  it.each([
    [0, 0],
    [0.01, 0.4],
    [1, 1],
  ])('maps an amplitude of %f to a level of %f', (amplitude, expectedLevel) => {
    const buffer = new ClipBuffer(800);

    buffer.appendSamples(new Float32Array(100).fill(amplitude));

    expect(buffer.levels).toEqual([expect.closeTo(expectedLevel)]);
  });
});
