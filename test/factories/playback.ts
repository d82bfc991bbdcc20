import { DEV_SONGS } from '../../dev/catalog/devSongs';
import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import { layOutTracks } from '../../domain/playlist/trackLayout';
import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import {
  createRequest,
  createSegments,
  type GenerateInput,
} from './generation';
import { createPlaylist, createTrack } from './playlist';

export const TOUR_SWING = {
  kind: 'full',
  backswingS: 0.8,
  downswingS: 0.27,
} as const;

/** A warm-up, 6 × (3:30 fast, 2:00 easy) and a cool-down. */
export const INTERVAL_SEGMENTS = createSegments([
  { type: 'warmUp', durationS: 600, bpm: 160 },
  ...Array.from({ length: 6 }, () => [
    { type: 'fast', durationS: 210, bpm: 176 } as const,
    { type: 'easy', durationS: 120, bpm: 166 } as const,
  ]).flat(),
  { type: 'coolDown', durationS: 300, bpm: 150 },
]);

/** A 30 s song at 160 BPM whose full recording is at `/${title}`. */
export function createPlayableTrack(
  title: string,
  overrides: Partial<Track> = {},
) {
  return createTrack({
    title,
    audioUrl: `/${title}`,
    durationS: 30,
    firstBeatS: 0,
    ...overrides,
  });
}

/** A playlist at 160 BPM with one playable track for each title. */
export function createPlayablePlaylist(titles = ['A', 'B', 'C']) {
  return createPlaylist({
    tracks: titles.map(title => createPlayableTrack(title)),
  });
}

/** 50 s of cruise at 90 BPM with songs A and B, then a 30 s climb at 75 BPM with song C. */
export function createRidePlaylist(overrides: Partial<Track> = {}) {
  const playlist = createPlaylist({
    mode: 'ride',
    targetBpm: null,
    segments: createSegments([
      { type: 'cruise', durationS: 50, bpm: 90 },
      { type: 'climb', durationS: 30, bpm: 75 },
    ]),
  });
  const tracks = layOutTracks(playlist, [
    createPlayableTrack('A', { bpm: 90, segmentRef: 0, ...overrides }),
    createPlayableTrack('B', { bpm: 90, segmentRef: 0, ...overrides }),
    createPlayableTrack('C', { bpm: 75, segmentRef: 1, ...overrides }),
  ]);
  return { ...playlist, tracks, totalS: 80 };
}

/** Generates a playlist from the dev catalogue. */
export async function generateDevPlaylist(
  input: GenerateInput,
  overrides: Partial<Playlist> = {},
) {
  const request = createRequest(input);
  const { tracks } = await generatePlaylist(
    createMemorySongSource(DEV_SONGS),
    request,
  );
  return createPlaylist({ ...request, tracks, ...overrides });
}
