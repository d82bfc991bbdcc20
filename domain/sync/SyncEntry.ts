/** What a device stores for one playlist or record, and the transitions of that state. */
import { z } from 'zod';
import {
  DELETED_REVISION,
  versionVectorSchema,
  type RecordFields,
  type Version,
} from '../../model/sync';

/** An edit with this `updatedAt` loses to every concurrent one. */
const EARLIEST_TIMESTAMP = new Date(0).toISOString();

/** A version on the server. `value` is null when there is none or it is deleted. */
export interface Snapshot<Value> extends Version {
  value: Value | null;
}

/** A local edit. `value` holds the fields that it sets, or null for a deletion. */
export interface Mutation<Value> {
  mutationId: string;
  baseRevision: number;
  updatedAt: string;
  value: Value | null;
}

export interface SyncEntry<Value> {
  /** The latest server version that the device has seen. */
  snapshot: Snapshot<Value>;
  /** The mutation that may have reached the server. It is immutable until the server responds. */
  sent: Mutation<Value> | null;
  /** The edits since `sent`, combined. */
  queued: Mutation<Value> | null;
  /** The server's reason for rejecting the last mutation. */
  rejectionMessage: string | null;
}

export interface Acknowledgement<Value> {
  snapshot: Snapshot<Value>;
  /** The revision that the mutation produced, or null when it lost a conflict. */
  acceptedRevision: number | null;
}

export const EMPTY_ENTRY: SyncEntry<never> = {
  snapshot: { revision: 0, vector: {}, value: null },
  sent: null,
  queued: null,
  rejectionMessage: null,
};

export function createEntrySchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<SyncEntry<Value>> {
  const value = valueSchema.nullable();
  const mutationSchema = z.object({
    mutationId: z.string(),
    baseRevision: z.int(),
    updatedAt: z.string(),
    value,
  });
  return z.object({
    snapshot: z.object({
      revision: z.int(),
      vector: versionVectorSchema.default({}),
      value,
    }),
    sent: mutationSchema.nullable(),
    queued: mutationSchema.nullable(),
    rejectionMessage: z.string().nullable(),
  });
}

export function isPending({ sent, queued }: SyncEntry<unknown>): boolean {
  return sent !== null || queued !== null;
}

/** An empty entry needs no storage. A deletion is stored, so that the device can repeat it after a restore. */
export function isEmpty(entry: SyncEntry<unknown>): boolean {
  const { revision, value } = entry.snapshot;
  return value === null && revision === 0 && !isPending(entry);
}

/** Returns the value that the user sees: the snapshot with the pending mutations applied. */
export function getLocalValue<Value>({
  snapshot,
  sent,
  queued,
}: SyncEntry<Value>): Value | null {
  const sentValue = sent
    ? mergeValues(snapshot.value, sent.value)
    : snapshot.value;
  return queued ? mergeValues(sentValue, queued.value) : sentValue;
}

export function queueEdit<Value>(
  entry: SyncEntry<Value>,
  edit: Omit<Mutation<Value>, 'baseRevision'>,
): SyncEntry<Value> {
  const { snapshot, sent, queued } = entry;
  // A pending mutation hides newer snapshots from the user, so the edit is not based on them.
  const baseRevision =
    (queued ?? sent)?.baseRevision ??
    (snapshot.value === null ? 0 : snapshot.revision);
  return {
    ...entry,
    queued: {
      ...edit,
      baseRevision,
      value: mergeValues(queued?.value ?? null, edit.value),
    },
    rejectionMessage: null,
  };
}

/** Queues the fields of `value` so that they replace no field that the device or the server has a value for. */
export function queueUnsetFields(
  entry: SyncEntry<RecordFields>,
  { mutationId, value }: Mutation<RecordFields>,
): SyncEntry<RecordFields> {
  const localValue = getLocalValue(entry) ?? {};
  const unsetFields = Object.entries(value ?? {}).filter(
    ([name]) => !(name in localValue),
  );
  if (unsetFields.length === 0) {
    return entry;
  }
  // As the sent mutation, it is not combined with a later edit and that edit's `updatedAt`.
  return markSent(
    queueEdit(entry, {
      mutationId,
      updatedAt: entry.queued?.updatedAt ?? EARLIEST_TIMESTAMP,
      value: Object.fromEntries(unsetFields),
    }),
  );
}

/** Returns true while the deletion is unsent and no other device has deleted the value. */
export function canCancelDeletion({
  snapshot,
  queued,
}: SyncEntry<unknown>): boolean {
  return queued?.value === null && snapshot.revision !== DELETED_REVISION;
}

/** Replaces the queued deletion with the edits that were pending in `previousEntry`, before it. */
export function cancelDeletion<Value>(
  entry: SyncEntry<Value>,
  previousEntry: SyncEntry<Value>,
): SyncEntry<Value> {
  const { sent, queued: deletion } = entry;
  // An accepted mutation advances `baseRevision`. The value of one that the server did not accept exists only here.
  const wasSentValueDiscarded =
    !sent && deletion?.baseRevision === previousEntry.sent?.baseRevision;
  const edit =
    previousEntry.queued ?? (wasSentValueDiscarded ? previousEntry.sent : null);
  return {
    ...entry,
    queued: deletion &&
      edit && { ...deletion, updatedAt: edit.updatedAt, value: edit.value },
  };
}

/** Makes the queued mutation the sent one, unless one is still unacknowledged. */
export function markSent<Value>(entry: SyncEntry<Value>): SyncEntry<Value> {
  return entry.sent || !entry.queued
    ? entry
    : { ...entry, sent: entry.queued, queued: null };
}

export function applySnapshot<Value>(
  entry: SyncEntry<Value>,
  snapshot: Snapshot<Value>,
): SyncEntry<Value> {
  // Sharing changes a playlist without changing its revision, so an equal revision applies.
  return snapshot.revision < entry.snapshot.revision
    ? entry
    : { ...entry, snapshot };
}

export function applyAcknowledgement<Value>(
  entry: SyncEntry<Value>,
  { snapshot, acceptedRevision }: Acknowledgement<Value>,
): SyncEntry<Value> {
  const { queued } = entry;
  return {
    ...applySnapshot(entry, snapshot),
    sent: null,
    // Not `snapshot.revision`: after a retry, that can include another device's later edit.
    queued: queued && {
      ...queued,
      baseRevision: acceptedRevision ?? queued.baseRevision,
    },
    rejectionMessage: null,
  };
}

/** Returns the rejected mutation to the queue, so that the edit stays on the device. */
export function applyRejection<Value>(
  entry: SyncEntry<Value>,
  rejectionMessage: string,
): SyncEntry<Value> {
  const requeuedEntry = {
    ...entry,
    sent: null,
    queued: entry.sent,
    rejectionMessage,
  };
  return entry.queued ? queueEdit(requeuedEntry, entry.queued) : requeuedEntry;
}

function mergeValues<Value>(
  value: Value | null,
  changes: Value | null,
): Value | null {
  return changes === null ? null : { ...value, ...changes };
}
