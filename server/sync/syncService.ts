import {
  assertRecordQuota,
  resolveRecordWrite,
} from '../../domain/sync/resolveRecordWrite';
import { selectChangePage } from '../../domain/sync/selectChangePage';
import { ApiError } from '../../model/errors';
import {
  SYNC_PAGE_SIZE,
  type PutRecordRequest,
  type PutRecordResponse,
  type SyncResponse,
} from '../../model/sync';
import { profileSchema } from '../../model/user';
import type { Database } from '../database/Database';
import { findPlaylistChanges } from '../playlists/playlistRepository';
import { resolveOwnPlaylists } from '../playlists/playlistService';
import type { ServerContext } from '../ServerContext';
import {
  findChangeSizes,
  findLatestChangeNumber,
  runMutation,
} from './changeRepository';
import {
  countRecords,
  findRecord,
  findRecordChanges,
  saveRecord,
  updateUserProfile,
} from './recordRepository';
import type { MutationOutcome } from './SyncTables';
import { truncatePage } from './truncatePage';

export async function getChanges(
  { database }: ServerContext,
  userId: string,
  cursor = '',
): Promise<SyncResponse> {
  const afterNumber = Number(cursor);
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

export async function putRecord(
  { database }: ServerContext,
  userId: string,
  request: PutRecordRequest,
): Promise<PutRecordResponse> {
  const { acceptedRevision } = await runMutation(
    database,
    userId,
    request.mutationId,
    transaction => writeRecord(transaction, userId, request),
  );
  const record = await findRecord(database, userId, request);
  if (!record) {
    throw new ApiError(
      'invalid_request',
      'mutationId: already used for another record',
    );
  }
  return { record, acceptedRevision };
}

async function writeRecord(
  transaction: Database,
  userId: string,
  request: PutRecordRequest,
): Promise<MutationOutcome> {
  const current = await findRecord(transaction, userId, request);
  const record = resolveRecordWrite(current, request, new Date());
  if (!record) {
    return { acceptedRevision: null, conflictCopyId: null };
  }
  if (!current && record.value) {
    assertRecordQuota(
      record.kind,
      await countRecords(transaction, userId, record.kind),
    );
  }
  await saveRecord(transaction, userId, record);
  if (record.kind === 'profile') {
    await updateUserProfile(
      transaction,
      userId,
      profileSchema.partial().parse(record.value),
    );
  }
  return { acceptedRevision: record.revision, conflictCopyId: null };
}
