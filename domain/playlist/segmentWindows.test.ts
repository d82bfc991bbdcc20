import {
  createSegments,
  createRequest,
  createSongs,
} from '../../test/factories/generation';
import { createPlayableTrack } from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { planExport } from '../export/planExport';
import { applySongChanges } from '../playback/applySongChanges';
import { createQueue } from '../playback/createQueue';
import { createCursor, relocateCursor } from '../playback/Cursor';
import { planItem } from '../playback/planItem';
import { findPlacement } from './addSongs';
import { createMemorySongSource } from './createMemorySongSource';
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
const queue = createQueue(playlist, 'segmentClock', false);
const AUDIO = { durationS: 200, beats: null };

function describeItems(items) {
  return items.map(({ track, resumeS }) => [track?.title, resumeS]);
}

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

describe('playback of shared tracks', () => {
  it('alternates between two songs that each resume', () => {
    expect(describeItems(queue.slice(0, 4))).toEqual([
      ['Fast 1', 0],
      ['Easy 1', 0],
      ['Fast 1', 30],
      ['Easy 1', 30],
    ]);
  });

  it('starts the next song where one ends inside a segment', () => {
    expect(queue.filter(({ segmentRef }) => segmentRef === 12)).toMatchObject([
      { track: { title: 'Fast 1' }, resumeS: 180, durationS: 20 },
      { track: { title: 'Fast 2' }, resumeS: 0, durationS: 10 },
    ]);
  });

  it('skips the audio that has played', () => {
    expect(planItem(queue[4], AUDIO).music).toMatchObject({
      startS: -60,
      endS: 30,
    });
  });

  it('restarts a preview', () => {
    const item = {
      ...queue[4],
      source: { ...queue[4].source, isPreview: true },
    };

    expect(planItem(item, { durationS: 30, beats: null }).music.startS).toBe(0);
  });

  it('keeps the audio position when the rate changes', () => {
    const fasterQueue = queue.map(item => ({ ...item, rate: 1.05 }));

    const { audioStartS } = relocateCursor(
      createCursor(4, 10),
      queue,
      fasterQueue,
    );

    const { music } = planItem(fasterQueue[4], AUDIO, audioStartS);
    expect((10 - music.startS) * 1.05).toBeCloseTo(70);
  });

  it('plays each song once in a quick pass', () => {
    expect(createQueue(playlist, 'sequence', false)).toHaveLength(4);
  });

  it('continues the song after a skipped one in the next repeat', () => {
    const items = applySongChanges(queue, [{ type: 'skip', timeS: 10 }]);

    expect(describeItems(items.slice(1, 4))).toEqual([
      ['Fast 2', 0],
      ['Easy 1', 0],
      ['Fast 2', 20],
    ]);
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
