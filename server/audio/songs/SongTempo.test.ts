import { correctTempo, createSongTempo } from './SongTempo';

const analysis = {
  bpm: 120,
  alternateBpm: 60,
  confidence: 0.9,
  firstBeatS: 0.1,
  durationS: 200,
};

describe('createSongTempo', () => {
  it('gives the offset of the first beat after the start of the preview', () => {
    expect(createSongTempo(analysis, 60.3).previewFirstBeatS).toBeCloseTo(0.3);
  });

  it('does not verify a tempo with low confidence', () => {
    expect(createSongTempo({ ...analysis, confidence: 0.2 }, 0).verified).toBe(
      false,
    );
  });
});

describe('correctTempo', () => {
  const tempo = createSongTempo({ ...analysis, bpm: 120.2 }, 0);

  it.each([60, 120, 240])('keeps the beat offsets for %i BPM', bpm => {
    expect(correctTempo(tempo, bpm)).toEqual({ ...tempo, bpm });
  });

  it('clears the beat offsets for an unrelated tempo', () => {
    expect(correctTempo(tempo, 90)).toMatchObject({
      firstBeatS: null,
      previewFirstBeatS: null,
    });
  });
});
