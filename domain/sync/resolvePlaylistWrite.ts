/** The server's conflict rules for playlists. */
import { playlistSchema, type Playlist } from '../../model/playlist';
import { capTimestamp } from './capTimestamp';
import { isSameJson } from './isSameJson';

export interface PlaylistWriteInput {
  /** The stored version. Null when the playlist is new or deleted. */
  current: Playlist | null;
  isDeleted: boolean;
  sent: Playlist;
  baseRevision: number;
  serverTime: Date;
  /** The id of the conflict copy, if there is one. */
  copyId: string;
}

export interface PlaylistWrite {
  /** The version to store under the playlist's id, or null to keep what is stored. */
  playlist: Playlist | null;
  conflictCopy: Playlist | null;
}

export function resolvePlaylistWrite({
  current,
  isDeleted,
  sent,
  baseRevision,
  serverTime,
  copyId,
}: PlaylistWriteInput): PlaylistWrite {
  const playlist: Playlist = {
    ...sent,
    updatedAt: capTimestamp(sent.updatedAt, serverTime),
    conflictOfId:
      sent.conflictOfId === null ? null : (current?.conflictOfId ?? null),
    shareId: current?.shareId ?? null,
    revision: (current?.revision ?? 0) + 1,
  };
  if (isDeleted) {
    return {
      playlist: null,
      conflictCopy: createConflictCopy(playlist, copyId),
    };
  }
  if (
    !current ||
    current.revision === baseRevision ||
    hasSameContent(current, playlist)
  ) {
    return { playlist, conflictCopy: null };
  }
  return Date.parse(playlist.updatedAt) >= Date.parse(current.updatedAt)
    ? { playlist, conflictCopy: createConflictCopy(current, copyId) }
    : { playlist: null, conflictCopy: createConflictCopy(playlist, copyId) };
}

export function createConflictCopy(
  playlist: Playlist,
  copyId: string,
): Playlist {
  return {
    ...playlist,
    id: copyId,
    conflictOfId: playlist.id,
    shareId: null,
    revision: 1,
  };
}

export function hasSameContent(first: Playlist, second: Playlist): boolean {
  const { updatedAt, conflictOfId, shareId, revision } = first;
  return isSameJson(
    playlistSchema.parse(first),
    playlistSchema.parse({
      ...second,
      updatedAt,
      conflictOfId,
      shareId,
      revision,
    }),
  );
}
