/** The record writes of the server and of FakeApiClient. */
import { ApiError } from '../../model/errors';
import type {
  PutRecordRequest,
  PutRecordResponse,
  RecordRecovery,
} from '../../model/sync';
import {
  assertEpoch,
  runMutation,
  type AccountTables,
  type MutationOutcome,
  type StoredRecord,
} from './AccountTables';
import {
  assertFieldQuota,
  assertRecordQuota,
  parseRecordFields,
} from './recordDefinitions';
import { resolveRecordWrite } from './resolveRecordWrite';
import { resolveRecordRecovery } from './resolveRecovery';

export async function putRecord(
  tables: AccountTables,
  request: PutRecordRequest,
): Promise<PutRecordResponse> {
  assertEpoch(request.epoch, tables.epoch);
  const { acceptedRevision } = await runMutation(
    tables,
    request.mutationId,
    () => writeRecord(tables, request),
  );
  const record = await tables.findRecord(request);
  if (!record) {
    throw new ApiError(
      'invalid_request',
      'mutationId: already used for another record',
    );
  }
  return { record, acceptedRevision };
}

/** Merges a version that a device has and that the database lost in a restore. */
export async function recoverRecord(
  tables: AccountTables,
  { epoch, ...lost }: RecordRecovery,
): Promise<void> {
  assertEpoch(epoch, tables.epoch);
  const current = await tables.findRecord(lost);
  const value = parseRecordFields(lost, current?.value ?? {});
  await saveRecord(
    tables,
    current,
    resolveRecordRecovery(current, { ...lost, value }, new Date()),
  );
}

async function writeRecord(
  tables: AccountTables,
  request: PutRecordRequest,
): Promise<MutationOutcome> {
  const current = await tables.findRecord(request);
  if (current?.value === null) {
    return { acceptedRevision: null, conflictCopyId: null };
  }
  const value = parseRecordFields(request, current?.value ?? {});
  const record = resolveRecordWrite(
    current,
    { ...request, value },
    tables.epoch,
    new Date(),
  );
  await saveRecord(tables, current, record);
  return { acceptedRevision: record.revision, conflictCopyId: null };
}

async function saveRecord(
  tables: AccountTables,
  current: StoredRecord | null,
  record: StoredRecord,
): Promise<void> {
  assertFieldQuota(record.value ?? {});
  if (!current && record.value) {
    assertRecordQuota(record.kind, await tables.countRecords(record.kind));
  }
  await tables.saveRecord(record);
}
