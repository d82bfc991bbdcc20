/**
 * The sync protocol as a device stores and sends it. Only the fields that sync itself reads are
 * validated, so the fields, values and record kinds of a newer release stay intact.
 */
import { z } from 'zod';
import { playlistSchema } from './playlist';
import {
  putPlaylistRequestSchema,
  putPlaylistResponseSchema,
  putRecordResponseSchema,
  syncedRecordSchema,
  syncResponseSchema,
  type PlaylistRecovery,
  type PutRecordRequest,
  type RecordRecovery,
} from './sync';

export const playlistJsonSchema = z.looseObject({
  id: playlistSchema.shape.id,
  updatedAt: playlistSchema.shape.updatedAt,
  shareId: playlistSchema.shape.shareId,
  revision: playlistSchema.shape.revision,
});
export type PlaylistJson = z.infer<typeof playlistJsonSchema>;

const recordKeyJsonSchema = z.object({ kind: z.string(), id: z.string() });
export type RecordKeyJson = z.infer<typeof recordKeyJsonSchema>;

const recordJsonSchema = syncedRecordSchema.extend(recordKeyJsonSchema.shape);

export const putPlaylistJsonSchema = putPlaylistRequestSchema.extend({
  playlist: playlistJsonSchema,
});
export type PutPlaylistJson = z.infer<typeof putPlaylistJsonSchema>;

export type PutRecordJson = Omit<PutRecordRequest, 'kind'> & RecordKeyJson;
export type RecordRecoveryJson = Omit<RecordRecovery, 'kind'> & RecordKeyJson;
export type PlaylistRecoveryJson = Omit<PlaylistRecovery, 'playlist'> & {
  playlist: PlaylistJson | null;
};

export const receivedPlaylistsSchema = putPlaylistResponseSchema.extend({
  playlist: playlistJsonSchema.nullable(),
  conflictCopy: playlistJsonSchema.nullable(),
});
export type ReceivedPlaylists = z.infer<typeof receivedPlaylistsSchema>;

export const receivedRecordSchema = putRecordResponseSchema.extend({
  record: recordJsonSchema,
});
export type ReceivedRecord = z.infer<typeof receivedRecordSchema>;

export const receivedChangesSchema = syncResponseSchema.extend({
  playlists: z.array(playlistJsonSchema),
  records: z.array(recordJsonSchema),
});
export type ReceivedChanges = z.infer<typeof receivedChangesSchema>;
