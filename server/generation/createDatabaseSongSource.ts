import type { SongSource, SongSummary } from '../../domain/playlist/SongSource';
import { findSongsByIds } from '../catalog/songRepository';
import type { Database } from '../database/Database';
import {
  findArtistCharts,
  findArtistNeighbours,
} from '../neighbours/neighbourRepository';
import {
  findArtistSongs,
  findPersonalSongs,
  findWorkKeys,
  sampleSongs,
  sampleSongSummaries,
} from './candidateRepository';

/** Returns the shared catalogue and the private songs of `userId`, who is null when signed out. */
export function createDatabaseSongSource(
  database: Database,
  userId: string | null,
): SongSource {
  return {
    findSongs: songIds => findSongsByIds(database, songIds, userId),
    findWorkKeys: songIds => findWorkKeys(database, songIds, userId),
    findNeighbours: artistIds => findArtistNeighbours(database, artistIds),
    findCharts: (keys, length) => findArtistCharts(database, keys, length),
    findArtistSongs: query => findArtistSongs(database, query),
    sampleSongs: query => sampleSongs(database, query),
    findPersonalSongs: query => findPersonalSongs(database, query, userId),
  };
}

/** Returns the same songs with fewer fields, for counting, which reads thousands of them. */
export function createDatabaseSummarySource(
  database: Database,
  userId: string | null,
): SongSource<SongSummary> {
  return {
    ...createDatabaseSongSource(database, userId),
    sampleSongs: query => sampleSongSummaries(database, query),
  };
}
