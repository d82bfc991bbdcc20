/** The sync protocol, which docs/sync.md describes. */
import { z } from 'zod';
import { MAX_TRACK_COUNT, playlistSchema } from './playlist';
import { trackSchema } from './track';

export const MAX_PLAYLIST_BODY_BYTES = 2_000_000;
export const MAX_RECORD_BODY_BYTES = 8_000_000;
/** Bounds the records that have a field for each rated song or artist. */
export const MAX_RECORD_FIELD_COUNT = 10_000;
/** The limit on a user's rides, and separately on their workouts and swing measures. */
export const MAX_RECORD_COUNT = 1000;
export const SYNC_PAGE_SIZE = 50;
export const MAX_PAGE_BYTES = 1_000_000;

const revisionSchema = z.int32().nonnegative();

/** A deletion is final, so a deleted playlist's revision is above every other. */
export const DELETED_REVISION = Number.MAX_SAFE_INTEGER;
/** Leaves room in an int32 for later edits. */
const MAX_RECOVERED_REVISION = 1_000_000_000;
const MAX_VECTOR_KEY_COUNT = 10_000;

/** Identifies a period in which the database was neither restarted nor restored. */
const epochSchema = z.string().regex(/^[a-z\d]{1,32}$/);

export const versionVectorSchema = z
  .record(epochSchema, z.int().positive())
  .refine(vector => Object.keys(vector).length <= MAX_VECTOR_KEY_COUNT);
export type VersionVector = z.infer<typeof versionVectorSchema>;

const versionSchema = z.object({
  revision: z.int(),
  vector: versionVectorSchema,
});
export type Version = z.infer<typeof versionSchema>;

/** By id, the vector of each playlist and deleted playlist in a response. */
const playlistVectorsSchema = z.record(z.string(), versionVectorSchema);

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
  epoch: epochSchema.optional(),
  playlist: sentPlaylistSchema,
});
export type PutPlaylistRequest = z.infer<typeof putPlaylistRequestSchema>;

export const putPlaylistResponseSchema = z.object({
  /** The current version, or null when the playlist is deleted. */
  playlist: playlistSchema.nullable(),
  conflictCopy: playlistSchema.nullable(),
  /** The revision that the sent version received, or null when it became `conflictCopy`. */
  acceptedRevision: revisionSchema.nullable(),
  playlistVectors: playlistVectorsSchema,
});
export type PutPlaylistResponse = z.infer<typeof putPlaylistResponseSchema>;

export const playlistParamsSchema = z.object({ id: z.uuid() });

export const deletePlaylistQuerySchema = z.object({
  baseRevision: z.coerce.number().pipe(revisionSchema),
  epoch: epochSchema.optional(),
});
export type DeletePlaylistRequest = z.infer<typeof playlistParamsSchema> &
  z.infer<typeof deletePlaylistQuerySchema>;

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
  'workout',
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
  epoch: epochSchema.optional(),
  updatedAt: z.iso.datetime({ offset: true }),
  /** The changed fields, every field of a new item, or null to delete an item. */
  value: recordFieldsSchema.nullable(),
});
export type PutRecordRequest = z.infer<typeof putRecordRequestSchema>;

export const syncedRecordSchema = recordKeySchema.extend({
  revision: revisionSchema,
  vector: versionVectorSchema,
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
  epoch: epochSchema.optional(),
});

export const syncResponseSchema = z.object({
  playlists: z.array(playlistSchema),
  deletedPlaylistIds: z.array(z.uuid()),
  playlistVectors: playlistVectorsSchema,
  records: z.array(syncedRecordSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const versionsResponseSchema = z.object({
  epoch: epochSchema,
  /** By id. */
  playlists: z.record(z.string(), versionSchema),
  /** By `KIND/ID`. */
  records: z.record(z.string(), versionSchema),
});
export type VersionsResponse = z.infer<typeof versionsResponseSchema>;

const recoveredRevisionSchema = z.int().min(1).max(MAX_RECOVERED_REVISION);

export const playlistRecoverySchema = z.object({
  epoch: epochSchema,
  id: z.uuid(),
  vector: versionVectorSchema,
  /** Null for a deleted playlist. */
  playlist: sentPlaylistSchema
    .extend({ revision: recoveredRevisionSchema })
    .nullable(),
});
export type PlaylistRecovery = z.infer<typeof playlistRecoverySchema>;

export const recordRecoverySchema = syncedRecordSchema.extend({
  epoch: epochSchema,
  revision: recoveredRevisionSchema,
});
export type RecordRecovery = z.infer<typeof recordRecoverySchema>;
