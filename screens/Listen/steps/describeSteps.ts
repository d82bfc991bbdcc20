import type { Statistic } from '../../../components/StatisticRow';
import { formatClock } from '../../../domain/format/time';
import {
  calculateMeanCadence,
  type RunLog,
} from '../../../domain/steps/RunLog';
import type { StepEstimate } from '../../../domain/steps/StepReading';
import { getStepsPerBeat, isInStep } from '../../../domain/steps/stepTempo';
import type { ListenState } from '../../../stores/player/ListenState';

type Playback = Pick<ListenState, 'status' | 'bpm' | 'item'>;

const NO_VALUE = '–';
const WAITING_TEXT = 'Feeling for your steps…';

function getMusicSpm({ bpm, item }: Playback): number {
  return bpm * getStepsPerBeat(item?.targetBpm ?? bpm);
}

/** Returns the text after the cadence while the music follows it. */
export function describeFollowing(
  estimate: StepEstimate | null,
  playback: Playback,
): string {
  const bpm = Math.round(playback.bpm);
  if (!estimate) {
    return playback.status === 'paused' ? 'Paused' : WAITING_TEXT;
  }
  if (estimate.gait !== 'run') {
    return `${estimate.gait === 'walk' ? 'Walking' : 'No steps'} · music holds at ${bpm}`;
  }
  return isInStep(estimate.cadenceSpm, getMusicSpm(playback))
    ? 'steps a minute · music is with you'
    : `steps a minute · music at ${bpm}`;
}

/** Returns the text after the cadence while the music holds the target. */
export function describeHolding(
  estimate: StepEstimate | null,
  playback: Playback,
): string {
  if (!estimate) {
    return playback.status === 'paused' ? 'Paused' : WAITING_TEXT;
  }
  if (estimate.gait !== 'run') {
    return estimate.gait === 'walk' ? 'steps a minute · walking' : 'No steps';
  }
  const musicSpm = getMusicSpm(playback);
  if (isInStep(estimate.cadenceSpm, musicSpm)) {
    return 'steps a minute · in step';
  }
  const differenceSpm = Math.round(estimate.cadenceSpm) - Math.round(musicSpm);
  return `steps a minute · ${Math.abs(differenceSpm)}\u00A0${differenceSpm > 0 ? 'over' : 'under'}`;
}

export function describeRun(
  log: RunLog,
): Record<'running' | 'steps' | 'average' | 'inStep', Statistic> {
  const hasRun = log.runningS > 0;
  const inStepPercent = Math.round((100 * log.inStepS) / log.runningS);
  return {
    running: { value: formatClock(log.runningS), label: 'running' },
    steps: {
      value: Math.round(log.stepCount).toLocaleString('en'),
      label: 'steps',
    },
    average: {
      value: hasRun ? String(calculateMeanCadence(log)) : NO_VALUE,
      label: 'average',
    },
    inStep: {
      value: hasRun ? `${inStepPercent}%` : NO_VALUE,
      label: 'in step',
    },
  };
}
