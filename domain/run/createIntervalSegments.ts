import type { IntervalWorkout } from '../../model/runSettings';
import type { IntervalPhase, Segment } from '../../model/segment';
import { convertCadenceToBpm, estimateCadence } from './cadence';

export function calculatePaceBpm(
  paceSPerKm: number,
  heightCm: number | null,
): number {
  return convertCadenceToBpm(estimateCadence(paceSPerKm, heightCm));
}

export function createIntervalSegments(
  workout: IntervalWorkout,
  heightCm: number | null,
): Segment[] {
  const repeats = Array.from(
    { length: workout.repeatCount },
    (): IntervalPhase[] => ['fast', 'easy'],
  );
  const phases: IntervalPhase[] = ['warmUp', ...repeats.flat(), 'coolDown'];

  const segments: Segment[] = [];
  for (const type of phases) {
    const { durationS, paceSPerKm } = workout[type];
    const startS = segments.at(-1)?.endS ?? 0;
    if (durationS > 0) {
      segments.push({
        startS,
        endS: startS + durationS,
        type,
        gradePct: 0,
        bpm: calculatePaceBpm(paceSPerKm, heightCm),
      });
    }
  }
  return segments;
}
