import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { waitForTimeout } from '../../domain/waitForTimeout';
import { ApiError, NEEDS_CONNECTION_MESSAGE } from '../../model/errors';
import { getShareUrl } from '../../model/share';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../StoresContext';
import type { SyncedStores } from './SyncedStores';

const UPLOAD_TIMEOUT_MS = 10_000;

interface ShareLinkControls {
  /** Null while the playlist is not shared. */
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
  });
  return {
    url: shareId ? getShareUrl(api.serverUrl, shareId) : null,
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
  if (shelf.getState().playlists[playlistId]?.syncState === 'synced') {
    return;
  }
  await Promise.race([
    sync.getState().syncNow(),
    waitForTimeout(UPLOAD_TIMEOUT_MS),
  ]);

  const playlist = shelf.getState().playlists[playlistId];
  if (playlist?.rejectionMessage) {
    throw new ApiError('invalid_request', playlist.rejectionMessage);
  }
  if (playlist?.syncState === 'local' || playlist?.syncState === 'pending') {
    throw new ApiError(
      'network_unavailable',
      sync.getState().errorMessage ?? NEEDS_CONNECTION_MESSAGE,
    );
  }
}
