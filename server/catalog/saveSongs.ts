import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/Database';
import type { SongsTable } from './CatalogTables';
import {
  createSongRow,
  type CreditedSongRow,
  type SongInput,
} from './createSongRow';
import { mergeSongRows } from './mergeSongRows';
import {
  deleteSeedRows,
  findRowsByIdentityHashes,
  lockSharedSongs,
  upsertSongRows,
} from './songRepository';
import { clearSummaries, updateSummaries } from './summaryRepository';

export interface SaveResult {
  /** The stored id of each input, in order. */
  songIds: string[];
  addedCount: number;
  mergedCount: number;
}

/**
 * Adds each song, or merges it into the shared song that has the same identity. A private song is
 * always added. The first real shared song removes the seeded ones. Joins the caller's transaction
 * when `database` is one.
 */
export function saveSongs(
  database: Database,
  inputs: SongInput[],
): Promise<SaveResult> {
  const songs = inputs.map(createSongRow);
  return database.isTransaction
    ? saveSongRows(database, songs)
    : database
        .transaction()
        .execute(transaction => saveSongRows(transaction, songs));
}

export async function saveSongRows(
  transaction: Database,
  songs: CreditedSongRow[],
): Promise<SaveResult> {
  const sharedSongs = songs.filter(isShared);
  if (sharedSongs.length > 0) {
    await lockSharedSongs(transaction);
  }
  if (sharedSongs.some(song => song.row.source !== 'seed')) {
    await removeSeedSongs(transaction);
  }

  const storedRows = await findRowsByIdentityHashes(
    transaction,
    sharedSongs.map(song => getMergeKey(song.row)),
  );
  const storedRowsById = new Map(storedRows.map(row => [row.id, row]));
  const { mergedSongs, songIds } = mergeSongs(storedRows, songs);
  const changedSongs = mergedSongs.filter(
    ({ row }) => !isDeepStrictEqual(row, storedRowsById.get(row.id)),
  );

  await upsertSongRows(
    transaction,
    changedSongs.map(song => song.row),
  );
  await updateSummaries(
    transaction,
    changedSongs.filter(isShared),
    changedSongs.flatMap(({ row }) => storedRowsById.get(row.id) ?? []),
  );
  const addedCount = mergedSongs.length - storedRows.length;
  return { songIds, addedCount, mergedCount: songs.length - addedCount };
}

/** Seeded songs never coexist with other shared songs, so the summaries describe only them. */
async function removeSeedSongs(transaction: Database): Promise<void> {
  const seedRows = await deleteSeedRows(transaction);
  if (seedRows.length > 0) {
    await clearSummaries(transaction);
  }
}

function mergeSongs(
  storedRows: SongsTable[],
  songs: CreditedSongRow[],
): { mergedSongs: CreditedSongRow[]; songIds: string[] } {
  const songsByKey = new Map<string, CreditedSongRow>(
    storedRows.map(row => [getMergeKey(row), { row, artists: [] }]),
  );
  const songIds: string[] = [];
  for (const { row, artists } of songs) {
    const match = songsByKey.get(getMergeKey(row));
    if (match) {
      match.row = mergeSongRows(match.row, row);
      match.artists.push(...artists);
    } else {
      songsByKey.set(getMergeKey(row), { row, artists: [...artists] });
    }
    songIds.push(match ? match.row.id : row.id);
  }
  return { mergedSongs: [...songsByKey.values()], songIds };
}

function getMergeKey(row: SongsTable): string {
  return row.identityHash ?? row.id;
}

function isShared(song: CreditedSongRow): boolean {
  return song.row.ownerId === null;
}
