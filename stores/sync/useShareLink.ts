import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ApiError, createNetworkError } from '../../model/errors';
import { getShareUrl } from '../../model/share';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../StoresContext';
import type { SyncedStores } from './SyncedStores';
import { waitForSync } from './waitForSync';

interface ShareLinkControls {
  /** False until the server has responded, because another device may have revoked the stored link. */
  isConfirmed: boolean;
  /** Null while the playlist is not shared or `isConfirmed` is false. */
  url: string | null;
  isChanging: boolean;
  error: unknown;
  /** Creates or revokes the link. Its identity is stable. */
  setShared(isShared: boolean): void;
}

export function useShareLink(playlistId: string): ShareLinkControls {
  const { api } = useServices();
  const stores = useStores();
  const shareId = useStore(
    stores.shelf,
    state => state.playlists[playlistId]?.shareId,
  );
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { mutate, isPending, error } = useMutation({
    async mutationFn(isShared: boolean) {
      const { setShareId } = stores.shelf.getState();
      if (isShared) {
        await uploadPlaylist(stores, playlistId);
        setShareId(
          playlistId,
          (await api.share.createLink(playlistId)).shareId,
        );
      } else {
        await api.share.revokeLink(playlistId);
        setShareId(playlistId, null);
      }
    },
    onSuccess: () => setIsConfirmed(true),
    onError() {
      // Only the response may have been lost.
      stores.sync.getState().syncNow();
    },
  });
  return {
    isConfirmed,
    url: isConfirmed && shareId ? getShareUrl(api.serverUrl, shareId) : null,
    isChanging: isPending,
    error,
    setShared: mutate,
  };
}

/** Rejects unless the server has the version that the user sees. */
async function uploadPlaylist(
  { shelf, sync }: SyncedStores,
  playlistId: string,
): Promise<void> {
  // Also for a synced playlist, because a restored server may have a link that this device revoked.
  await waitForSync(sync);
  const playlist = shelf.getState().playlists[playlistId];
  if (playlist?.rejectionMessage) {
    throw new ApiError('invalid_request', playlist.rejectionMessage);
  }
  if (playlist?.syncState === 'local' || playlist?.syncState === 'pending') {
    throw sync.getState().error ?? createNetworkError();
  }
}
