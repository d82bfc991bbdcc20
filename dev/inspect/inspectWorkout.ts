import { calculateSum } from '../../domain/math/statistics';
import type {
  FileStep,
  FileWorkout,
} from '../../domain/workout/files/FileWorkout';
import { parseWorkoutFile } from '../../domain/workout/files/parseWorkoutFile';
import { expandBlocks } from '../../domain/workout/sections';
import { openDiskFile } from '../activities/openDiskFile';

interface WorkoutReport extends Pick<FileWorkout, 'sport' | 'notices'> {
  stepCount: number;
  totalTimedS: number;
  totalDistanceM: number;
  openStepCount: number;
  /** Such as "600s 400m open". */
  steps: string;
  cadenceTargets: [number, number][];
}

/** Describes each workout of `filePath`, with its repeats expanded. */
export async function inspectWorkout(
  filePath: string,
): Promise<{ workouts: WorkoutReport[] }> {
  const workouts = await parseWorkoutFile(await openDiskFile(filePath));
  return { workouts: workouts.map(describeWorkout) };
}

function describeWorkout({
  sport,
  blocks,
  notices,
}: FileWorkout): WorkoutReport {
  const steps = expandBlocks(blocks).map(({ section }) => section);
  const lengthTexts = steps.map(formatLength);
  const rangeByText = new Map(
    steps.flatMap(({ cadenceRange }) =>
      cadenceRange ? [[String(cadenceRange), cadenceRange]] : [],
    ),
  );
  return {
    sport,
    stepCount: steps.length,
    totalTimedS: roundValue(
      calculateSum(steps.map(step => step.durationS ?? 0)),
    ),
    totalDistanceM: roundValue(
      calculateSum(steps.map(step => step.distanceM ?? 0)),
    ),
    openStepCount: lengthTexts.filter(text => text === 'open').length,
    steps: lengthTexts.join(' '),
    cadenceTargets: [...rangeByText.values()],
    notices,
  };
}

function formatLength({ durationS, distanceM }: FileStep): string {
  if (durationS !== undefined) {
    return `${roundValue(durationS)}s`;
  }
  return distanceM === undefined ? 'open' : `${roundValue(distanceM)}m`;
}

function roundValue(value: number): number {
  return Number(value.toFixed(2));
}
