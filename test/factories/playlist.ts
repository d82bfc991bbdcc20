import { createUuid } from '../../domain/createUuid';
import { getTotalS } from '../../domain/playlist/trackLayout';
import { playlistSchema, type Playlist } from '../../model/playlist';
import { trackSchema, type Track } from '../../model/track';
import { createSong } from './song';

/** By default, a new 200 s song at 160 BPM. */
export function createTrack(
  overrides: Partial<Track> = {},
  song = createSong(),
): Track {
  return trackSchema.parse({
    ...song,
    songId: song.id,
    matchedBpm: overrides.bpm ?? song.bpm,
    position: 0,
    ...overrides,
  });
}

/** By default, an unsaved tempo playlist of three tracks. `position` and `totalS` follow the tracks. */
export function createPlaylist(overrides: Partial<Playlist> = {}): Playlist {
  const tracks = overrides.tracks ?? [
    createTrack(),
    createTrack(),
    createTrack(),
  ];
  return playlistSchema.parse({
    id: createUuid(),
    title: 'Steady 160',
    mode: 'tempo',
    targetBpm: 160,
    tuning: {},
    totalS: getTotalS(tracks),
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
    tracks: tracks.map((track, position) => ({ ...track, position })),
  });
}
