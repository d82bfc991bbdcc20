import { createUuid } from '../../domain/createUuid';
import { parseRecordKey } from '../../domain/sync/recordKey';
import {
  EMPTY_ENTRY,
  getLocalValue,
  queueEdit,
  type Snapshot,
  type SyncEntry,
} from '../../domain/sync/SyncEntry';
import {
  includesEdits,
  includesRevocations,
} from '../../domain/sync/versionVector';
import { throwIfAborted } from '../../model/errors';
import type { Version } from '../../model/sync';
import type { PlaylistJson } from '../../model/syncJson';
import { isRejection, type SyncApi } from '../../services/api/SyncApi';
import type { EntryTable } from './EntryTable';
import type { LocalReplica } from './LocalReplica';

/**
 * Sends back each version that the device received from the server and that the server no longer
 * has. Returns the server's epoch. After `signal` aborts, it sends and writes nothing.
 */
export async function sendLostVersions(
  api: SyncApi,
  replica: LocalReplica,
  signal: AbortSignal,
): Promise<string> {
  const { epoch, playlists, records } = await api.getVersions();
  throwIfAborted(signal);

  async function sendSnapshots<Value>(
    table: EntryTable<Value>,
    serverVersions: Record<string, Version>,
    sendSnapshot: (id: string, snapshot: Snapshot<Value>) => Promise<void>,
  ): Promise<void> {
    for (const [id, snapshot] of listLostSnapshots(table, serverVersions)) {
      try {
        await sendSnapshot(id, snapshot).finally(() => throwIfAborted(signal));
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
        convertToPendingEdit(table, id);
      }
    }
  }

  await sendSnapshots(replica.playlists, playlists, (id, { vector }) =>
    api.recoverPlaylist({
      epoch,
      id,
      playlist: getLostPlaylist(replica.playlists.readEntry(id)),
      vector,
    }),
  );
  await sendSnapshots(replica.records, records, (id, snapshot) =>
    api.recoverRecord({ epoch, ...parseRecordKey(id), ...snapshot }),
  );
  return epoch;
}

/** Deletions come first, because they free some of the account's quota. */
function listLostSnapshots<Value>(
  table: EntryTable<Value>,
  serverVersions: Record<string, Version>,
): [id: string, Snapshot<Value>][] {
  return [...table.cache.getState()]
    .map(([id, { snapshot }]): [string, Snapshot<Value>] => [id, snapshot])
    .filter(([id, snapshot]) => {
      const serverVersion = serverVersions[id] ?? EMPTY_ENTRY.snapshot;
      return (
        !includesEdits(serverVersion, snapshot) ||
        !includesRevocations(serverVersion, snapshot)
      );
    })
    .sort(
      ([, first], [, second]) =>
        Number(first.value !== null) - Number(second.value !== null),
    );
}

/** A pending edit of the snapshot replaces its content, so that a conflict does not also copy the superseded one. */
function getLostPlaylist({
  snapshot,
  sent,
  queued,
}: SyncEntry<PlaylistJson>): PlaylistJson | null {
  const edit = sent ?? queued;
  return edit?.value && edit.baseRevision === snapshot.revision
    ? { ...edit.value, revision: snapshot.revision }
    : snapshot.value;
}

/** As a pending edit, a rejected version stays on the device and shows the server's reason. */
function convertToPendingEdit<Value>(
  table: EntryTable<Value>,
  id: string,
): void {
  table.updateEntry(id, entry =>
    queueEdit<Value>(EMPTY_ENTRY, {
      mutationId: createUuid(),
      updatedAt: new Date().toISOString(),
      value: getLocalValue(entry),
    }),
  );
}
