import type { StoredRecord } from '../../domain/sync/AccountTables';
import type { ChangedRecord } from '../../domain/sync/selectChangePage';
import type { RecordKey, RecordKind, Version } from '../../model/sync';
import { profileSchema, type Profile } from '../../model/user';
import type { Database } from '../database/Database';
import { allocateChangeNumber, type ChangeRange } from './changeRepository';

export async function findRecord(
  database: Database,
  userId: string,
  { kind, id }: RecordKey,
): Promise<StoredRecord | null> {
  const row = await database
    .selectFrom('records')
    .select(['kind', 'id', 'revision', 'vector', 'value', 'fieldVersions'])
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ?? null;
}

export function findRecordChanges(
  database: Database,
  userId: string,
  range: ChangeRange,
): Promise<ChangedRecord[]> {
  return database
    .selectFrom('records')
    .select(['kind', 'id', 'revision', 'vector', 'value', 'changeNumber'])
    .where('userId', '=', userId)
    .where('changeNumber', '>', range.afterNumber)
    .where('changeNumber', '<=', range.lastNumber)
    .orderBy('changeNumber')
    .execute();
}

export function findRecordVersions(
  database: Database,
  userId: string,
): Promise<(RecordKey & Version)[]> {
  return database
    .selectFrom('records')
    .select(['kind', 'id', 'revision', 'vector'])
    .where('userId', '=', userId)
    .execute();
}

export async function countRecords(
  database: Database,
  userId: string,
  kind: RecordKind,
): Promise<number> {
  const { recordCount } = await database
    .selectFrom('records')
    .select(({ fn }) => fn.count('value').as('recordCount'))
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return Number(recordCount);
}

export async function saveRecord(
  transaction: Database,
  userId: string,
  { kind, id, revision, vector, value, fieldVersions }: StoredRecord,
): Promise<void> {
  const columns = {
    revision,
    vector: JSON.stringify(vector),
    value: value && JSON.stringify(value),
    fieldVersions: JSON.stringify(fieldVersions),
    changeNumber: await allocateChangeNumber(transaction, userId),
  };
  await transaction
    .insertInto('records')
    .values({ userId, kind, id, ...columns })
    .onConflict(conflict =>
      conflict.columns(['userId', 'kind', 'id']).doUpdateSet(columns),
    )
    .execute();
  if (kind === 'profile') {
    await updateUserProfile(
      transaction,
      userId,
      profileSchema.partial().parse(value),
    );
  }
}

/** Keeps the user that sign-in returns equal to the profile record. */
async function updateUserProfile(
  transaction: Database,
  userId: string,
  profile: Partial<Profile>,
): Promise<void> {
  if (Object.keys(profile).length > 0) {
    await transaction
      .updateTable('users')
      .set(profile)
      .where('id', '=', userId)
      .execute();
  }
}
