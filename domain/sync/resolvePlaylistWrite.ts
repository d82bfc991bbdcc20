/** The server's conflict rules for playlists. */
import { ApiError } from '../../model/errors';
import {
  MAX_PLAYLIST_COUNT,
  playlistSchema,
  type Playlist,
} from '../../model/playlist';
import { formatCount } from '../format/numbers';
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

/** Returns a copy of `current` if it has an edit that the deleting device has not seen. */
export function resolvePlaylistDeletion(
  current: Playlist,
  baseRevision: number,
  copyId: string,
): Playlist | null {
  return current.revision === baseRevision
    ? null
    : createConflictCopy(current, copyId);
}

/** Throws when an account with `playlistCount` playlists cannot have another. */
export function assertPlaylistQuota(playlistCount: number): void {
  if (playlistCount >= MAX_PLAYLIST_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      `An account holds up to ${formatCount(MAX_PLAYLIST_COUNT, 'playlist')}. Delete one to make room.`,
    );
  }
}

function createConflictCopy(playlist: Playlist, copyId: string): Playlist {
  return {
    ...playlist,
    id: copyId,
    conflictOfId: playlist.id,
    shareId: null,
    revision: 1,
  };
}

function hasSameContent(first: Playlist, second: Playlist): boolean {
  const { updatedAt, conflictOfId, revision } = first;
  return isSameJson(
    playlistSchema.parse(first),
    playlistSchema.parse({ ...second, updatedAt, conflictOfId, revision }),
  );
}
