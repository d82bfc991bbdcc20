import {
  getLocalValue,
  isPending,
  type SyncEntry,
} from '../../domain/sync/SyncEntry';
import type { Playlist, SavedPlaylist, SyncState } from '../../model/playlist';
import type { Entries } from './EntryTable';

export type SavedPlaylists = Readonly<Record<string, SavedPlaylist>>;

/** The returned function keeps the identity of each unchanged playlist, so that its row does not re-render. */
export function createPlaylistSelector(): (
  entries: Entries<Playlist>,
) => SavedPlaylists {
  const playlistByEntry = new WeakMap<SyncEntry<Playlist>, SavedPlaylist>();

  return entries => {
    const conflictedIds = findConflictedIds(entries);
    const playlists: Record<string, SavedPlaylist> = {};
    for (const [id, entry] of entries) {
      const syncState = conflictedIds.has(id)
        ? 'conflict'
        : getUploadState(entry);
      const cachedPlaylist = playlistByEntry.get(entry);
      const playlist =
        cachedPlaylist?.syncState === syncState
          ? cachedPlaylist
          : createSavedPlaylist(entry, syncState);
      if (playlist) {
        playlistByEntry.set(entry, playlist);
        playlists[id] = playlist;
      }
    }
    return playlists;
  };
}

function createSavedPlaylist(
  entry: SyncEntry<Playlist>,
  syncState: SyncState,
): SavedPlaylist | null {
  const playlist = getLocalValue(entry);
  return (
    playlist && {
      ...playlist,
      shareId: entry.snapshot.value?.shareId ?? null,
      syncState,
      rejectionMessage: entry.rejectionMessage,
    }
  );
}

/** A conflict lasts while both the copy and the playlist that it refers to exist. */
function findConflictedIds(entries: Entries<Playlist>): Set<string> {
  const conflictedIds = new Set<string>();
  for (const [id, entry] of entries) {
    const originalId = getLocalValue(entry)?.conflictOfId;
    const originalEntry = originalId && entries.get(originalId);
    if (originalEntry && getLocalValue(originalEntry)) {
      conflictedIds.add(id).add(originalId);
    }
  }
  return conflictedIds;
}

function getUploadState(entry: SyncEntry<Playlist>): SyncState {
  if (!isPending(entry)) {
    return 'synced';
  }
  return entry.snapshot.value ? 'pending' : 'local';
}
