import {
  SYNC_PAGE_SIZE,
  type SyncedRecord,
  type SyncResponse,
} from '../../model/sync';
import type { StoredPlaylist } from './AccountTables';

export interface ChangedPlaylist extends StoredPlaylist {
  changeNumber: number;
}

export interface ChangedRecord extends SyncedRecord {
  changeNumber: number;
}

/** Returns the first SYNC_PAGE_SIZE changes after `sinceChangeNumber`, from both lists together. */
export function selectChangePage(
  playlistChanges: ChangedPlaylist[],
  recordChanges: ChangedRecord[],
  sinceChangeNumber: number,
): SyncResponse {
  const changeNumbers = [...playlistChanges, ...recordChanges]
    .map(({ changeNumber }) => changeNumber)
    .filter(changeNumber => changeNumber > sinceChangeNumber)
    .sort((first, second) => first - second);
  const pageChangeNumbers = changeNumbers.slice(0, SYNC_PAGE_SIZE);
  const isOnPage = ({ changeNumber }: { changeNumber: number }): boolean =>
    pageChangeNumbers.includes(changeNumber);
  const pagePlaylistChanges = playlistChanges.filter(isOnPage);
  return {
    playlists: pagePlaylistChanges.flatMap(({ playlist }) => playlist ?? []),
    deletedPlaylistIds: pagePlaylistChanges
      .filter(({ playlist }) => !playlist)
      .map(({ id }) => id),
    playlistVectors: Object.fromEntries(
      pagePlaylistChanges.map(({ id, vector }) => [id, vector]),
    ),
    records: recordChanges.filter(isOnPage),
    cursor: String(Math.max(sinceChangeNumber, ...pageChangeNumbers)),
    hasMore: changeNumbers.length > SYNC_PAGE_SIZE,
  };
}
