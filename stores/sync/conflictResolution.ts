import { getCopyTitle, type Conflict } from '../../domain/shelf/conflicts';
import type { ShelfState } from './shelfStore';

/** Returns false when the storage is full. */
export function keepBothVersions(
  { updatePlaylist }: ShelfState,
  conflict: Conflict,
): boolean {
  return updatePlaylist(conflict.copy.id, copy => ({
    ...copy,
    title: getCopyTitle(conflict),
    conflictOfId: null,
  }));
}

/** Moves the copy's content to the original id, which keeps the share link. Returns a function that undoes it. */
export function keepOnlyCopy(
  { updatePlaylist, deletePlaylist }: ShelfState,
  { latest, copy }: Conflict,
): (() => void) | null {
  // The deletion goes first, because it can be cancelled if the storage fills up.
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
    if (undoDeletion()) {
      updatePlaylist(latest.id, () => latest);
    }
  };
}
