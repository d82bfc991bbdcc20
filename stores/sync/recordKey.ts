import { recordKeySchema, type RecordKey } from '../../model/sync';

/** Returns the id of a record's entry in the records table. */
export function formatRecordKey({
  kind,
  id,
}: {
  kind: string;
  id: string;
}): string {
  return `${kind}/${id}`;
}

export function parseRecordKey(entryId: string): RecordKey {
  const [kind, id] = entryId.split('/');
  return recordKeySchema.parse({ kind, id });
}
