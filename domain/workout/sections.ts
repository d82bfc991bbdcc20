import { MAX_ACTIVITY_DURATION_S } from '../../model/generation';
import {
  MAX_SEGMENT_COUNT,
  type Effort,
  type Segment,
} from '../../model/segment';
import { MIN_BPM } from '../../model/tempo';
import type {
  WorkoutBlock,
  WorkoutSection,
  WorkoutSport,
} from '../../model/workout';
import { EFFORT_NAMES } from '../format/segmentText';
import { clampNumber } from '../math/clampNumber';
import { calculateSum } from '../math/statistics';
import { convertCadenceToBpm, METRES_PER_KILOMETRE } from '../run/cadence';
import { calculateCadenceAtPace, type Runner } from '../run/Runner';

const DEFAULT_DURATION_S = 300;
/** 25 km/h. */
const DEFAULT_RIDE_PACE_S_PER_KM = 144;
const PACE_STEP_S = 5;
/** A goal pace outside this range is a typing error or a walk, and gives no usable default. */
const MIN_GOAL_PACE_S_PER_KM = 150;
const MAX_GOAL_PACE_S_PER_KM = 720;

/** `paceFactor` multiplies the runner's goal pace. */
const EFFORT_DEFAULTS: Record<
  Effort,
  { paceFactor: number; cadenceRpm: number }
> = {
  easy: { paceFactor: 1.2, cadenceRpm: 85 },
  steady: { paceFactor: 1.03, cadenceRpm: 90 },
  hard: { paceFactor: 0.92, cadenceRpm: 95 },
  allOut: { paceFactor: 0.82, cadenceRpm: 105 },
};

/** Returns a section of five minutes at the pace or pedal cadence that suits `effort`. */
export function createSection(
  sport: WorkoutSport,
  effort: Effort,
  runner: Runner,
): WorkoutSection {
  const { paceFactor, cadenceRpm } = EFFORT_DEFAULTS[effort];
  return {
    name: EFFORT_NAMES[effort],
    effort,
    length: { type: 'time', durationS: DEFAULT_DURATION_S },
    paceSPerKm:
      sport === 'run'
        ? scaleGoalPace(runner, paceFactor)
        : DEFAULT_RIDE_PACE_S_PER_KM,
    cadenceRpm: sport === 'ride' ? cadenceRpm : null,
    bpm: null,
    cueNote: '',
  };
}

/** Returns the goal pace times `factor`, rounded to PACE_STEP_S. */
export function scaleGoalPace(
  { goalPaceSPerKm }: Runner,
  factor: number,
): number {
  const paceSPerKm = clampNumber(
    goalPaceSPerKm,
    MIN_GOAL_PACE_S_PER_KM,
    MAX_GOAL_PACE_S_PER_KM,
  );
  return Math.round((paceSPerKm * factor) / PACE_STEP_S) * PACE_STEP_S;
}

/** Returns whole seconds, at least 1. */
export function getSectionDurationS({
  length,
  paceSPerKm,
}: WorkoutSection): number {
  const durationS =
    length.type === 'distance'
      ? (length.distanceM / METRES_PER_KILOMETRE) * paceSPerKm
      : length.durationS;
  return Math.max(Math.round(durationS), 1);
}

export function getSectionDistanceM({
  length,
  paceSPerKm,
}: WorkoutSection): number {
  return length.type === 'distance'
    ? length.distanceM
    : (length.durationS / paceSPerKm) * METRES_PER_KILOMETRE;
}

/** A ride has one beat per turn of the pedals, or one per pedal stroke below MIN_BPM. */
export function getSectionBpm(
  { bpm, cadenceRpm, paceSPerKm }: WorkoutSection,
  runner: Runner,
): number {
  if (bpm !== null) {
    return bpm;
  }
  if (cadenceRpm !== null) {
    return cadenceRpm < MIN_BPM ? 2 * cadenceRpm : cadenceRpm;
  }
  return convertCadenceToBpm(calculateCadenceAtPace(runner, paceSPerKm));
}

/** Lists the sections in the order of the workout, with one entry for each pass of a repeat group. */
export function expandBlocks<Section>(
  blocks: { repeatCount: number; sections: Section[] }[],
): { section: Section; repeat: Segment['repeat'] }[] {
  return blocks.flatMap(({ repeatCount: count, sections }) =>
    Array.from({ length: count }, (_, index) =>
      sections.map(section => ({
        section,
        repeat: count > 1 ? { index, count } : undefined,
      })),
    ).flat(),
  );
}

/** Counts each pass of a repeat group. */
export function countSections(
  blocks: { repeatCount: number; sections: unknown[] }[],
): number {
  return calculateSum(
    blocks.map(({ repeatCount, sections }) => repeatCount * sections.length),
  );
}

export function getWorkoutDurationS(blocks: WorkoutBlock[]): number {
  return sumOverSections(blocks, getSectionDurationS);
}

export function getWorkoutDistanceM(blocks: WorkoutBlock[]): number {
  return sumOverSections(blocks, getSectionDistanceM);
}

/** Returns why `blocks` cannot have a playlist, in the user's words, or null if they can. */
export function findWorkoutError(blocks: WorkoutBlock[]): string | null {
  const sectionCount = countSections(blocks);
  if (sectionCount > MAX_SEGMENT_COUNT) {
    return `With its repeats, this workout has ${sectionCount} sections. The limit is ${MAX_SEGMENT_COUNT}.`;
  }
  return getWorkoutDurationS(blocks) > MAX_ACTIVITY_DURATION_S
    ? 'This workout is longer than the 24 hours that a playlist can cover.'
    : null;
}

function sumOverSections(
  blocks: WorkoutBlock[],
  getValue: (section: WorkoutSection) => number,
): number {
  return calculateSum(
    blocks.map(
      ({ repeatCount, sections }) =>
        repeatCount * calculateSum(sections.map(getValue)),
    ),
  );
}
