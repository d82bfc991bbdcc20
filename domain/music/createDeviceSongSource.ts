import type { DeviceSong } from '../../model/deviceSong';
import { getBpmBucket, type SongSource } from '../playlist/SongSource';
import { convertToSong, findReadySongs, isEligibleSong } from './convertToSong';

export interface DeviceLibrary {
  songs: DeviceSong[];
  getSong(songId: string): DeviceSong | undefined;
  /** Also knows the catalogue songs that the user has rated. */
  getWorkKey(songId: string): string | undefined;
}

/**
 * Every song is the user's own, so nothing is sampled. The library changes with each analysed song,
 * so a query scans it, which costs less than an index would.
 */
export function createDeviceSongSource({
  songs,
  getSong,
  getWorkKey,
}: DeviceLibrary): SongSource {
  return {
    findSongs: async songIds => findReadySongs(songIds, getSong),

    findWorkKeys: async songIds =>
      songIds.flatMap(songId => getWorkKey(songId) ?? []),

    async findPersonalSongs({ bpmBuckets }) {
      const buckets = new Set(bpmBuckets);
      return songs
        .filter(({ bpm }) => bpm !== null && buckets.has(getBpmBucket(bpm)))
        .filter(isEligibleSong)
        .map(convertToSong);
    },

    findNeighbours: async () => [],
    findCharts: async () => [],
    findArtistSongs: async () => [],
    sampleSongs: async () => [],
  };
}
