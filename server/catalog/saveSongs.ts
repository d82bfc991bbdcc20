import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../database/Database';
import { findRemovedIdentityHashes } from './corrections/correctionRepository';
import {
  createSongRow,
  type CreditedSongRow,
  type SongInput,
} from './createSongRow';
import { mergeSongs } from './mergeSongs';
import {
  deleteSeedRows,
  findRowsByIdentityHashes,
  lockSharedSongs,
  upsertSongRows,
} from './songRepository';
import { clearSummaries, updateSummaries } from './summaryRepository';

export interface SaveResult {
  /** The stored id of each input that was saved, in order. */
  songIds: string[];
  addedCount: number;
  mergedCount: number;
  /** Counts the inputs that were skipped because the operator has removed their song. */
  removedCount: number;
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

  const identityHashes = sharedSongs
    .flatMap(song => [song.row.identityHash, song.filmIdentityHash])
    .filter(identityHash => typeof identityHash === 'string');
  const storedRows = await findRowsByIdentityHashes(
    transaction,
    identityHashes,
  );
  const removedHashes = await findRemovedIdentityHashes(
    transaction,
    identityHashes,
  );
  const storedRowsById = new Map(storedRows.map(row => [row.id, row]));
  const { mergedSongs, songIds } = mergeSongs(storedRows, songs, removedHashes);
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
  return {
    songIds,
    addedCount,
    mergedCount: songIds.length - addedCount,
    removedCount: songs.length - songIds.length,
  };
}

/** Seeded songs never coexist with other shared songs, so the summaries describe only them. */
async function removeSeedSongs(transaction: Database): Promise<void> {
  const hadSeedRows = await deleteSeedRows(transaction);
  if (hadSeedRows) {
    await clearSummaries(transaction);
  }
}

function isShared(song: CreditedSongRow): boolean {
  return song.row.ownerId === null;
}
