/** The rules that merge a version that a restore lost with the stored one. */
import type { Playlist } from '../../model/playlist';
import {
  DELETED_REVISION,
  type SyncedRecord,
  type Version,
} from '../../model/sync';
import type { StoredPlaylist, StoredRecord } from './AccountTables';
import { isSameJson } from './isSameJson';
import { createConflictCopy, hasSameContent } from './resolvePlaylistWrite';
import {
  includesEdits,
  includesRevocations,
  mergeVectors,
} from './versionVector';

interface PlaylistRanking {
  /** The version that keeps the id, or null when the id is deleted. */
  winner: Playlist | null;
  /** A version with an edit that `winner` lacks. */
  loser: Playlist | null;
}

export function resolvePlaylistRecovery(
  stored: StoredPlaylist | null,
  lost: StoredPlaylist,
  copyId: string,
): { merged: StoredPlaylist; conflictCopy: Playlist | null } {
  if (!stored) {
    return { merged: lost, conflictCopy: null };
  }
  const { winner, loser } = rankPlaylists(stored, lost);
  const isRevoked = !includesRevocations(getVersion(stored), getVersion(lost));
  const shareId = isRevoked ? null : (stored.playlist?.shareId ?? null);
  return {
    merged: {
      id: stored.id,
      playlist: winner && { ...winner, shareId },
      vector: mergeVectors(stored.vector, lost.vector),
    },
    conflictCopy: loser && createConflictCopy(loser, copyId),
  };
}

/** A field takes its value from `lost`, unless it has a stored edit that `lost` does not include. */
export function resolveRecordRecovery(
  stored: StoredRecord | null,
  lost: SyncedRecord,
  serverTime: Date,
): StoredRecord {
  const merged = {
    ...lost,
    revision: stored ? getMergedRevision(stored, lost) : lost.revision,
    vector: mergeVectors(stored?.vector ?? {}, lost.vector),
  };
  if (stored?.value === null || lost.value === null) {
    return { ...merged, value: null, fieldVersions: {} };
  }
  const value = { ...stored?.value };
  const fieldVersions = { ...stored?.fieldVersions };
  for (const [name, field] of Object.entries(lost.value)) {
    const version = fieldVersions[name];
    const hasOtherEdit =
      version && !includesEdits(lost, { vector: {}, ...version });
    if (!hasOtherEdit && !isSameJson(field, value[name])) {
      value[name] = field;
      fieldVersions[name] = {
        revision: lost.revision,
        vector: lost.vector,
        updatedAt: version?.updatedAt ?? serverTime.toISOString(),
      };
    }
  }
  return { ...merged, value, fieldVersions };
}

function rankPlaylists(
  stored: StoredPlaylist,
  lost: StoredPlaylist,
): PlaylistRanking {
  if (includesEdits(getVersion(stored), getVersion(lost))) {
    return { winner: stored.playlist, loser: null };
  }
  if (includesEdits(getVersion(lost), getVersion(stored))) {
    return { winner: lost.playlist, loser: null };
  }
  if (!stored.playlist || !lost.playlist) {
    return { winner: null, loser: stored.playlist ?? lost.playlist };
  }
  const [later, earlier] = [stored.playlist, lost.playlist].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  return {
    winner: {
      ...later,
      revision: getMergedRevision(getVersion(stored), getVersion(lost)),
    },
    loser: hasSameContent(later, earlier) ? null : earlier,
  };
}

/** A version that includes the other keeps its revision, so that a pending edit of it is no conflict. */
function getMergedRevision(first: Version, second: Version): number {
  const isConcurrent =
    !includesEdits(first, second) && !includesEdits(second, first);
  return Math.max(first.revision, second.revision) + (isConcurrent ? 1 : 0);
}

function getVersion({ playlist, vector }: StoredPlaylist): Version {
  return { revision: playlist?.revision ?? DELETED_REVISION, vector };
}
