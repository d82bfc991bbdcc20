import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatRecordKey } from '../../domain/sync/recordKey';
import { EMPTY_ENTRY, getLocalValue } from '../../domain/sync/SyncEntry';
import { isJsonObject, parseKnownValues } from '../../model/knownValues';
import type { Rating } from '../../model/rating';
import { SETTINGS_RECORD_ID, type RecordFields } from '../../model/sync';
import type { Clock } from './Clock';
import type { EntryTable } from './EntryTable';

type Ratings<Item> = Record<string, Item | null>;

/** Restores the previous rating. */
export type UndoRating = () => void;

interface RatingState<Item> {
  ratings: Ratings<Item>;
  /** A null `rating` removes it. Throws for an invalid one; returns null when the storage is full. */
  setRating(id: string, rating: Item | null): UndoRating | null;
}

export type RatingStore<Item> = StoreApi<RatingState<Item>>;

interface RatingStoreOptions<Item> {
  table: EntryTable<RecordFields>;
  clock: Clock;
  kind: 'songRatings' | 'artistRatings';
  schema: z.ZodType<Ratings<Item>>;
}

/** A record with a field for each rated id. It can have thousands, so only the changed ones are validated. */
export function createRatingStore<Item extends Rating>({
  table,
  clock,
  kind,
  schema,
}: RatingStoreOptions<Item>): RatingStore<Item> {
  const entryId = formatRecordKey({ kind, id: SETTINGS_RECORD_ID });

  function readRatings(previous: Ratings<Item>): Ratings<Item> {
    const entry = table.cache.getState().get(entryId) ?? EMPTY_ENTRY;
    const unchanged: Ratings<Item> = {};
    const changed: RecordFields = {};
    for (const [id, json] of Object.entries(getLocalValue(entry) ?? {})) {
      if (isSameRating(json, previous[id])) {
        unchanged[id] = previous[id];
      } else {
        changed[id] = json;
      }
    }
    return Object.assign(unchanged, parseKnownValues(schema, changed).data);
  }

  function queueRating(id: string, rating: Item | null): boolean {
    const fields = schema.parse({ [id]: rating });
    return table.queueValue(entryId, fields, clock.getTimestamp());
  }

  const store = createStore<RatingState<Item>>((_set, get) => ({
    ratings: readRatings({}),
    setRating(id, rating) {
      const { ratings } = get();
      // An artist's id can be the name of an inherited property, such as "constructor".
      const previousRating = ratings[id]?.verdict ? ratings[id] : null;
      return queueRating(id, rating)
        ? () => queueRating(id, previousRating)
        : null;
    },
  }));

  table.cache.subscribe((entries, previousEntries) => {
    if (entries.get(entryId) !== previousEntries.get(entryId)) {
      store.setState(({ ratings }) => ({ ratings: readRatings(ratings) }));
    }
  });
  return store;
}

function isSameRating(json: unknown, rating?: Rating | null): boolean {
  return (
    isJsonObject(json) &&
    isJsonObject(rating) &&
    json.ratedAt === rating.ratedAt &&
    json.verdict === rating.verdict
  );
}
