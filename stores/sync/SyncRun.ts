import {
  applyAcknowledgement,
  applyRejection,
  applySnapshot,
  DELETED_SNAPSHOT,
  getLocalValue,
  isPending,
  markSent,
  type Acknowledgement,
  type Mutation,
} from '../../domain/sync/SyncEntry';
import { ApiError, getErrorMessage, hasErrorCode } from '../../model/errors';
import type { PlaylistJson, RecordFields } from '../../model/sync';
import type { SyncApi } from '../../services/api/SyncApi';
import type { EntryTable } from './EntryTable';
import { getPlaylistSnapshot, type LocalReplica } from './LocalReplica';
import { parseRecordKey } from './recordKey';

interface SyncRunOptions {
  api: SyncApi;
  replica: LocalReplica;
  /** The playlists whose deletion can still be undone. They are not sent. */
  undoablePlaylistIds: ReadonlySet<string>;
  /** Aborts when the session changes. After that, the run sends and writes nothing. */
  signal: AbortSignal;
}

type SendMutation<Value> = (
  id: string,
  mutation: Mutation<Value>,
) => Promise<Acknowledgement<Value>>;

/** One pass that pushes every pending edit and then pulls the server's changes. */
export class SyncRun {
  private readonly entryErrors: unknown[] = [];

  constructor(private readonly options: SyncRunOptions) {}

  /** Rejects when the run must be repeated. A refused edit is marked on its entry instead. */
  async exchangeChanges(): Promise<void> {
    const { replica, undoablePlaylistIds } = this.options;
    for (const id of listPendingIds(replica.playlists)) {
      await this.pushEntry(
        replica.playlists,
        id,
        this.sendPlaylist,
        undoablePlaylistIds,
      );
    }
    for (const id of listPendingIds(replica.records)) {
      await this.pushEntry(replica.records, id, this.sendRecord);
    }
    await this.pullChanges();
    if (this.entryErrors.length > 0) {
      throw this.entryErrors[0];
    }
  }

  private async pushEntry<Value>(
    table: EntryTable<Value>,
    id: string,
    sendMutation: SendMutation<Value>,
    skippedIds?: ReadonlySet<string>,
  ): Promise<void> {
    try {
      let hasNextMutation = true;
      while (hasNextMutation && !skippedIds?.has(id)) {
        hasNextMutation = await this.pushMutation(table, id, sendMutation);
      }
    } catch (error) {
      // An internal error may be particular to this entry, so the other entries are still sent.
      if (!hasErrorCode(error, 'internal_error')) {
        throw error;
      }
      this.entryErrors.push(error);
    }
  }

  /** Sends the entry's oldest mutation. Resolves to true if another one is ready. */
  private async pushMutation<Value>(
    table: EntryTable<Value>,
    id: string,
    sendMutation: SendMutation<Value>,
  ): Promise<boolean> {
    this.assertActive();
    table.updateEntry(id, markSent);
    const mutation = table.readEntry(id).sent;
    if (!mutation) {
      return false;
    }
    try {
      const acknowledgement = await sendMutation(id, mutation);
      if (this.isUnanswered(table, id, mutation)) {
        table.updateEntry(id, entry =>
          applyAcknowledgement(entry, acknowledgement),
        );
      }
    } catch (error) {
      if (
        !hasErrorCode(
          error,
          'invalid_request',
          'payload_too_large',
          'quota_exceeded',
        )
      ) {
        throw error;
      }
      if (this.isUnanswered(table, id, mutation)) {
        table.updateEntry(id, entry =>
          applyRejection(entry, getErrorMessage(error)),
        );
      }
    }
    const { queued, rejectionMessage } = table.readEntry(id);
    return queued !== null && rejectionMessage === null;
  }

  private readonly sendPlaylist: SendMutation<PlaylistJson> = async (
    id,
    mutation,
  ) => {
    const { api, replica } = this.options;
    const { mutationId, baseRevision, value } = mutation;
    if (value === null) {
      await api.deletePlaylist(id, baseRevision).catch(ignoreNotFound);
      return { snapshot: DELETED_SNAPSHOT, acceptedRevision: null };
    }
    const { playlist, conflictCopy, acceptedRevision } = await api.putPlaylist({
      mutationId,
      baseRevision,
      playlist: value,
    });
    if (conflictCopy && this.isUnanswered(replica.playlists, id, mutation)) {
      const isSuperseded =
        acceptedRevision === null &&
        replica.playlists.readEntry(id).queued !== null;
      this.storeConflictCopy(conflictCopy, isSuperseded);
    }
    return { snapshot: getPlaylistSnapshot(playlist), acceptedRevision };
  };

  /** A copy is superseded when it holds this device's version and the user has edited that version since. */
  private storeConflictCopy(copy: PlaylistJson, isSuperseded: boolean): void {
    const { playlists } = this.options.replica;
    playlists.updateEntry(copy.id, entry =>
      applySnapshot(entry, getPlaylistSnapshot(copy)),
    );
    const copyEntry = playlists.readEntry(copy.id);
    const isUnedited =
      copyEntry.snapshot.revision === 1 && !isPending(copyEntry);
    if (isSuperseded && isUnedited) {
      playlists.queueValue(copy.id, null, copy.updatedAt);
    }
  }

  private readonly sendRecord: SendMutation<RecordFields> = async (
    id,
    mutation,
  ) => {
    const { record, acceptedRevision } = await this.options.api.putRecord({
      ...parseRecordKey(id),
      ...mutation,
    });
    return {
      snapshot: { revision: record.revision, value: record.value },
      acceptedRevision,
    };
  };

  private async pullChanges(): Promise<void> {
    const { api, replica } = this.options;
    let hasMore = true;
    while (hasMore) {
      this.assertActive();
      const cursor = replica.readCursor();
      const changes = await api.getChanges(cursor);
      this.assertActive();
      // If another tab has moved the cursor, this page may be older than the stored entries.
      if (replica.readCursor() === cursor) {
        replica.applyChanges(changes);
        hasMore = changes.hasMore;
      }
    }
  }

  /** Returns false when another tab has already stored the server's answer to `mutation`. */
  private isUnanswered<Value>(
    table: EntryTable<Value>,
    id: string,
    mutation: Mutation<Value>,
  ): boolean {
    this.assertActive();
    return table.readEntry(id).sent?.mutationId === mutation.mutationId;
  }

  private assertActive(): void {
    if (this.options.signal.aborted) {
      throw new ApiError('cancelled', 'Cancelled');
    }
  }
}

/** Deletions come first, because they make room under the account's limits. */
export function listPendingIds<Value>(table: EntryTable<Value>): string[] {
  const deletedIds: string[] = [];
  const editedIds: string[] = [];
  for (const [id, entry] of table.cache.getState()) {
    if (isPending(entry)) {
      (getLocalValue(entry) === null ? deletedIds : editedIds).push(id);
    }
  }
  return [...deletedIds, ...editedIds];
}

/** The server does not know a playlist that was deleted before its first upload. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
