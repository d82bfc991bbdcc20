import {
  createPlayableTrack,
  createRidePlaylist,
  INTERVAL_SEGMENTS,
} from '../../test/factories/playback';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { getListenSource } from './audioSource';
import { createQueue, getItemBpm } from './createQueue';
import { listSections } from './listSections';
import { getAudioAvailability, getDefaultMode } from './playbackMode';

const RISE = {
  shape: { curve: 'rise', startBpm: 120, endBpm: 160 },
  durationS: 120,
};

function createItem(trackOverrides, isLocked = true) {
  const tracks = [createPlayableTrack('A', trackOverrides)];
  return createQueue(createPlaylist({ tracks }), 'sequence', isLocked)[0];
}

describe('the audio of an item', () => {
  const preview = { previewUrl: '/preview', previewFirstBeatS: 0.4 };

  it('is the full recording when there is one', () => {
    expect(createItem(preview).source.url).toBe('/A');
  });

  it('is otherwise the preview, with its own first beat', () => {
    expect(createItem({ ...preview, audioUrl: null }).source).toEqual({
      url: '/preview',
      isPreview: true,
      firstBeatS: 0.4,
    });
  });

  it('is the preview of a recording longer than ten minutes', () => {
    expect(createItem({ ...preview, durationS: 601 }).source.url).toBe(
      '/preview',
    );
  });
});

describe('lock to a target of 160 BPM', () => {
  it('puts a song exactly on the target', () => {
    expect(getItemBpm(createItem({ bpm: 158.3 }))).toBeCloseTo(160, 9);
  });

  it('compares the matched tempo of a half-time song', () => {
    expect(createItem({ bpm: 79, matchedBpm: 158 }).rate).toBe(160 / 158);
  });

  it.each([
    [140, 1.08],
    [180, 0.92],
  ])('limits the rate of a %d BPM song to %d', (bpm, expectedRate) => {
    expect(createItem({ bpm }).rate).toBeCloseTo(expectedRate, 9);
  });

  it('leaves the rate at 1 when it is off', () => {
    expect(createItem({ bpm: 158 }, false).rate).toBe(1);
  });
});

describe('a sequence', () => {
  it('omits a track without audio', () => {
    expect(createItem({ audioUrl: null })).toBeUndefined();
  });

  it("targets a shape at each track's midpoint in the whole playlist", () => {
    const tracks = [
      createTrack({ durationS: 60 }),
      createPlayableTrack('B', { durationS: 60 }),
    ];
    const playlist = createPlaylist({ ...RISE, tracks });

    expect(createQueue(playlist, 'sequence', true)[0].targetBpm).toBe(150);
  });
});

it.each([
  ['a shape without durationS', { shape: RISE.shape }],
  ['a ride without segments', { mode: 'ride' }],
])("targets each track's own tempo for %s", (_description, overrides) => {
  const tracks = [createPlayableTrack('A', { bpm: 133 })];
  const playlist = createPlaylist({ ...overrides, targetBpm: null, tracks });

  expect(createQueue(playlist, 'sequence', true)[0].targetBpm).toBe(133);
});

describe('the segment clock', () => {
  it('gives a preview the time of its song', () => {
    const playlist = createRidePlaylist({
      audioUrl: null,
      previewUrl: '/preview',
    });

    expect(createQueue(playlist, 'segmentClock', true)[0]).toMatchObject({
      hasFixedDuration: true,
      durationS: 30,
    });
  });

  it("targets each track's segment", () => {
    const queue = createQueue(createRidePlaylist(), 'segmentClock', true);

    expect(queue.map(item => item.targetBpm)).toEqual([90, 90, 75]);
  });
});

describe('listSections', () => {
  it('gives a steady run one section, with its five-minute margin', () => {
    const run = createPlaylist({ mode: 'run', goalTimeS: 3000, tracks: [] });

    expect(listSections(run)).toMatchObject([
      { durationS: 3300, targetBpm: 160 },
    ]);
  });

  it('follows a shape in steps of a minute', () => {
    const sections = listSections(createPlaylist({ ...RISE, tracks: [] }));

    expect(sections.map(section => section.targetBpm)).toEqual([130, 150]);
  });

  it('has one section for each segment, and then the margin', () => {
    const run = createPlaylist({ mode: 'run', segments: INTERVAL_SEGMENTS });

    expect(listSections(run)).toMatchObject([
      ...INTERVAL_SEGMENTS.map(({ startS, bpm }) => ({
        startS,
        targetBpm: bpm,
      })),
      { type: 'finish', durationS: 300 },
    ]);
  });
});

describe('getDefaultMode', () => {
  const previewOnly = { audioUrl: null, previewUrl: '/preview' };

  function findMode(playlist) {
    const availability = getAudioAvailability(playlist, getListenSource);
    return getDefaultMode(playlist, availability);
  }

  it('is the segment clock for a ride with full audio', () => {
    expect(findMode(createRidePlaylist())).toBe('segmentClock');
  });

  it('is null for a ride with only previews', () => {
    expect(findMode(createRidePlaylist(previewOnly))).toBeNull();
  });

  it('is a sequence for previews without segments', () => {
    const playlist = createPlaylist({ tracks: [createTrack(previewOnly)] });

    expect(findMode(playlist)).toBe('sequence');
  });

  it('is null without any audio', () => {
    expect(findMode(createPlaylist())).toBeNull();
  });
});
