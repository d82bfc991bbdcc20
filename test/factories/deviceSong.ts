import { toDeviceSongId } from '../../domain/song/songOrigin';
import type { DeviceSong, SongMeasurement } from '../../model/deviceSong';
import { createSong } from './song';

export function createMeasurement(
  overrides: Partial<SongMeasurement> = {},
): SongMeasurement {
  return {
    bpm: 160,
    verified: true,
    beatDivision: 2,
    energy: 0.7,
    ...overrides,
  };
}

/** By default, a measured song at 160 BPM with its own artist. */
export function createDeviceSong(
  overrides: Partial<DeviceSong> = {},
): DeviceSong {
  const { id, title, artist, artistIds, workKey } = createSong();
  const { bpm = 160 } = overrides;
  return {
    id: toDeviceSongId(id),
    title,
    artist,
    artistIds,
    workKey,
    identityKey: `${workKey}|`,
    genres: [],
    year: null,
    explicit: false,
    durationS: 180,
    file: {
      path: `${id}.mp3`,
      name: `${id}.mp3`,
      sizeBytes: 1000,
      isCopy: false,
    },
    problem: null,
    bpm,
    bpmSource: 'measurement',
    measurement: createMeasurement({ bpm }),
    ...overrides,
  };
}
