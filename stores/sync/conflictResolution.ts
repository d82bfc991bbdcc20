import { getCopyTitle, type Conflict } from '../../domain/shelf/conflicts';
import { hasSameContent } from '../../domain/sync/resolvePlaylistWrite';
import type { ShelfStore } from './shelfStore';

/** Returns false when the storage is full. */
export function keepBothVersions(
  shelf: ShelfStore,
  conflict: Conflict,
): boolean {
  return shelf.getState().updatePlaylist(conflict.copy.id, copy => ({
    ...copy,
    title: getCopyTitle(conflict),
    conflictOfId: null,
  }));
}

/** Moves the copy's content to the original id, which keeps the share link. Returns a function that undoes it. */
export function keepOnlyCopy(
  shelf: ShelfStore,
  { latest, copy }: Conflict,
): (() => void) | null {
  const { updatePlaylist, deletePlaylist } = shelf.getState();
  // The deletion runs first, because it can be cancelled if the storage fills up.
  const undoDeletion = deletePlaylist(copy.id);
  if (!undoDeletion) {
    return null;
  }
  const isReplaced = updatePlaylist(latest.id, () => ({
    ...copy,
    conflictOfId: latest.conflictOfId,
  }));
  if (!isReplaced) {
    undoDeletion();
    return null;
  }
  return () => {
    const copyId = undoDeletion();
    if (!copyId) {
      return;
    }
    const current = shelf.getState().playlists[latest.id];
    if (current && hasSameContent(current, copy)) {
      updatePlaylist(latest.id, () => latest);
    } else {
      // A later edit or deletion of the kept version stays, so `latest` returns as the copy.
      updatePlaylist(copyId, () => ({ ...latest, conflictOfId: latest.id }));
    }
  };
}
