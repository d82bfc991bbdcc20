import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isSameJson } from '../../domain/sync/isSameJson';
import { preserveUnknownValues } from '../../domain/sync/preserveUnknownValues';
import { formatRecordKey } from '../../domain/sync/recordKey';
import {
  EMPTY_ENTRY,
  getLocalValue,
  type SyncEntry,
} from '../../domain/sync/SyncEntry';
import { parseKnownValues } from '../../model/knownValues';
import {
  SETTINGS_RECORD_ID,
  type RecordFields,
  type SettingsKind,
} from '../../model/sync';
import type { Clock } from './Clock';
import type { EntryTable } from './EntryTable';

export interface SettingsState<Settings> {
  value: Settings;
  /** Stores the fields that differ from `value`. Throws for an invalid field; returns false when the storage is full. */
  updateFields(changes: Partial<Settings>): boolean;
}

export type SettingsStore<Settings> = StoreApi<SettingsState<Settings>>;

interface SettingsStoreOptions<Settings> {
  table: EntryTable<RecordFields>;
  clock: Clock;
  kind: SettingsKind;
  schema: z.ZodType<Settings>;
  /** Fields that depend on each other. A change to one of them stores them all. */
  linkedFieldNames?: (keyof Settings & string)[];
  /** Supplies the fields that the user has never set. */
  getDefaults(): Settings;
}

/** A record of which each user has one. It syncs field by field. */
export function createSettingsStore<Settings extends RecordFields>({
  table,
  clock,
  kind,
  schema,
  linkedFieldNames = [],
  getDefaults,
}: SettingsStoreOptions<Settings>): SettingsStore<Settings> {
  const entryId = formatRecordKey({ kind, id: SETTINGS_RECORD_ID });
  let defaults = getDefaults();

  function parseEntry(entry: SyncEntry<RecordFields> = EMPTY_ENTRY): Settings {
    const fields = { ...defaults, ...getLocalValue(entry) };
    return parseKnownValues(schema, fields, defaults).data ?? defaults;
  }

  const store = createStore<SettingsState<Settings>>((_set, get) => ({
    value: parseEntry(table.cache.getState().get(entryId)),
    updateFields(changes) {
      const { value } = get();
      const nextValue = schema.parse({ ...value, ...changes });
      const names = Object.keys(changes).filter(
        name => !isSameJson(nextValue[name], value[name]),
      );
      if (names.length === 0) {
        return true;
      }
      if (linkedFieldNames.some(name => names.includes(name))) {
        names.push(...linkedFieldNames);
      }
      const storedFields = getLocalValue(table.readEntry(entryId));
      const fields = Object.fromEntries(
        names.map(name => [
          name,
          preserveUnknownValues({
            stored: storedFields?.[name],
            parsed: value[name],
            edited: nextValue[name],
          }),
        ]),
      );
      return table.queueValue(entryId, fields, clock.getTimestamp());
    },
  }));

  table.cache.subscribe((entries, previousEntries) => {
    if (
      entries.get(entryId) === previousEntries.get(entryId) &&
      isSameJson(defaults, getDefaults())
    ) {
      return;
    }
    defaults = getDefaults();
    const value = parseEntry(entries.get(entryId));
    if (!isSameJson(value, store.getState().value)) {
      store.setState({ value });
    }
  });
  return store;
}
