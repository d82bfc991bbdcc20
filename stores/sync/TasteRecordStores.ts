import { libraryImportSchema, type LibraryImport } from '../../model/library';
import {
  artistRatingsSchema,
  playlistHistorySchema,
  songRatingsSchema,
  type ArtistRatings,
  type PlaylistHistory,
  type SongRatings,
} from '../../model/rating';
import type { RecordFields } from '../../model/sync';
import type { Clock } from './Clock';
import { createCollectionStore, type CollectionStore } from './collectionStore';
import type { EntryTable } from './EntryTable';
import { createRatingStore, type RatingStore } from './ratingStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** The records that make up a user's taste. */
export interface TasteRecordStores {
  songRatings: RatingStore<NonNullable<SongRatings[string]>>;
  artistRatings: RatingStore<NonNullable<ArtistRatings[string]>>;
  playlistHistory: SettingsStore<PlaylistHistory>;
  libraryImports: CollectionStore<LibraryImport>;
}

export function createTasteRecordStores(
  table: EntryTable<RecordFields>,
  clock: Clock,
): TasteRecordStores {
  return {
    songRatings: createRatingStore({
      table,
      clock,
      kind: 'songRatings',
      schema: songRatingsSchema,
    }),
    artistRatings: createRatingStore({
      table,
      clock,
      kind: 'artistRatings',
      schema: artistRatingsSchema,
    }),
    playlistHistory: createSettingsStore({
      table,
      clock,
      kind: 'playlistHistory',
      schema: playlistHistorySchema,
      getDefaults: () => ({ recentPlaylists: [] }),
    }),
    libraryImports: createCollectionStore({
      table,
      clock,
      kind: 'libraryImport',
      schema: libraryImportSchema,
    }),
  };
}
