import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { StatisticRow } from '../../../components/StatisticRow';
import { CadenceCard } from '../../../components/steps/CadenceCard';
import { SensorNotice } from '../../../components/steps/SensorNotice';
import type { QueueItem } from '../../../domain/playback/createQueue';
import { getStepsPerBeat } from '../../../domain/steps/stepTempo';
import type { PublicPlaylist } from '../../../model/playlist';
import { useStores } from '../../../stores/StoresContext';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { PanelLayout } from '../PanelLayout';
import { PlaybackNotice } from '../PlaybackNotice';
import { SongCard } from '../SongCard';
import { TransportControls } from '../TransportControls';
import { CadenceChart } from './CadenceChart';
import { describeFollowing, describeRun } from './describeSteps';
import { FinishRunButton, useCanFinishRun } from './FinishRunButton';

interface FollowPanelProps {
  playlist: PublicPlaylist;
  item: QueueItem;
}

/** Listen while the music follows the runner. */
export function FollowPanel({
  playlist,
  item,
}: FollowPanelProps): ReactElement {
  const { player, steps } = useStores();
  const playback = useStore(player.listen);
  const { estimate, problem, log, retrySensor } = useStore(steps);
  const canFinishRun = useCanFinishRun();
  const { hasLargeText } = useLayoutSize();
  const { running, average, inStep } = describeRun(log);
  const statistics = !problem && (
    <StatisticRow statistics={[running, average, inStep]} />
  );
  const card = problem ? (
    <CadenceCard
      grow
      cadenceSpm={null}
      caption={`Music holds at ${Math.round(playback.bpm)}`}
    >
      <SensorNotice problem={problem} onRetry={retrySensor} />
    </CadenceCard>
  ) : (
    <CadenceCard
      grow
      cadenceSpm={estimate?.cadenceSpm ?? null}
      caption={describeFollowing(estimate, playback)}
    >
      <CadenceChart
        cadencesSpm={log.recentCadencesSpm}
        targetSpm={item.targetBpm * getStepsPerBeat(item.targetBpm)}
      />
      {canFinishRun && <FinishRunButton />}
    </CadenceCard>
  );
  return (
    <PanelLayout picture={card}>
      {/* With large text, the statistics would push Pause off the screen. */}
      {!hasLargeText && statistics}
      <PlaybackNotice playlist={playlist} />
      <SongCard playlist={playlist} item={item} />
      <TransportControls />
      {hasLargeText && statistics}
    </PanelLayout>
  );
}
