import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import {
  createSegments,
  createRequest,
  createSongs,
} from '../../test/factories/generation';
import { createPlayableTrack } from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { planExport } from '../export/planExport';
import { findPlacement } from './addSongs';
import { generatePlaylist } from './generatePlaylist';
import { removeTracks, replaceTracks, setSegmentMusic } from './playlistEdits';
import { revertEdit } from './revertEdit';
import { getMusicDurationsS } from './segmentWindows';
import { findUnfilledSegmentRefs } from './trackLayout';

/** Ten pairs of 30 s fast and 30 s easy. */
const SEGMENTS = createSegments(
  Array.from({ length: 20 }, (_, index) => ({
    durationS: 30,
    ...(index % 2 === 0
      ? { type: 'fast', effort: 'hard', bpm: 180 }
      : { type: 'easy', effort: 'easy', bpm: 160 }),
    ...(index >= 2 && { musicSegmentRef: index % 2 }),
  })),
);

const playlist = replaceTracks(
  createPlaylist({ mode: 'ride', segments: SEGMENTS }),
  [
    ['Fast 1', 0, 200],
    ['Fast 2', 0, 200],
    ['Easy 1', 1, 200],
    ['Easy 2', 1, 200],
  ].map(([title, segmentRef, durationS]) =>
    createPlayableTrack(title, { segmentRef, durationS }),
  ),
);

describe('segments that share their tracks', () => {
  it('get four songs for 10 × 30 s', async () => {
    const source = createMemorySongSource([
      ...createSongs(20, { bpm: 180, durationS: 200 }),
      ...createSongs(20, { bpm: 160, durationS: 200 }),
    ]);

    const { tracks, shortfallS } = await generatePlaylist(
      source,
      createRequest({ mode: 'ride', segments: SEGMENTS }),
    );

    expect(tracks.map(track => track.playDurationS)).toEqual([
      200, 100, 200, 100,
    ]);
    expect(shortfallS).toBe(0);
  });

  it.each([
    ['a later segment', { musicSegmentRef: 5, bpm: 90 }],
    ['a segment of another tempo', { musicSegmentRef: 0, bpm: 100 }],
  ])('ignore a musicSegmentRef that names %s', (_name, fields) => {
    const segments = createSegments([
      { durationS: 30, bpm: 90 },
      { durationS: 40, ...fields },
    ]);

    expect(getMusicDurationsS({ mode: 'ride', segments })).toEqual([30, 40]);
  });
});

describe('edits of shared tracks', () => {
  it('report only the first segment as unfilled after a removal', () => {
    const { tracks } = removeTracks(playlist, [playlist.tracks[0].songId]);

    expect(findUnfilledSegmentRefs(playlist, tracks)).toEqual([0]);
  });

  it('add a song to the segment that holds the tracks', () => {
    expect(findPlacement(playlist, createSong({ bpm: 160 })).segmentRef).toBe(
      1,
    );
  });

  it('change the tempo of every segment that shares them', () => {
    const { segments } = setSegmentMusic(playlist, [0], { bpm: 184 });

    expect(segments.filter(({ bpm }) => bpm === 184)).toHaveLength(10);
  });

  it('remove the tracks when only the effort changes', () => {
    const { tracks } = setSegmentMusic(playlist, [0], {
      bpm: 180,
      effort: 'allOut',
    });

    expect(tracks.map(({ title }) => title)).toEqual(['Easy 1', 'Easy 2']);
  });

  it('keep a pinned track when only the effort changes', () => {
    const pinnedTrack = { ...playlist.tracks[0], isPinned: true };

    const { tracks } = setSegmentMusic(
      { ...playlist, tracks: [pinnedTrack] },
      [0],
      { bpm: 180, effort: 'allOut' },
    );

    expect(tracks).toEqual([pinnedTrack]);
  });

  it('undo a change of effort', () => {
    const after = setSegmentMusic(playlist, [0], {
      bpm: 180,
      effort: 'allOut',
    });

    expect(revertEdit({ before: playlist, after }, after)).toEqual(playlist);
  });
});

describe('the export of shared tracks', () => {
  it('has the order in which the songs first play', () => {
    const { tracks } = planExport(playlist, { includesAllSongs: true });

    expect(tracks.map(({ title }) => title)).toEqual([
      'Fast 1',
      'Easy 1',
      'Fast 2',
      'Easy 2',
    ]);
  });

  it("holds the hard segments' tempo where their songs last long enough", () => {
    const tracks = playlist.tracks.map(track =>
      track.title === 'Fast 2' ? { ...track, durationS: 400 } : track,
    );

    expect(
      planExport({ ...playlist, tracks }).tracks.map(({ title }) => title),
    ).toEqual(['Fast 1', 'Fast 2']);
  });
});
