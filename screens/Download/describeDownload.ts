import type { StatusDescription } from '../../components/StatusLabel';
import type { OfflineCounts } from '../../domain/download/countOfflineTracks';
import { formatByteCount } from '../../domain/format/formatByteCount';
import { formatCount } from '../../domain/format/numbers';
import type { DownloadStatus } from '../../stores/download/usePlaylistDownload';

interface DownloadDescription extends StatusDescription {
  detail: string;
}

export function describeDownload(
  status: DownloadStatus,
  counts: OfflineCounts,
): DownloadDescription {
  const detail = formatOfflineContent(counts);
  const pendingSongs = formatCount(counts.pendingCount, 'song');
  const descriptions: Record<DownloadStatus, DownloadDescription> = {
    available: {
      icon: 'tray-arrow-down',
      color: 'accent',
      text: 'Listen without signal',
      detail:
        counts.pendingCount > 0
          ? `${pendingSongs} to download`
          : 'Takes no extra space',
    },
    downloading: {
      icon: 'tray-arrow-down',
      color: 'accent',
      text: 'Downloading',
      detail,
    },
    offline: {
      icon: 'cloud-off-outline',
      color: 'warning',
      text: 'Download needs connection',
      detail,
    },
    storageFull: {
      icon: 'alert-circle-outline',
      color: 'error',
      text: 'Not enough space',
      detail: `${detail}. Free some space, then try again.`,
    },
    sessionExpired: {
      icon: 'account-clock-outline',
      color: 'warning',
      text: 'Sign in to download',
      detail,
    },
    failed: {
      icon: 'alert-circle-outline',
      color: 'error',
      text: `Couldn't download ${pendingSongs}`,
      detail,
    },
    partlyReady: {
      icon: 'information-outline',
      color: 'warning',
      text: 'Partly ready without signal',
      detail: `${detail}. The rest can't be downloaded.`,
    },
    ready: {
      icon: 'check-circle',
      color: 'success',
      text: 'Ready without signal',
      detail,
    },
  };
  return descriptions[status];
}

/** Returns "12 of 31 songs · 58 MB on this device". The user's own files add nothing to the size. */
function formatOfflineContent({
  readyCount,
  trackCount,
  downloadedBytes,
}: OfflineCounts): string {
  const total = formatCount(trackCount, 'song');
  const songs = readyCount === trackCount ? total : `${readyCount} of ${total}`;
  const size =
    downloadedBytes > 0 ? ` · ${formatByteCount(downloadedBytes)}` : '';
  return `${songs}${size} on this device`;
}
