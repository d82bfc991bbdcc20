import { parseRecordKey } from '../../domain/sync/recordKey';
import {
  applyAcknowledgement,
  applyRejection,
  applySnapshot,
  getLocalValue,
  isPending,
  markSent,
  type Acknowledgement,
  type Mutation,
} from '../../domain/sync/SyncEntry';
import {
  getErrorMessage,
  hasErrorCode,
  throwIfAborted,
} from '../../model/errors';
import type { RecordFields, VersionVector } from '../../model/sync';
import type { PlaylistJson } from '../../model/syncJson';
import { isRejection, type SyncApi } from '../../services/api/SyncApi';
import type { EntryTable } from './EntryTable';
import { getPlaylistSnapshot, type LocalReplica } from './LocalReplica';
import { sendLostVersions } from './sendLostVersions';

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
  private epoch?: string;

  constructor(private readonly options: SyncRunOptions) {}

  /** Rejects when the run must be repeated. A rejected edit is marked on its entry instead. */
  async exchangeChanges(): Promise<void> {
    try {
      await this.pushAndPull(
        this.options.replica.readEpoch() ?? (await this.joinEpoch()),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'conflict')) {
        throw error;
      }
      await this.pushAndPull(await this.joinEpoch());
    }
  }

  /** The database may have been restored since the device's last sync. Returns its current epoch. */
  private async joinEpoch(): Promise<string> {
    const { api, replica, signal } = this.options;
    throwIfAborted(signal);
    const epoch = await sendLostVersions(api, replica, signal);
    replica.startEpoch(epoch);
    return epoch;
  }

  private async pushAndPull(epoch: string): Promise<void> {
    this.epoch = epoch;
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
    throwIfAborted(this.options.signal);
    table.updateEntry(id, markSent);
    const mutation = table.readEntry(id).sent;
    if (!mutation) {
      return false;
    }
    try {
      const acknowledgement = await sendMutation(id, mutation);
      if (this.isAwaitingResponse(table, id, mutation)) {
        table.updateEntry(id, entry =>
          applyAcknowledgement(entry, acknowledgement),
        );
      }
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      if (this.isAwaitingResponse(table, id, mutation)) {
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
      const { vector } = replica.playlists.readEntry(id).snapshot;
      await api
        .deletePlaylist(id, baseRevision, this.epoch)
        .catch(ignoreNotFound);
      return {
        snapshot: getPlaylistSnapshot(null, vector),
        acceptedRevision: null,
      };
    }
    const { playlist, conflictCopy, acceptedRevision, playlistVectors } =
      await api.putPlaylist({
        epoch: this.epoch,
        mutationId,
        baseRevision,
        playlist: value,
      });
    if (
      conflictCopy &&
      this.isAwaitingResponse(replica.playlists, id, mutation)
    ) {
      const isSuperseded =
        acceptedRevision === null &&
        replica.playlists.readEntry(id).queued !== null;
      this.storeConflictCopy(
        conflictCopy,
        playlistVectors[conflictCopy.id],
        isSuperseded,
      );
    }
    return {
      snapshot: getPlaylistSnapshot(playlist, playlistVectors[id]),
      acceptedRevision,
    };
  };

  /** A copy is superseded when it holds this device's version and the user has edited that version since. */
  private storeConflictCopy(
    copy: PlaylistJson,
    vector: VersionVector,
    isSuperseded: boolean,
  ): void {
    const { playlists } = this.options.replica;
    playlists.updateEntry(copy.id, entry =>
      applySnapshot(entry, getPlaylistSnapshot(copy, vector)),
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
      epoch: this.epoch,
    });
    const { revision, vector, value } = record;
    return { snapshot: { revision, vector, value }, acceptedRevision };
  };

  private async pullChanges(): Promise<void> {
    const { api, replica, signal } = this.options;
    let hasMore = true;
    while (hasMore) {
      throwIfAborted(signal);
      const cursor = replica.readCursor();
      const changes = await api.getChanges(cursor, this.epoch);
      throwIfAborted(signal);
      // If another tab has moved the cursor, this page may be older than the stored entries.
      if (replica.readCursor() === cursor) {
        replica.applyChanges(changes);
        hasMore = changes.hasMore;
      }
    }
  }

  /** Returns false when another tab has already stored the server's response to `mutation`. */
  private isAwaitingResponse<Value>(
    table: EntryTable<Value>,
    id: string,
    mutation: Mutation<Value>,
  ): boolean {
    throwIfAborted(this.options.signal);
    return table.readEntry(id).sent?.mutationId === mutation.mutationId;
  }
}

/** Deletions come first, because they free some of the account's quota. */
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
