import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { formatMinutes } from '../../../domain/format/time';
import { needsAnalysis } from '../../../domain/music/deviceSongStatus';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { ProgressCard } from './ProgressCard';
import { useScanActions } from './useScanActions';

/** The progress and the failures of the scan and of the analysis. */
export function LibraryStatus(): ReactElement {
  const { openSettings } = useServices().permissionService;
  const { rescanFiles } = useScanActions();
  const { progress, isPermissionDenied, hasFailed, cancelScan } = useStore(
    useStores().musicScan,
  );
  return (
    <>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          icon="lock-outline"
          message="Instep isn't allowed to read your music"
          detail="Allow access to music in Settings and scan again, or choose files instead."
          action={
            openSettings && { label: 'Open Settings', onPress: openSettings }
          }
        />
      )}
      {hasFailed && (
        <Notice
          tone="error"
          message="Couldn't update your music"
          action={{ label: 'Try again', onPress: rescanFiles }}
        />
      )}
      {progress && progress.totalCount > 0 ? (
        <ProgressCard
          {...progress}
          title="Adding songs"
          action={{ label: 'Stop', onPress: cancelScan }}
        />
      ) : (
        <AnalysisCard />
      )}
    </>
  );
}

function AnalysisCard(): ReactElement | null {
  const { songs, analysis, setAnalysisPaused } = useStore(
    useStores().deviceMusic,
  );
  const pendingCount = songs.filter(needsAnalysis).length;
  if (pendingCount === 0) {
    return null;
  }
  if (analysis.status === 'failed') {
    return (
      <Notice
        tone="error"
        message="Couldn't finish finding tempos"
        action={{ label: 'Try again', onPress: () => setAnalysisPaused(false) }}
      />
    );
  }
  const totalCount = songs.filter(song => !song.problem).length;
  const isPaused = analysis.status === 'paused';
  return (
    <ProgressCard
      title="Finding tempos"
      doneCount={totalCount - pendingCount}
      totalCount={totalCount}
      detail={
        isPaused ? 'paused' : formatTimeLeft(pendingCount, analysis.songTimeMs)
      }
      action={{
        label: isPaused ? 'Resume' : 'Pause',
        onPress: () => setAnalysisPaused(!isPaused),
      }}
    />
  );
}

function formatTimeLeft(
  songCount: number,
  songTimeMs: number | null,
): string | undefined {
  if (!songTimeMs) {
    return undefined;
  }
  const minuteCount = Math.ceil((songCount * songTimeMs) / 60_000);
  return `about ${formatMinutes(minuteCount * 60)} left`;
}
