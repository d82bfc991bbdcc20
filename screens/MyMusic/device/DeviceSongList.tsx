import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { SkeletonRows } from '../../../components/Skeleton';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { Caption } from '../../../theme/text';
import { DeviceSongBrowser } from './DeviceSongBrowser';
import { LibraryStatus } from './LibraryStatus';
import { SCAN_TEXTS } from './scanText';
import { useScanActions } from './useScanActions';

/** The songs on this device. It rescans when it opens and when the app returns to the foreground. */
export function DeviceSongList(): ReactElement {
  const { foregroundMonitor, musicFiles } = useServices();
  const { deviceMusic, musicScan } = useStores();
  const { rescanFiles } = useScanActions();
  const songs = useStore(deviceMusic, state => state.songs);
  const isLoaded = useStore(deviceMusic, state => state.isLoaded);
  const isScanning = useStore(musicScan, state => state.progress !== null);
  const hasScanFailed = useStore(musicScan, state => state.hasFailed);
  const isLoading = isScanning || (!isLoaded && !hasScanFailed);

  useEffect(() => {
    rescanFiles();
    return foregroundMonitor.subscribe(isActive => isActive && rescanFiles());
  }, [foregroundMonitor, rescanFiles]);

  if (songs.length > 0) {
    return <DeviceSongBrowser songs={songs} />;
  }
  return (
    <ScrollPanel>
      <LibraryStatus />
      {isLoading ? (
        <SkeletonRows label="Loading songs" />
      ) : (
        <EmptyState
          illustration="music-box-multiple-outline"
          title="Run to your own music"
          message="Instep finds the tempo of each song, then builds and plays with no account and no signal. Your files stay on this device."
        >
          {musicFiles.scanLocation && (
            <Caption $align="center">
              {SCAN_TEXTS[musicFiles.scanLocation].detail}
            </Caption>
          )}
        </EmptyState>
      )}
    </ScrollPanel>
  );
}
