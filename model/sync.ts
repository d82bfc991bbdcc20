/** The sync protocol, which docs/sync.md describes. */
import { z } from 'zod';
import { MAX_TRACK_COUNT, playlistSchema } from './playlist';
import { trackSchema } from './track';

export const MAX_PLAYLIST_BODY_BYTES = 2_000_000;
export const MAX_RECORD_BODY_BYTES = 8_000_000;
/** Bounds the records that have a field for each rated song or artist. */
export const MAX_RECORD_FIELD_COUNT = 10_000;
/** The limit on a user's rides, and separately on their swing measures. */
export const MAX_RECORD_COUNT = 1000;
export const SYNC_PAGE_SIZE = 50;
export const MAX_PAGE_BYTES = 1_000_000;

const revisionSchema = z.int32().nonnegative();

/**
 * A playlist as a device stores and sends it. Only the fields that sync reads are validated, so the
 * values of a newer release stay intact.
 */
export const playlistJsonSchema = playlistSchema
  .pick({
    id: true,
    updatedAt: true,
    conflictOfId: true,
    shareId: true,
    revision: true,
  })
  .loose();
export type PlaylistJson = z.infer<typeof playlistJsonSchema>;

/** A playlist as a client may send it. `matchedBpm` is optional, because the server can derive it. */
const sentPlaylistSchema = playlistSchema.extend({
  tracks: z
    .array(trackSchema.partial({ matchedBpm: true }))
    .max(MAX_TRACK_COUNT, `A playlist holds up to ${MAX_TRACK_COUNT} songs.`),
});
export type SentPlaylist = z.infer<typeof sentPlaylistSchema>;

export const putPlaylistRequestSchema = z.object({
  mutationId: z.uuid(),
  baseRevision: revisionSchema,
  playlist: sentPlaylistSchema,
});
export type PutPlaylistRequest = z.infer<typeof putPlaylistRequestSchema>;

export type PutPlaylistJson = Omit<PutPlaylistRequest, 'playlist'> & {
  playlist: PlaylistJson;
};

export const putPlaylistResponseSchema = z.object({
  /** The current version, or null when the playlist is deleted. */
  playlist: playlistSchema.nullable(),
  conflictCopy: playlistSchema.nullable(),
  /** The revision that the sent version received, or null when it became `conflictCopy`. */
  acceptedRevision: revisionSchema.nullable(),
});
export type PutPlaylistResponse = z.infer<typeof putPlaylistResponseSchema>;

export const playlistParamsSchema = z.object({ id: z.uuid() });

export const deletePlaylistQuerySchema = z.object({
  baseRevision: z.coerce.number().pipe(revisionSchema),
});

export const playlistsQuerySchema = z.object({ cursor: z.uuid().optional() });

export const playlistsResponseSchema = z.object({
  playlists: z.array(playlistSchema),
  /** The `cursor` parameter of the next page, or null on the last page. */
  cursor: z.string().nullable(),
  hasMore: z.boolean(),
});
export type PlaylistsResponse = z.infer<typeof playlistsResponseSchema>;

export const settingsKindSchema = z.enum([
  'profile',
  'runSettings',
  'songRatings',
  'artistRatings',
  'playlistHistory',
]);
export type SettingsKind = z.infer<typeof settingsKindSchema>;

/** A record is any synced value other than a playlist. */
export const recordKindSchema = z.enum([
  ...settingsKindSchema.options,
  'ride',
  'swingMeasure',
  'libraryImport',
]);
export type RecordKind = z.infer<typeof recordKindSchema>;

/** A user has one record of each settings kind, and this is its id. */
export const SETTINGS_RECORD_ID = 'current';

export const recordKeySchema = z.object({
  kind: recordKindSchema,
  id: z.union([z.uuid(), z.literal(SETTINGS_RECORD_ID)]),
});
export type RecordKey = z.infer<typeof recordKeySchema>;

export const recordFieldsSchema = z.record(z.string(), z.unknown());
export type RecordFields = z.infer<typeof recordFieldsSchema>;

export const putRecordRequestSchema = recordKeySchema.extend({
  mutationId: z.uuid(),
  baseRevision: revisionSchema,
  updatedAt: z.iso.datetime({ offset: true }),
  /** The changed fields, every field of a new item, or null to delete an item. */
  value: recordFieldsSchema.nullable(),
});
export type PutRecordRequest = z.infer<typeof putRecordRequestSchema>;

export const syncedRecordSchema = recordKeySchema.extend({
  revision: revisionSchema,
  /** Every field that the user has set, or null when the record is deleted. */
  value: recordFieldsSchema.nullable(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const putRecordResponseSchema = z.object({
  record: syncedRecordSchema,
  acceptedRevision: revisionSchema.nullable(),
});
export type PutRecordResponse = z.infer<typeof putRecordResponseSchema>;

export const syncQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'since: must be the cursor of an earlier response')
    .optional(),
});

export const syncResponseSchema = z.object({
  playlists: z.array(playlistSchema),
  deletedPlaylistIds: z.array(z.uuid()),
  records: z.array(syncedRecordSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

// A device reads the responses with these schemas, which accept unknown values and record kinds.

const recordJsonSchema = syncedRecordSchema.extend({
  kind: z.string(),
  id: z.string(),
});

export const receivedPlaylistsSchema = putPlaylistResponseSchema.extend({
  playlist: playlistJsonSchema.nullable(),
  conflictCopy: playlistJsonSchema.nullable(),
});
export type ReceivedPlaylists = z.infer<typeof receivedPlaylistsSchema>;

export const receivedChangesSchema = syncResponseSchema.extend({
  playlists: z.array(playlistJsonSchema),
  records: z.array(recordJsonSchema),
});
export type ReceivedChanges = z.infer<typeof receivedChangesSchema>;
