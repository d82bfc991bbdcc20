import type { SongsTable } from './CatalogTables';
import type { CreditedSongRow } from './createSongRow';
import { isDistinctFilmSong } from './isDistinctFilmSong';
import { mergeSongRows } from './mergeSongRows';

/**
 * Merges each of `songs` into the stored or earlier song that has its identity. `songIds` has the id
 * of each of `songs` but those with one of `removedHashes`, which only an ingest adds again.
 */
export function mergeSongs(
  storedRows: SongsTable[],
  songs: CreditedSongRow[],
  removedHashes: Set<string | null>,
): { mergedSongs: CreditedSongRow[]; songIds: string[] } {
  const songsByKey = new Map<string, CreditedSongRow>(
    storedRows.map(row => [getMergeKey(row), { row, artists: [] }]),
  );

  function resolveIdentity({
    row,
    filmIdentityHash,
  }: CreditedSongRow): SongsTable {
    if (!filmIdentityHash) {
      return row;
    }
    const match = songsByKey.get(getMergeKey(row));
    const isDistinct =
      songsByKey.has(filmIdentityHash) ||
      removedHashes.has(filmIdentityHash) ||
      (match && isDistinctFilmSong(match.row, row));
    return isDistinct ? { ...row, identityHash: filmIdentityHash } : row;
  }

  const songIds: string[] = [];
  for (const song of songs) {
    const row = resolveIdentity(song);
    if (removedHashes.has(row.identityHash) && row.source !== 'ingest') {
      continue;
    }
    const match = songsByKey.get(getMergeKey(row));
    if (match) {
      match.row = mergeSongRows(match.row, row);
      match.artists.push(...song.artists);
    } else {
      songsByKey.set(getMergeKey(row), { row, artists: [...song.artists] });
    }
    songIds.push(match ? match.row.id : row.id);
  }
  return { mergedSongs: [...songsByKey.values()], songIds };
}

function getMergeKey(row: SongsTable): string {
  return row.identityHash ?? row.id;
}
