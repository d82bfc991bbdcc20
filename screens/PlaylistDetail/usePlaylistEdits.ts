import { useMemo, useState } from 'react';
import { useStores } from '../../stores/StoresContext';
import {
  createPlaylistEdits,
  type PendingEdit,
  type PlaylistEdits,
} from './createPlaylistEdits';

/** Returns the edits of a playlist, and the latest one that waits for a response. */
export function usePlaylistEdits(playlistId: string): {
  edits: PlaylistEdits;
  pendingEdit: PendingEdit | null;
} {
  const stores = useStores();
  const [pendingEdit, setPendingEdit] = useState<PendingEdit | null>(null);
  const edits = useMemo(
    () => createPlaylistEdits(stores, playlistId, setPendingEdit),
    [stores, playlistId],
  );
  return { edits, pendingEdit };
}
