import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createUuid } from '../../domain/createUuid';
import { preserveUnknownValues } from '../../domain/sync/preserveUnknownValues';
import { formatRecordKey } from '../../domain/sync/recordKey';
import { getLocalValue, type SyncEntry } from '../../domain/sync/SyncEntry';
import { parseKnownValues } from '../../model/knownValues';
import {
  recordFieldsSchema,
  type RecordFields,
  type RecordKind,
  type SettingsKind,
} from '../../model/sync';
import type { Clock } from './Clock';
import type { EntryTable, UndoDeletion } from './EntryTable';

interface CollectionItem extends RecordFields {
  id: string;
  createdAt: string;
}

/** An action returns false or null when the storage is full. */
export interface CollectionState<Item> {
  /** Newest first. */
  items: Item[];
  /** Adds `item`, or replaces the one with its id. */
  saveItem(item: Item): boolean;
  /** A deleted id is final, so the item returns under a new one. */
  deleteItem(id: string): UndoDeletion | null;
}

export type CollectionStore<Item> = StoreApi<CollectionState<Item>>;

interface CollectionStoreOptions<Item> {
  table: EntryTable<RecordFields>;
  clock: Clock;
  kind: Exclude<RecordKind, SettingsKind>;
  schema: z.ZodType<Item>;
  /** Converts a record's fields to the input of `schema`. */
  decodeFields?(fields: RecordFields): RecordFields;
  /** Returns the fields to send for an edit of an existing item. By default, all of them. */
  encodeEdit?(previous: RecordFields, edited: RecordFields): RecordFields;
}

/** The records of one kind of which a user has many. */
export function createCollectionStore<Item extends CollectionItem>({
  table,
  clock,
  kind,
  schema,
  decodeFields = fields => fields,
  encodeEdit = (_previous, edited) => edited,
}: CollectionStoreOptions<Item>): CollectionStore<Item> {
  const itemByEntry = new WeakMap<SyncEntry<RecordFields>, Item | undefined>();

  function decodeEntry(entry: SyncEntry<RecordFields>): RecordFields | null {
    const fields = getLocalValue(entry);
    return fields && decodeFields(fields);
  }

  function parseEntry(entry: SyncEntry<RecordFields>): Item | undefined {
    if (!itemByEntry.has(entry)) {
      itemByEntry.set(entry, parseKnownValues(schema, decodeEntry(entry)).data);
    }
    return itemByEntry.get(entry);
  }

  function listItems(): Item[] {
    return [...table.cache.getState()]
      .filter(([entryId]) =>
        entryId.startsWith(formatRecordKey({ kind, id: '' })),
      )
      .flatMap(([, entry]) => parseEntry(entry) ?? [])
      .sort(
        (first, second) =>
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      );
  }

  function saveItem(item: Item): boolean {
    const entry = readEntry(item.id);
    const stored = decodeEntry(entry);
    const fields = recordFieldsSchema.parse(
      preserveUnknownValues({
        stored,
        parsed: parseEntry(entry),
        edited: schema.parse(item),
      }),
    );
    return queueFields(item.id, stored ? encodeEdit(stored, fields) : fields);
  }

  function deleteItem(id: string): UndoDeletion | null {
    const fields = getLocalValue(readEntry(id));
    if (!fields || !queueFields(id, null)) {
      return null;
    }
    const newId = createUuid();
    return () => (queueFields(newId, { ...fields, id: newId }) ? newId : null);
  }

  function readEntry(id: string): SyncEntry<RecordFields> {
    return table.readEntry(formatRecordKey({ kind, id }));
  }

  function queueFields(id: string, fields: RecordFields | null): boolean {
    return table.queueValue(
      formatRecordKey({ kind, id }),
      fields,
      clock.getTimestamp(),
    );
  }

  const store = createStore<CollectionState<Item>>(() => ({
    items: listItems(),
    saveItem,
    deleteItem,
  }));

  table.cache.subscribe(() => {
    const items = listItems();
    if (!shallow(items, store.getState().items)) {
      store.setState({ items });
    }
  });
  return store;
}
