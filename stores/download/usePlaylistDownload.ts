import { useStore } from 'zustand';
import type { OfflineCounts } from '../../domain/download/countOfflineTracks';
import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { useFileCheck } from '../player/deviceFileHooks';
import { useAudioResolver } from '../player/useAudioResolver';
import { useStores } from '../StoresContext';
import type { QueueState } from './DownloadQueue';

/**
 * - available: songs can be downloaded, and the user has not asked for them
 * - partlyReady: the remaining songs have no full audio to download
 * - ready: every song is downloaded or is the user's own file
 */
export type DownloadStatus =
  | 'available'
  | 'downloading'
  | 'offline'
  | 'storageFull'
  | 'sessionExpired'
  | 'failed'
  | 'partlyReady'
  | 'ready';

interface PlaylistDownload {
  status: DownloadStatus;
  counts: OfflineCounts;
  isRequested: boolean;
}

/**
 * Returns null while the device's files are being read, and when there is nothing to offer or report.
 * With `offersDownload` false, it also returns null in place of `available`.
 */
export function usePlaylistDownload(
  { id, tracks }: Playlist,
  { offersDownload = true } = {},
): PlaylistDownload | null {
  const { downloads, session } = useStores();
  useFileCheck(tracks);
  const isRequested = useStore(downloads, state =>
    state.playlistIds.includes(id),
  );
  // Selecting null for counts that are not shown avoids a render once the files are read.
  const counts = useAudioResolver(resolver => {
    const result = resolver.countOfflineTracks(tracks);
    if (!result || offersDownload || isRequested) {
      return result;
    }
    return getUnrequestedStatus(result) === 'ready' ? result : null;
  });
  const isExpired = useStore(session, state => state.isExpired);
  const queueStatus = useStore(downloads, state =>
    getQueueStatus(state, tracks, counts?.pendingCount ?? 0),
  );

  function getRequestedStatus({
    pendingCount,
    readyCount,
    trackCount,
  }: OfflineCounts): DownloadStatus | null {
    if (pendingCount > 0) {
      return queueStatus === 'failed' && isExpired
        ? 'sessionExpired'
        : queueStatus;
    }
    if (readyCount === 0) {
      return null;
    }
    return readyCount === trackCount ? 'ready' : 'partlyReady';
  }

  if (!counts) {
    return null;
  }
  const status = isRequested
    ? getRequestedStatus(counts)
    : getUnrequestedStatus(counts);
  return status && { status, counts, isRequested };
}

function getUnrequestedStatus({
  downloadedBytes,
  pendingCount,
  readyCount,
  trackCount,
}: OfflineCounts): DownloadStatus | null {
  // Songs that only another playlist has downloaded are deleted with that playlist's download.
  if (pendingCount > 0 || downloadedBytes > 0) {
    return 'available';
  }
  return trackCount > 0 && readyCount === trackCount ? 'ready' : null;
}

function getQueueStatus(
  { interruption, failedSongIds }: QueueState,
  tracks: Track[],
  pendingCount: number,
): DownloadStatus {
  const failedTracks = tracks.filter(track =>
    failedSongIds.includes(track.songId),
  );
  return (
    interruption ??
    (failedTracks.length < pendingCount ? 'downloading' : 'failed')
  );
}
