import { createHash } from 'node:crypto';
import { createSongQuery } from '../../../domain/export/createSongQuery';
import {
  selectIsrcMatch,
  selectMatch,
  type LocalSong,
  type RemoteSong,
} from '../../../domain/export/selectMatch';
import { ISRC_PATTERN } from '../../../domain/song/isrc';
import type { Database } from '../../database/Database';
import type { RemoteCatalog } from '../providers/ExportProvider';
import {
  deleteMatch,
  findMatches,
  upsertMatches,
  type CacheEntry,
} from './matchRepository';

/** Short, because a service adds songs every day. */
const MISS_LIFETIME_S = 24 * 3600;

/**
 * Returns the id of each song in `catalog`, or null where it is missing: from the cache, then by ISRC,
 * then by text. The searches run in parallel, so `songs` must be a small, non-empty batch.
 */
export async function matchSongs(
  database: Database,
  catalog: RemoteCatalog,
  songs: LocalSong[],
): Promise<(string | null)[]> {
  const keys = songs.map(song => createCacheKey(catalog, song));
  const idsByKey = await findMatches(database, keys);
  const uncachedSongsByKey = new Map<string, LocalSong>();
  for (const [index, key] of keys.entries()) {
    if (!idsByKey.has(key)) {
      uncachedSongsByKey.set(key, songs[index]);
    }
  }

  const candidatesByIsrc = await findByIsrcs(catalog, [
    ...uncachedSongsByKey.values(),
  ]);

  const newEntries: CacheEntry[] = [];
  const searches = [...uncachedSongsByKey].map(async ([key, song]) => {
    const match =
      selectIsrcMatch(song, candidatesByIsrc.get(song.isrc ?? '') ?? []) ??
      (await findByText(catalog, song));
    idsByKey.set(key, match?.id ?? null);
    newEntries.push({
      key,
      remoteSongId: match?.id ?? null,
      lifetimeS: match ? catalog.cacheLifetimeS : MISS_LIFETIME_S,
    });
  });
  // The successful searches are cached before `Promise.all` rethrows the error of a failed one.
  await Promise.allSettled(searches);
  await upsertMatches(database, newEntries);
  await Promise.all(searches);
  return keys.map(key => idsByKey.get(key) ?? null);
}

export function evictMatch(
  database: Database,
  catalog: RemoteCatalog,
  song: LocalSong,
): Promise<void> {
  return deleteMatch(database, createCacheKey(catalog, song));
}

async function findByIsrcs(
  catalog: RemoteCatalog,
  songs: LocalSong[],
): Promise<Map<string, RemoteSong[]>> {
  const isrcs = songs
    .map(({ isrc }) => isrc ?? '')
    .filter(isrc => ISRC_PATTERN.test(isrc));
  return catalog.findByIsrcs && isrcs.length > 0
    ? catalog.findByIsrcs([...new Set(isrcs)])
    : new Map();
}

async function findByText(
  catalog: RemoteCatalog,
  song: LocalSong,
): Promise<RemoteSong | null> {
  const query = createSongQuery(song);
  return query && selectMatch(song, await catalog.searchSongs(query));
}

/** The key covers every input of the match, so that a client's text cannot affect another song's entry. */
function createCacheKey(
  { cacheScope }: RemoteCatalog,
  { isrc, title, artist, durationS, explicit }: LocalSong,
): string {
  return createHash('sha256')
    .update(
      JSON.stringify([cacheScope, isrc, title, artist, durationS, explicit]),
    )
    .digest('base64url');
}
