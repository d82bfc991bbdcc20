import type { Track } from '../../model/track';
import { findSongDownload, isDownloaded, type FileSizes } from './songDownload';

export interface OfflineCounts {
  trackCount: number;
  /** The tracks that play in full without a connection, from a download or the user's own file. */
  readyCount: number;
  /** The other tracks that can be downloaded. */
  pendingCount: number;
  downloadedBytes: number;
}

export function countOfflineTracks(
  tracks: Track[],
  fileSizes: FileSizes,
  hasDeviceFile: (track: Track) => boolean,
): OfflineCounts {
  const counts = { readyCount: 0, pendingCount: 0, downloadedBytes: 0 };
  for (const track of tracks) {
    const download = findSongDownload(track);
    if (download && isDownloaded(download, fileSizes)) {
      counts.readyCount += 1;
      counts.downloadedBytes += fileSizes.get(download.audioFileName) ?? 0;
    } else if (hasDeviceFile(track)) {
      counts.readyCount += 1;
    } else if (download) {
      counts.pendingCount += 1;
    }
  }
  return { ...counts, trackCount: tracks.length };
}
