import { z } from 'zod';
import { formatRecordKey } from '../../domain/sync/recordKey';
import {
  applySnapshot,
  EMPTY_ENTRY,
  queueUnsetFields,
  type Snapshot,
} from '../../domain/sync/SyncEntry';
import {
  DELETED_REVISION,
  recordFieldsSchema,
  type RecordFields,
  type VersionVector,
} from '../../model/sync';
import {
  playlistJsonSchema,
  type PlaylistJson,
  type ReceivedChanges,
} from '../../model/syncJson';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { getAccountKeyPrefix } from '../scope/accountKeys';
import { StoredValue } from '../StoredValue';
import { EntryTable, type EntryUpdate } from './EntryTable';
import { StorageFullError } from './StorageFullError';

const GUEST_KEY_PREFIX = 'guest/';

type TextName = 'cursor' | 'epoch';

/** The device's copy of the current account's data, or of the guest's data while signed out. */
export class LocalReplica {
  readonly playlists: EntryTable<PlaylistJson>;
  readonly records: EntryTable<RecordFields>;
  /** True after a complete sync. Otherwise a restore may have left this device with the only copy. */
  isConfirmedByServer = false;
  private keyPrefix = GUEST_KEY_PREFIX;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    userId: string | null,
  ) {
    this.playlists = new EntryTable(
      keyValueStore,
      'playlists',
      playlistJsonSchema,
    );
    this.records = createRecordTable(keyValueStore);
    this.loadAccount(userId);
  }

  /** Removes the data that the server is known to have. The rest stays for the account's next sign-in. */
  switchAccount(userId: string | null): void {
    // The cursor is removed first: without it, the next sync restores whatever an interruption leaves out.
    this.getStoredText('cursor').removeValue();
    this.getStoredText('epoch').removeValue();
    if (this.isConfirmedByServer) {
      this.playlists.removeSyncedEntries();
      this.records.removeSyncedEntries();
    }
    this.loadAccount(userId);
  }

  readCursor(): string | null {
    return this.getStoredText('cursor').readValue();
  }

  readEpoch(): string | null {
    return this.getStoredText('epoch').readValue();
  }

  /** A cursor is valid in one epoch only, so the next pull starts over. Throws StorageFullError. */
  startEpoch(epoch: string): void {
    this.getStoredText('cursor').removeValue();
    this.writeText('epoch', epoch);
  }

  /** Stores a page of the server's changes, and then its cursor. Throws StorageFullError. */
  applyChanges({
    playlists,
    deletedPlaylistIds,
    playlistVectors,
    records,
    cursor,
  }: ReceivedChanges): void {
    this.playlists.updateEntries([
      ...deletedPlaylistIds.map(id =>
        createUpdate(id, getPlaylistSnapshot(null, playlistVectors[id])),
      ),
      ...playlists.map(playlist =>
        createUpdate(
          playlist.id,
          getPlaylistSnapshot(playlist, playlistVectors[playlist.id]),
        ),
      ),
    ]);
    this.records.updateEntries(
      records.map(({ revision, vector, value, ...key }) =>
        createUpdate(formatRecordKey(key), { revision, vector, value }),
      ),
    );
    this.writeText('cursor', cursor);
  }

  private writeText(name: TextName, text: string): void {
    try {
      this.getStoredText(name).writeValue(text);
    } catch {
      throw new StorageFullError();
    }
  }

  private loadAccount(userId: string | null): void {
    this.keyPrefix =
      userId === null ? GUEST_KEY_PREFIX : getAccountKeyPrefix(userId);
    const arePlaylistsValid = this.playlists.loadEntries(this.keyPrefix);
    const areRecordsValid = this.records.loadEntries(this.keyPrefix);
    if (!arePlaylistsValid || !areRecordsValid) {
      // A sync from the start replaces an invalid entry with the server's version.
      this.getStoredText('cursor').removeValue();
    }
    if (userId !== null) {
      this.moveGuestRecords();
    }
  }

  /** The guest's values fill only the fields that the account has never set. */
  private moveGuestRecords(): void {
    const guestRecords = createRecordTable(this.keyValueStore);
    guestRecords.loadEntries(GUEST_KEY_PREFIX);
    for (const [id, { queued }] of guestRecords.cache.getState()) {
      if (
        queued &&
        this.records.applyUserEdit(id, entry => queueUnsetFields(entry, queued))
      ) {
        guestRecords.updateEntry(id, () => EMPTY_ENTRY);
      }
    }
  }

  private getStoredText(name: TextName): StoredValue<string> {
    return new StoredValue(
      this.keyValueStore,
      `${this.keyPrefix}${name}`,
      z.string(),
    );
  }
}

export function getPlaylistSnapshot(
  playlist: PlaylistJson | null,
  vector: VersionVector,
): Snapshot<PlaylistJson> {
  return {
    revision: playlist?.revision ?? DELETED_REVISION,
    vector,
    value: playlist,
  };
}

function createRecordTable(
  keyValueStore: KeyValueStore,
): EntryTable<RecordFields> {
  return new EntryTable(keyValueStore, 'records', recordFieldsSchema);
}

function createUpdate<Value>(
  id: string,
  snapshot: Snapshot<Value>,
): [string, EntryUpdate<Value>] {
  return [id, entry => applySnapshot(entry, snapshot)];
}
