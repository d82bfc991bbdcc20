import { createSegments } from '../../test/factories/generation';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { moveTrack, replaceTracks, setSegmentMusic } from './playlistEdits';
import { removeSongs } from './removeSongs';
import { revertEdit } from './revertEdit';

const [A, B, C, D, E] = [...'ABCDE'].map(title => createTrack({ title }));
const before = createPlaylist({ tracks: [A, B, C] });
const removal = { before, after: removeSongs(before, [B.songId]) };
const swap = { before, after: replaceTracks(before, [A, D, C]) };

function getTitles(playlist) {
  return playlist.tracks.map(({ title }) => title).join('');
}

it('restores a removed track after its former predecessor', () => {
  const current = replaceTracks(removal.after, [C, A, E]);

  expect(getTitles(revertEdit(removal, current))).toBe('CABE');
});

it('restores a removed track first when its predecessors are gone', () => {
  const current = removeSongs(removal.after, [A.songId]);

  expect(getTitles(revertEdit(removal, current))).toBe('BC');
});

it('does not repeat a track that was added again', () => {
  const current = replaceTracks(removal.after, [A, C, B]);

  expect(getTitles(revertEdit(removal, current))).toBe('ACB');
});

it('keeps only the later entries of removedSongIds', () => {
  const current = removeSongs(removal.after, [A.songId]);

  expect(revertEdit(removal, current).removedSongIds).toEqual([A.songId]);
});

it('reverses a swap beside a later addition', () => {
  const current = replaceTracks(before, [A, D, C, E]);

  expect(getTitles(revertEdit(swap, current))).toBe('ABCE');
});

it('returns null for a swap whose new track was swapped again', () => {
  expect(revertEdit(swap, replaceTracks(before, [A, E, C]))).toBeNull();
});

it('returns null for a move after another change of the order', () => {
  const after = moveTrack(before, 0, before.tracks[1]);

  expect(
    revertEdit({ before, after }, moveTrack(after, 1, after.tracks[2])),
  ).toBeNull();
});

it('keeps a later tuning', () => {
  const tuning = { ...before.tuning, hideExplicit: true };

  expect(revertEdit(swap, { ...swap.after, tuning }).tuning).toBe(tuning);
});

describe('with segments', () => {
  const ride = createPlaylist({
    mode: 'ride',
    segments: createSegments([
      { durationS: 200, bpm: 80 },
      { durationS: 200, bpm: 90 },
    ]),
    tracks: [
      { ...A, segmentRef: 0 },
      { ...B, segmentRef: 1 },
    ],
  });

  it("keeps another segment's later tempo", () => {
    const after = setSegmentMusic(ride, [0], { bpm: 70 });

    const { segments } = revertEdit(
      { before: ride, after },
      setSegmentMusic(after, [1], { bpm: 100 }),
    );

    expect(segments.map(({ bpm }) => bpm)).toEqual([80, 100]);
  });

  it('returns null for a removal from a segment whose tempo has changed', () => {
    const after = removeSongs(ride, [A.songId]);

    expect(
      revertEdit(
        { before: ride, after },
        setSegmentMusic(after, [0], { bpm: 120 }),
      ),
    ).toBeNull();
  });
});
