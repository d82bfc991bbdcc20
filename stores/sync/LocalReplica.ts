import { z } from 'zod';
import {
  applySnapshot,
  DELETED_SNAPSHOT,
  EMPTY_ENTRY,
  queueUnsetFields,
  type Snapshot,
} from '../../domain/sync/SyncEntry';
import {
  playlistJsonSchema,
  recordFieldsSchema,
  type PlaylistJson,
  type RecordFields,
  type ReceivedChanges,
} from '../../model/sync';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { getAccountKeyPrefix, StoredValue } from '../StoredValue';
import { EntryTable, type EntryUpdate } from './EntryTable';
import { formatRecordKey } from './recordKey';
import { StorageFullError } from './StorageFullError';

const GUEST_KEY_PREFIX = 'guest/';

/** The device's copy of the current account's data, or of the guest's data while signed out. */
export class LocalReplica {
  readonly playlists: EntryTable<PlaylistJson>;
  readonly records: EntryTable<RecordFields>;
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

  /** Removes the current account's synced data. Its pending edits stay for its next sign-in. */
  switchAccount(userId: string | null): void {
    // The cursor goes first: without it, the next sync restores whatever an interruption leaves out.
    this.getStoredCursor().removeValue();
    this.playlists.removeSyncedEntries();
    this.records.removeSyncedEntries();
    this.loadAccount(userId);
  }

  readCursor(): string | null {
    return this.getStoredCursor().readValue();
  }

  /** Stores a page of the server's changes, and then its cursor. Throws StorageFullError. */
  applyChanges({
    playlists,
    deletedPlaylistIds,
    records,
    cursor,
  }: ReceivedChanges): void {
    this.playlists.updateEntries([
      ...deletedPlaylistIds.map(id =>
        createUpdate<PlaylistJson>(id, DELETED_SNAPSHOT),
      ),
      ...playlists.map(playlist =>
        createUpdate(playlist.id, getPlaylistSnapshot(playlist)),
      ),
    ]);
    this.records.updateEntries(
      records.map(({ revision, value, ...key }) =>
        createUpdate(formatRecordKey(key), { revision, value }),
      ),
    );
    try {
      this.getStoredCursor().writeValue(cursor);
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
      this.getStoredCursor().removeValue();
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

  private getStoredCursor(): StoredValue<string> {
    return new StoredValue(
      this.keyValueStore,
      `${this.keyPrefix}cursor`,
      z.string(),
    );
  }
}

export function getPlaylistSnapshot(
  playlist: PlaylistJson | null,
): Snapshot<PlaylistJson> {
  return playlist
    ? { revision: playlist.revision, value: playlist }
    : DELETED_SNAPSHOT;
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
