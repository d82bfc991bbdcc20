import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createUuid } from '../../domain/createUuid';
import {
  createEntrySchema,
  EMPTY_ENTRY,
  isEmpty,
  isPending,
  queueEdit,
  type SyncEntry,
} from '../../domain/sync/SyncEntry';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { ListenerSet } from '../../services/ListenerSet';
import { StoredValue } from '../StoredValue';
import { StorageFullError } from './StorageFullError';

export type Entries<Value> = ReadonlyMap<string, SyncEntry<Value>>;
export type EntryUpdate<Value> = (entry: SyncEntry<Value>) => SyncEntry<Value>;
/** Returns the id that the item has afterwards, or null when it was not restored. */
export type UndoDeletion = () => string | null;

/** The sync entries of one account, each under its own storage key. */
export class EntryTable<Value> {
  readonly cache = createStore<Entries<Value>>(() => new Map());
  /** Emits after each edit by the user. */
  readonly editListeners = new ListenerSet<{ isStored: boolean }>();
  private readonly entrySchema: z.ZodType<SyncEntry<Value>>;
  private keyPrefix = '';

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly name: string,
    valueSchema: z.ZodType<Value>,
  ) {
    this.entrySchema = createEntrySchema(valueSchema);
    keyValueStore.subscribeToExternalChanges?.(key => {
      if (key.startsWith(this.keyPrefix)) {
        const id = key.slice(this.keyPrefix.length);
        this.updateCache(new Map([[id, this.readStoredEntry(id)]]));
      }
    });
  }

  /** Loads the entries under `ownerKeyPrefix`. Returns false if any of them is invalid. */
  loadEntries(ownerKeyPrefix: string): boolean {
    this.keyPrefix = `${ownerKeyPrefix}${this.name}/`;
    const ids = this.listStoredIds();
    const entries = ids
      .map(id => [id, this.readStoredEntry(id)] as const)
      .filter(([, entry]) => !isEmpty(entry));
    this.cache.setState(new Map(entries), true);
    return entries.length === ids.length;
  }

  /** In a browser, `cache` can lack a write that another tab has just made. */
  readEntry(id: string): SyncEntry<Value> {
    return this.keyValueStore.subscribeToExternalChanges
      ? this.readStoredEntry(id)
      : (this.cache.getState().get(id) ?? EMPTY_ENTRY);
  }

  /** Queues an edit by the user; a null `value` is a deletion. Returns false when the storage is full. */
  queueValue(id: string, value: Value | null, updatedAt: string): boolean {
    return this.applyUserEdit(id, entry =>
      queueEdit(entry, { mutationId: createUuid(), updatedAt, value }),
    );
  }

  /** Returns false when the storage is full. */
  applyUserEdit(id: string, update: EntryUpdate<Value>): boolean {
    let isStored = true;
    try {
      this.updateEntry(id, update);
    } catch (error) {
      if (!(error instanceof StorageFullError)) {
        throw error;
      }
      isStored = false;
    }
    this.editListeners.emit({ isStored });
    return isStored;
  }

  /** Throws StorageFullError. */
  updateEntry(id: string, update: EntryUpdate<Value>): void {
    this.updateEntries([[id, update]]);
  }

  /** Notifies the subscribers of `cache` once. Throws StorageFullError. */
  updateEntries(updates: [id: string, update: EntryUpdate<Value>][]): void {
    const changedEntries = new Map<string, SyncEntry<Value>>();
    try {
      for (const [id, update] of updates) {
        const entry = this.readEntry(id);
        const updatedEntry = update(entry);
        if (updatedEntry !== entry) {
          this.writeEntry(id, updatedEntry);
          changedEntries.set(id, updatedEntry);
        }
      }
    } finally {
      this.updateCache(changedEntries);
    }
  }

  /** Keeps the pending entries, and the invalid ones, which may be pending. */
  removeSyncedEntries(): void {
    for (const id of this.listStoredIds()) {
      const storedEntry = this.getStoredEntry(id);
      const entry = storedEntry.readValue();
      if (entry && !isPending(entry)) {
        storedEntry.removeValue();
      }
    }
  }

  private readStoredEntry(id: string): SyncEntry<Value> {
    return this.getStoredEntry(id).readValue() ?? EMPTY_ENTRY;
  }

  private listStoredIds(): string[] {
    return this.keyValueStore
      .getAllKeys()
      .filter(key => key.startsWith(this.keyPrefix))
      .map(key => key.slice(this.keyPrefix.length));
  }

  private getStoredEntry(id: string): StoredValue<SyncEntry<Value>> {
    return new StoredValue(
      this.keyValueStore,
      this.keyPrefix + id,
      this.entrySchema,
    );
  }

  private writeEntry(id: string, entry: SyncEntry<Value>): void {
    if (isEmpty(entry)) {
      this.getStoredEntry(id).removeValue();
      return;
    }
    try {
      this.getStoredEntry(id).writeValue(entry);
    } catch {
      throw new StorageFullError();
    }
  }

  private updateCache(changedEntries: Entries<Value>): void {
    if (changedEntries.size === 0) {
      return;
    }
    const entries = new Map(this.cache.getState());
    for (const [id, entry] of changedEntries) {
      if (isEmpty(entry)) {
        entries.delete(id);
      } else {
        entries.set(id, entry);
      }
    }
    this.cache.setState(entries, true);
  }
}
