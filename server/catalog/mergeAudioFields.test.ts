import { createSongRow } from './createSongRow';
import { mergeSongRows } from './mergeSongRows';

const TABLE_ROW = {
  source: 'import',
  bpm: 180,
  verified: true,
  durationS: 210,
};
const CLIP = {
  source: 'ingest',
  bpm: 90.25,
  verified: true,
  durationS: 30,
  beatDivision: 3,
  firstBeatS: 0.1,
};

/** Merges descriptions of one song in the order of `inputs`. */
function mergeInputs(...inputs) {
  return inputs
    .map(
      input => createSongRow({ title: 'Song', artist: 'Band', ...input }).row,
    )
    .reduce((stored, incoming) => mergeSongRows(stored, incoming));
}

describe('a measured tempo', () => {
  it.each([180, 45])(
    'does not replace the verified %i BPM with its octave',
    bpm => {
      expect(mergeInputs({ ...TABLE_ROW, bpm }, CLIP).bpm).toBe(bpm);
    },
  );

  it('refines an unverified tempo at the stated octave', () => {
    expect(mergeInputs({ ...TABLE_ROW, verified: false }, CLIP)).toMatchObject({
      bpm: 180.5,
      verified: true,
    });
  });

  it('does not replace the octave when the file is ingested again', () => {
    expect(mergeInputs(TABLE_ROW, CLIP, CLIP).bpm).toBe(180);
  });

  it('replaces an unrelated unverified tempo', () => {
    expect(
      mergeInputs({ ...TABLE_ROW, bpm: 135, verified: false }, CLIP).bpm,
    ).toBe(90.25);
  });

  it('gives the song its beat offset, but not the beat division of another octave', () => {
    expect(mergeInputs(TABLE_ROW, CLIP)).toMatchObject({
      firstBeatS: 0.1,
      beatDivision: null,
    });
  });
});

describe('a clip', () => {
  it.each([
    ['after', [TABLE_ROW, CLIP]],
    ['before', [CLIP, TABLE_ROW]],
    ['twice after', [TABLE_ROW, CLIP, CLIP]],
  ])(
    'that is ingested %s an import leaves the stated duration',
    (_, inputs) => {
      expect(mergeInputs(...inputs)).toMatchObject({
        durationS: 210,
        isPlaylistEligible: true,
      });
    },
  );

  it('does not become the full recording', () => {
    expect(
      mergeInputs(TABLE_ROW, { ...CLIP, audioUrl: '/clip.mp3' }).audioUrl,
    ).toBeNull();
  });

  it('is not a radio edit, which has its own duration', () => {
    expect(
      mergeInputs({ ...TABLE_ROW, durationS: 450 }, { ...CLIP, durationS: 200 })
        .durationS,
    ).toBe(200);
  });
});
