import { assertEpoch } from '../../domain/sync/AccountTables';
import { createVersionsResponse } from '../../domain/sync/createVersionsResponse';
import { selectChangePage } from '../../domain/sync/selectChangePage';
import {
  SYNC_PAGE_SIZE,
  type SyncResponse,
  type VersionsResponse,
} from '../../model/sync';
import {
  findPlaylistChanges,
  findPlaylistVersions,
} from '../playlists/playlistRepository';
import { resolveOwnPlaylists } from '../playlists/playlistService';
import type { ServerContext } from '../ServerContext';
import {
  findChangeSizes,
  findEpoch,
  findLatestChangeNumber,
} from './changeRepository';
import { findRecordChanges, findRecordVersions } from './recordRepository';
import { truncatePage } from './truncatePage';

export async function getChanges(
  { database }: ServerContext,
  userId: string,
  { since = '', epoch }: { since?: string; epoch?: string },
): Promise<SyncResponse> {
  assertEpoch(epoch, await findEpoch(database));
  const afterNumber = Number(since);
  const latestNumber = await findLatestChangeNumber(database, userId);
  if (afterNumber >= latestNumber) {
    return selectChangePage([], [], latestNumber);
  }
  const sizes = await findChangeSizes(
    database,
    userId,
    { afterNumber, lastNumber: latestNumber },
    SYNC_PAGE_SIZE,
  );
  const lastNumber = truncatePage(sizes).at(-1)?.changeNumber ?? latestNumber;
  // Both queries stop at `lastNumber`, so a write that commits between them is left for the next page.
  const page = selectChangePage(
    await findPlaylistChanges(database, userId, { afterNumber, lastNumber }),
    await findRecordChanges(database, userId, { afterNumber, lastNumber }),
    afterNumber,
  );
  return {
    ...page,
    hasMore: lastNumber < latestNumber,
    playlists: await resolveOwnPlaylists(database, userId, page.playlists),
  };
}

export async function getVersions(
  { database }: ServerContext,
  userId: string,
): Promise<VersionsResponse> {
  return createVersionsResponse(
    await findEpoch(database),
    await findPlaylistVersions(database, userId),
    await findRecordVersions(database, userId),
  );
}
