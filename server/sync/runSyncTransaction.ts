import type { AccountTables } from '../../domain/sync/AccountTables';
import { runUserTransaction } from '../auth/runUserTransaction';
import {
  countPlaylists,
  findPlaylistChange,
  savePlaylist,
} from '../playlists/playlistRepository';
import { resolveOwnPlaylists } from '../playlists/playlistService';
import type { ServerContext } from '../ServerContext';
import { findEpoch, findOutcome, saveOutcome } from './changeRepository';
import { countRecords, findRecord, saveRecord } from './recordRepository';

/** Runs one of the writes in domain/sync on PostgreSQL. */
export function runSyncTransaction<Result>(
  { database }: ServerContext,
  userId: string,
  write: (tables: AccountTables) => Promise<Result>,
): Promise<Result> {
  return runUserTransaction(database, userId, async transaction =>
    write({
      userId,
      epoch: await findEpoch(transaction),
      findPlaylist: id => findPlaylistChange(transaction, userId, id),
      countPlaylists: () => countPlaylists(transaction, userId),
      savePlaylist: stored => savePlaylist(transaction, userId, stored),
      resolveMedia: playlists =>
        resolveOwnPlaylists(transaction, userId, playlists),
      findRecord: key => findRecord(transaction, userId, key),
      countRecords: kind => countRecords(transaction, userId, kind),
      saveRecord: record => saveRecord(transaction, userId, record),
      findOutcome: id => findOutcome(transaction, userId, id),
      saveOutcome: (id, outcome) =>
        saveOutcome(transaction, userId, id, outcome),
    }),
  );
}
