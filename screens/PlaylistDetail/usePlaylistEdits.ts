import { useCallback, useMemo, useState } from 'react';
import { useToasts } from '../../components/useToasts';
import { useStores } from '../../stores/StoresContext';
import {
  createPlaylistEdits,
  type PendingEdit,
  type PlaylistEdits,
  type RequestTracker,
} from './createPlaylistEdits';

/** Returns the edits of a playlist, and the latest one that waits for a response. */
export function usePlaylistEdits(playlistId: string): {
  edits: PlaylistEdits;
  pendingEdit: PendingEdit | null;
} {
  const stores = useStores();
  const toasts = useToasts();
  const [pendingEntries, setPendingEntries] = useState<{ name: PendingEdit }[]>(
    [],
  );
  const trackRequest = useCallback<RequestTracker>((name, request) => {
    const entry = { name };
    setPendingEntries(entries => [...entries, entry]);
    return request.finally(() =>
      setPendingEntries(entries => entries.filter(other => other !== entry)),
    );
  }, []);
  const edits = useMemo(
    () => createPlaylistEdits(stores, toasts, playlistId, trackRequest),
    [stores, toasts, playlistId, trackRequest],
  );
  return { edits, pendingEdit: pendingEntries.at(-1)?.name ?? null };
}
