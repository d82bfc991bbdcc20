import { useMemo, useState } from 'react';
import { useToasts } from '../../components/useToasts';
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
  const toasts = useToasts();
  const [pendingEdit, setPendingEdit] = useState<PendingEdit | null>(null);
  const edits = useMemo(
    () => createPlaylistEdits(stores, toasts, playlistId, setPendingEdit),
    [stores, toasts, playlistId],
  );
  return { edits, pendingEdit };
}
