import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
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
import type { EntryTable } from './EntryTable';

interface CollectionItem extends RecordFields {
  id: string;
  createdAt: string;
}

/** An action returns false when the storage is full. */
export interface CollectionState<Item> {
  /** Newest first. */
  items: Item[];
  /** Adds `item`, or replaces the one with its id. A deleted id is final, so Undo needs a new one. */
  saveItem(item: Item): boolean;
  deleteItem(id: string): boolean;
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
    const entryId = formatRecordKey({ kind, id: item.id });
    const entry = table.readEntry(entryId);
    const stored = decodeEntry(entry);
    const fields = recordFieldsSchema.parse(
      preserveUnknownValues({
        stored,
        parsed: parseEntry(entry),
        edited: schema.parse(item),
      }),
    );
    return table.queueValue(
      entryId,
      stored ? encodeEdit(stored, fields) : fields,
      clock.getTimestamp(),
    );
  }

  const store = createStore<CollectionState<Item>>(() => ({
    items: listItems(),
    saveItem,
    deleteItem: id =>
      table.queueValue(
        formatRecordKey({ kind, id }),
        null,
        clock.getTimestamp(),
      ),
  }));

  table.cache.subscribe(() => {
    const items = listItems();
    if (!shallow(items, store.getState().items)) {
      store.setState({ items });
    }
  });
  return store;
}
