/** What a workout file states, in one form for every format. */
import { MAX_SEGMENT_COUNT, type Effort } from '../../../model/segment';
import { MAX_REPEAT_COUNT, type WorkoutSport } from '../../../model/workout';
import { parseDecimal } from '../../format/numbers';
import { countSections } from '../sections';
import { WorkoutFileError } from './WorkoutFileError';

export type StepRole = 'warmUp' | 'work' | 'recovery' | 'coolDown';

/** A step with neither `durationS` nor `distanceM` is open. */
export interface FileStep {
  role: StepRole;
  name?: string;
  note?: string;
  durationS?: number;
  distanceM?: number;
  /** Present when a target implies it. */
  effort?: Effort;
  /** A power target in a file that states no FTP. */
  powerW?: number;
  speedMps?: number;
  /** The speed as a fraction of the runner's goal speed. */
  relativeSpeed?: number;
  /** As stored, which in a run is usually per leg. */
  cadenceRange?: [number, number];
}

export interface FileBlock {
  repeatCount: number;
  sections: FileStep[];
}

export interface FileWorkout {
  name?: string;
  sport: WorkoutSport | 'other';
  blocks: FileBlock[];
  /** What the reader had to assume, in the user's words. */
  notices: string[];
}

export function createStepBlock(step: FileStep): FileBlock {
  return { repeatCount: 1, sections: [step] };
}

/** Repeat groups do not nest, so a `body` that contains one is written out `repeatCount` times. */
export function repeatBlocks(
  body: FileBlock[],
  repeatCount: number,
): FileBlock[] {
  if (!Number.isInteger(repeatCount) || repeatCount < 0) {
    throw new WorkoutFileError('invalidValue', `${repeatCount} repeats`);
  }
  if (
    repeatCount > MAX_REPEAT_COUNT ||
    repeatCount * countSections(body) > MAX_SEGMENT_COUNT
  ) {
    throw new WorkoutFileError('tooManySteps');
  }
  return repeatCount > 1 && body.every(block => block.repeatCount === 1)
    ? [{ repeatCount, sections: body.flatMap(({ sections }) => sections) }]
    : Array.from({ length: repeatCount }, () => body).flat();
}

/** Parses a required non-negative number. `fieldName` identifies it in the error. */
export function parseFileNumber(fieldName: string, text = ''): number {
  const value = parseDecimal(text);
  if (value === null) {
    throw new WorkoutFileError('invalidValue', `${fieldName} “${text}”`);
  }
  return value;
}
