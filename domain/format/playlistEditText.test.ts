import { createPlaylist, createTrack } from '../../test/factories/playlist';
import {
  describeAddition,
  describeFill,
  describeRefill,
  describeRegeneration,
  describeRemoval,
  describeReplacement,
  describeSegmentBpm,
  describeSimilarTracks,
  formatTracks,
} from './playlistEditText';

const [A, B, C, D] = [...'ABCD'].map(title => createTrack({ title }));
const RISE = { shape: { curve: 'rise', startBpm: 120, endBpm: 160 } };

function createEdit(tracksBefore, tracksAfter, overrides = {}) {
  return {
    before: createPlaylist({ tracks: tracksBefore }),
    after: createPlaylist({ ...overrides, tracks: tracksAfter }),
  };
}

describe('describeReplacement', () => {
  it.each([
    ['Replaced “A” with “C”', createEdit([A, B], [C, B])],
    [
      'Replaced “A” with “C”. Added “D” to keep the length.',
      createEdit([A, B], [C, B, D]),
    ],
    [
      'Replaced “A” with “C”. Replaced “B” to keep the curve.',
      createEdit([A, B], [C, D], RISE),
    ],
    ['Removed “A”. No other song fits.', createEdit([A, B], [B])],
    ['Those songs are no longer in the playlist', createEdit([B], [B])],
  ])('returns "%s"', (expected, edit) => {
    expect(describeReplacement([A.songId], edit)).toBe(expected);
  });
});

describe('describeAddition', () => {
  it.each([
    ['Added “B”', createEdit([A], [A, B])],
    ['Added “B” in place of “A”', createEdit([A], [B])],
  ])('returns "%s"', (expected, edit) => {
    expect(describeAddition(edit)).toBe(expected);
  });
});

describe('describeRemoval', () => {
  it.each([
    ['Removed “A”', createEdit([A, B, C], [B, C])],
    [
      'Removed “A”. Reordered to keep artists apart.',
      createEdit([A, B, C], [C, B]),
    ],
  ])('returns "%s"', (expected, edit) => {
    expect(describeRemoval(edit)).toBe(expected);
  });
});

describe('describeFill', () => {
  it.each([
    ['Added 2 songs', createEdit([A], [A, B, C])],
    ['Replaced “B” with 2 songs', createEdit([A, B], [A, C, D])],
    ['No other songs fit', createEdit([A], [A])],
  ])('returns "%s"', (expected, edit) => {
    expect(describeFill(edit)).toBe(expected);
  });
});

describe('describeRegeneration', () => {
  it.each([
    ['Picked new songs', createEdit([A, B], [C, D])],
    ['Picked 1 new song', createEdit([A, B], [A, C])],
    ['Picked the same songs again', createEdit([A, B], [B, A])],
    ['Found only 1 song', createEdit([A, B], [C], { shortfallS: 600 })],
  ])('returns "%s"', (expected, edit) => {
    expect(describeRegeneration(edit)).toBe(expected);
  });
});

describe('describeSimilarTracks', () => {
  it.each([
    ['Added 2 songs like “A”', createEdit([A, B], [A, C, D, B])],
    ['Replaced “B” with more like “A”', createEdit([A, B], [A, C])],
  ])('returns "%s"', (expected, edit) => {
    expect(describeSimilarTracks(A, edit)).toBe(expected);
  });
});

describe('describeSegmentBpm', () => {
  it.each([
    ['Picked 1 song at 80 BPM', createEdit([A, B], [A, C])],
    ['Kept the same songs at 80 BPM', createEdit([A, B], [A, B])],
  ])('returns "%s"', (expected, edit) => {
    expect(describeSegmentBpm(80, edit)).toBe(expected);
  });
});

describe('describeRefill', () => {
  it('appends the added song to the message', () => {
    expect(describeRefill('Removed “B”', createEdit([A], [A, C], RISE))).toBe(
      'Removed “B”. Added “C” to keep the curve.',
    );
  });
});

describe('formatTracks', () => {
  it('truncates a long title', () => {
    expect(formatTracks([{ title: 'x'.repeat(100) }])).toBe(
      `“${'x'.repeat(28)}…”`,
    );
  });
});
