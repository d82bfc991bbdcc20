import { z } from 'zod';
import type { PublicPlaylist } from '../../model/playlist';
import { streamingServiceSchema } from '../../model/streamingService';

/** A draft or a saved playlist has an `id`, and a shared one has none. */
export type ExportPlaylist = PublicPlaylist & { id?: string };

/** Links a job on the server to the playlist that it exports. */
export const exportRecordSchema = z.object({
  jobId: z.uuid(),
  service: streamingServiceSchema,
  playlistId: z.string().nullable().default(null),
  /** `playlistKey` and `title` identify the exported version. A null `title` matches any. */
  playlistKey: z.string(),
  title: z.string().nullable().default(null),
  /** True when the user chose every song over the subset that follows the segments. */
  includesAllSongs: z.boolean().default(false),
  /** False until the server accepts the job, and after the user leaves a job that can be resumed. */
  isShown: z.boolean(),
  /** True until the user has seen or been told how the job ended. */
  isWatched: z.boolean().default(false),
});
export type ExportRecord = z.infer<typeof exportRecordSchema>;

export function getPlaylistKey({ tracks }: PublicPlaylist): string {
  return tracks.map(({ songId }) => songId).join(' ');
}

/** A playlist without an id is identified by its content. */
export function isRecordOfPlaylist(
  record: ExportRecord,
  playlist: ExportPlaylist,
): boolean {
  return record.playlistId === null
    ? isSameVersion(record, playlist)
    : record.playlistId === playlist.id;
}

export function isSameVersion(
  { playlistKey, title }: ExportRecord,
  playlist: PublicPlaylist,
): boolean {
  return (
    playlistKey === getPlaylistKey(playlist) &&
    (title === null || title === playlist.title)
  );
}
