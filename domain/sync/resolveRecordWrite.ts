import type { PutRecordRequest } from '../../model/sync';
import type { StoredRecord } from './AccountTables';
import { capTimestamp } from './capTimestamp';
import { incrementVector } from './versionVector';

/** Returns the record to store. Where another device has set a field since `baseRevision`, the later `updatedAt` wins. */
export function resolveRecordWrite(
  current: StoredRecord | null,
  request: PutRecordRequest,
  epoch: string,
  serverTime: Date,
): StoredRecord {
  const { kind, id, baseRevision, value: changes } = request;
  const revision = (current?.revision ?? 0) + 1;
  const vector = incrementVector(current?.vector ?? {}, epoch);
  if (changes === null) {
    return { kind, id, revision, vector, value: null, fieldVersions: {} };
  }

  const updatedAt = capTimestamp(request.updatedAt, serverTime);
  const value = { ...current?.value };
  const fieldVersions = { ...current?.fieldVersions };
  for (const [name, field] of Object.entries(changes)) {
    const version = fieldVersions[name];
    const hasLaterEdit =
      version &&
      version.revision > baseRevision &&
      version.updatedAt > updatedAt;
    if (!hasLaterEdit) {
      value[name] = field;
      fieldVersions[name] = {
        revision,
        updatedAt,
        vector: { [epoch]: vector[epoch] },
      };
    }
  }
  return { kind, id, revision, vector, value, fieldVersions };
}
