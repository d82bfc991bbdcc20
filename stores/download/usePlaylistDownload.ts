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

/** Returns null while the device's files are being read, and when there is nothing to offer or report. */
export function usePlaylistDownload({
  id,
  tracks,
}: Playlist): PlaylistDownload | null {
  const { downloads, session } = useStores();
  useFileCheck(tracks);
  const counts = useAudioResolver(resolver =>
    resolver.countOfflineTracks(tracks),
  );
  const isRequested = useStore(downloads, state =>
    state.playlistIds.includes(id),
  );
  const isExpired = useStore(session, state => state.isExpired);
  const queueStatus = useStore(downloads, state =>
    getQueueStatus(state, tracks, counts?.pendingCount ?? 0),
  );

  function getStatus({
    downloadedBytes,
    pendingCount,
    readyCount,
    trackCount,
  }: OfflineCounts): DownloadStatus | null {
    // Songs that only another playlist has downloaded would leave with that playlist.
    if (!isRequested && (pendingCount > 0 || downloadedBytes > 0)) {
      return 'available';
    }
    if (readyCount === trackCount) {
      return trackCount > 0 ? 'ready' : null;
    }
    if (!isRequested) {
      return null;
    }
    if (pendingCount === 0) {
      return readyCount > 0 ? 'partlyReady' : null;
    }
    return queueStatus === 'failed' && isExpired
      ? 'sessionExpired'
      : queueStatus;
  }

  const status = counts && getStatus(counts);
  return counts && status && { status, counts, isRequested };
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
