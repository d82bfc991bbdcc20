import { ApiError } from '../../../model/errors';
import { MAX_TITLE_LENGTH } from '../../../model/playlist';
import type { ReadableFile } from '../../../model/readableFile';
import {
  MAX_CUE_NOTE_LENGTH,
  MAX_SECTION_NAME_LENGTH,
} from '../../../model/segment';
import {
  MAX_CADENCE_RPM,
  MIN_CADENCE_RPM,
  type SectionLength,
  type WorkoutPlan,
  type WorkoutSection,
  type WorkoutSport,
} from '../../../model/workout';
import { collapseWhitespace } from '../../format/collapseWhitespace';
import { EFFORT_NAMES, SEGMENT_TYPE_NAMES } from '../../format/segmentText';
import { truncateText } from '../../format/truncateText';
import { clampNumber } from '../../math/clampNumber';
import { calculateMean } from '../../math/statistics';
import { convertCadenceToBpm, METRES_PER_KILOMETRE } from '../../run/cadence';
import type { Runner } from '../../run/Runner';
import { createSection, findWorkoutError, scaleGoalPace } from '../sections';
import type { FileStep, FileWorkout, StepRole } from './FileWorkout';
import { inferSteps, type InferredStep } from './inferSteps';
import { parseWorkoutFile } from './parseWorkoutFile';
import { WorkoutFileError } from './WorkoutFileError';

/** The time for which an open step gets music. */
const OPEN_DURATIONS_S: Record<StepRole, number> = {
  warmUp: 600,
  work: 300,
  recovery: 120,
  coolDown: 300,
};
/** A lower running cadence counts one leg. */
const MIN_BOTH_LEGS_CADENCE_SPM = 120;
const CADENCE_NOTE_PATTERN = /\b(\d{2,3})(?:\s?[-–]\s?(\d{2,3}))?\s?rpm\b/i;

export interface ImportedWorkout {
  plan: WorkoutPlan;
  /** What the import had to assume, in the user's words. */
  notices: string[];
}

/** Returns the runs and rides of `file`, at least one, or throws an ApiError for the user. */
export async function importWorkouts(
  file: ReadableFile,
  runner: Runner,
): Promise<ImportedWorkout[]> {
  const fileTitle = truncateToLine(
    file.name.replace(/\.\w+$/, ''),
    MAX_TITLE_LENGTH,
  );
  const workouts = (await parseWorkoutFile(file)).flatMap(workout => {
    const { sport } = workout;
    if (sport === 'other') {
      return [];
    }
    const name =
      truncateToLine(workout.name, MAX_TITLE_LENGTH) ||
      fileTitle ||
      'Imported workout';
    const blocks = inferSteps(workout.blocks).map(
      ({ repeatCount, sections }) => ({
        repeatCount,
        sections: sections.map(step => convertStep(step, sport, runner)),
      }),
    );
    const errorMessage = findWorkoutError(blocks);
    if (errorMessage) {
      throw new ApiError('unsupported_media', errorMessage);
    }
    return [{ plan: { name, sport, blocks }, notices: listNotices(workout) }];
  });
  if (workouts.length === 0) {
    throw new WorkoutFileError('otherSport');
  }
  return workouts;
}

function convertStep(
  step: InferredStep,
  sport: WorkoutSport,
  runner: Runner,
): WorkoutSection {
  const { speedMps, relativeSpeed } = step;
  return {
    ...createSection(sport, step.effort, runner),
    name:
      truncateToLine(step.name, MAX_SECTION_NAME_LENGTH) ||
      getDefaultName(step),
    length: getLength(step),
    cueNote: truncateToLine(step.note, MAX_CUE_NOTE_LENGTH),
    ...(speedMps && { paceSPerKm: METRES_PER_KILOMETRE / speedMps }),
    ...(relativeSpeed && {
      paceSPerKm: scaleGoalPace(runner, 1) / relativeSpeed,
    }),
    ...convertCadence(step, sport),
  };
}

function getDefaultName({ role, effort }: InferredStep): string {
  if (role === 'warmUp' || role === 'coolDown') {
    return SEGMENT_TYPE_NAMES[role];
  }
  return role === 'recovery' && effort === 'easy'
    ? 'Recover'
    : EFFORT_NAMES[effort];
}

function getLength({ role, durationS, distanceM }: FileStep): SectionLength {
  if (durationS !== undefined) {
    return { type: 'time', durationS };
  }
  return distanceM === undefined
    ? { type: 'open', durationS: OPEN_DURATIONS_S[role] }
    : { type: 'distance', distanceM };
}

function convertCadence(
  step: FileStep,
  sport: WorkoutSport,
): Partial<WorkoutSection> {
  const cadence = findCadence(step);
  if (cadence === null) {
    return {};
  }
  if (sport === 'ride') {
    return {
      cadenceRpm: clampNumber(
        Math.round(cadence),
        MIN_CADENCE_RPM,
        MAX_CADENCE_RPM,
      ),
    };
  }
  return {
    bpm: convertCadenceToBpm(
      cadence < MIN_BOTH_LEGS_CADENCE_SPM ? 2 * cadence : cadence,
    ),
  };
}

/** Returns the middle of the cadence target, or else of a cadence in the note. */
function findCadence({ cadenceRange, note = '' }: FileStep): number | null {
  if (cadenceRange) {
    return calculateMean(cadenceRange);
  }
  const match = CADENCE_NOTE_PATTERN.exec(note);
  return match && calculateMean([match[1], match[2] ?? match[1]].map(Number));
}

function listNotices({ sport, blocks, notices }: FileWorkout): string[] {
  const steps = blocks.flatMap(({ sections }) => sections);
  return [
    ...notices,
    steps.some(step => getLength(step).type === 'open') &&
      'Sections with an open end have an estimated time.',
    sport === 'run' &&
      steps.some(step => !step.speedMps && !step.relativeSpeed) &&
      'Where the file has no pace, it comes from your goal pace.',
    sport === 'ride' &&
      steps.some(step => findCadence(step) === null) &&
      'Where the file has no cadence, it comes from the effort.',
  ].filter(notice => notice !== false);
}

function truncateToLine(text: string | undefined, maxLength: number): string {
  return truncateText(collapseWhitespace(text ?? ''), maxLength);
}
