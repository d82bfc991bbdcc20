import type { RecordKeyJson } from '../../model/syncJson';

/** Returns the id of a record's entry in the records table. */
export function formatRecordKey({ kind, id }: RecordKeyJson): string {
  return `${kind}/${id}`;
}

export function parseRecordKey(entryId: string): RecordKeyJson {
  const [kind, ...idParts] = entryId.split('/');
  return { kind, id: idParts.join('/') };
}
