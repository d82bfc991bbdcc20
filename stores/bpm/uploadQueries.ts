import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { hasErrorCode } from '../../model/errors';
import type { Upload, UploadCorrection, UploadList } from '../../model/upload';
import { useServices } from '../../services/ServicesContext';
import { CATALOG_QUERY_KEY } from '../catalogQueryKey';
import { selectIsSignedIn } from '../sessionStore';
import { useStores } from '../StoresContext';

/** Sends no request while the user is signed out. */
export function useUploads(): UseQueryResult<UploadList> {
  const { api } = useServices();
  const isSignedIn = useStore(useStores().session, selectIsSignedIn);
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, 'uploads'],
    queryFn: () => api.uploads.listUploads(),
    enabled: isSignedIn,
  });
}

export function useCorrectUpload(
  songId: string,
): UseMutationResult<Upload, Error, UploadCorrection> {
  const { api } = useServices();
  const { applyCorrection, invalidateUploads } = useStores();
  return useMutation({
    mutationFn: correction => api.uploads.correctUpload(songId, correction),
    onSuccess: ({ song }) => applyCorrection(song),
    onSettled: invalidateUploads,
  });
}

export function useDeleteUpload(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  const { build, invalidateUploads, player, sync, trackAnalysis } = useStores();
  const uploads = useUploads().data?.uploads ?? [];

  /** Without an eligible upload, `privateSongsOnly` would leave no song to generate from. */
  function removeFromTuning(songId: string): void {
    const { settings, updateSettings } = build.getState();
    const { privateSongsOnly, seedSongIds } = settings.tuning;
    const hasEligibleUpload = uploads.some(
      ({ song }) => song.id !== songId && song.isPlaylistEligible,
    );
    updateSettings({
      tuning: {
        ...settings.tuning,
        privateSongsOnly: privateSongsOnly && hasEligibleUpload,
        seedSongIds: seedSongIds.filter(id => id !== songId),
      },
    });
  }

  /** Another device, or a request whose response was lost, may have deleted the song already. */
  async function deleteUpload(songId: string): Promise<void> {
    try {
      await api.uploads.deleteUpload(songId);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
  }

  return useMutation({
    mutationFn: deleteUpload,
    onSuccess(_result, songId) {
      player.preview.getState().stopSound();
      player.listen.getState().removeSongAudio(songId);
      removeFromTuning(songId);
      // The saved playlists lose the song's audio, which releases its download.
      sync.getState().syncNow();
      const { upload, resetUpload } = trackAnalysis.getState();
      if (upload.status === 'done' && upload.result.song.id === songId) {
        resetUpload();
      }
    },
    onSettled: invalidateUploads,
  });
}
