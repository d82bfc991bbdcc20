import type { PublicPlaylist } from '../../model/playlist';
import { getTempoPlan } from '../playlist/TempoTarget';
import { MAX_CADENCE_SPM } from '../run/cadence';
import { MIN_RUN_SPM } from './StepReading';

const IN_STEP_TOLERANCE_SPM = 2;

/** A run above MAX_BPM has a target of half its cadence. */
export function getStepsPerBeat(targetBpm: number): number {
  return targetBpm <= MAX_CADENCE_SPM / 2 ? 2 : 1;
}

/** Compares the values as the screen rounds them. */
export function isInStep(cadenceSpm: number, musicSpm: number): boolean {
  return (
    Math.abs(Math.round(cadenceSpm) - Math.round(musicSpm)) <=
    IN_STEP_TOLERANCE_SPM
  );
}

/** True for a run, and for a steady tempo playlist at a running cadence. */
export function isRunningPlaylist(playlist: PublicPlaylist): boolean {
  const { mode, targetBpm } = playlist;
  const hasRunningTempo =
    getTempoPlan(playlist).type === 'steady' && (targetBpm ?? 0) >= MIN_RUN_SPM;
  return mode === 'run' || (mode === 'tempo' && hasRunningTempo);
}
