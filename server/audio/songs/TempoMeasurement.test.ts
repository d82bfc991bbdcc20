import { createTempoMeasurement } from './TempoMeasurement';

/** The preview is from 60.3 s to 90.3 s. */
const estimate = {
  bpm: 120,
  firstBeatS: 0.1,
  beatTimesS: [60.1, 60.62, 90.1, 90.6],
  durationS: 180.9,
};

describe('createTempoMeasurement', () => {
  it('gives the offset of the first even beat in the preview', () => {
    expect(createTempoMeasurement(estimate).previewFirstBeatS).toBeCloseTo(0.3);
  });

  it('gives the beats within the preview, from its start', () => {
    expect(createTempoMeasurement(estimate).previewBeats.beatTimesS).toEqual([
      0.32, 29.8,
    ]);
  });
});
