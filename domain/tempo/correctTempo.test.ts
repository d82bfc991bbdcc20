import { correctTempo } from './correctTempo';

const measured = {
  bpm: 120.2,
  beatDivision: 3,
  firstBeatS: 0.1,
  previewFirstBeatS: 0.3,
} as const;

describe('correctTempo', () => {
  it.each([60, 120, 122, 240])('keeps the beat offsets for %i BPM', bpm => {
    expect(correctTempo(measured, bpm)).toMatchObject({
      bpm,
      firstBeatS: 0.1,
      previewFirstBeatS: 0.3,
    });
  });

  it.each([90, 126])('has no beat offsets for the unrelated %i BPM', bpm => {
    expect(correctTempo(measured, bpm)).toMatchObject({
      firstBeatS: null,
      previewFirstBeatS: null,
    });
  });

  it('keeps the beat division only at the measured octave', () => {
    const divisions = [60, 120, 240].map(
      bpm => correctTempo(measured, bpm).beatDivision,
    );

    expect(divisions).toEqual([null, 3, null]);
  });

  it('verifies the stated tempo of a song without a measurement', () => {
    expect(correctTempo(null, 90).verified).toBe(true);
  });
});
