/**
 * Numbers are those of the FIT profile. The library's raw messages are used, because its decoded
 * ones omit field 18 and keep the padding that follows a string's terminator.
 */
import { Buffer } from 'buffer';
import { readFitMessages, type FitRawMessage } from 'fit-file-parser';
import type { WorkoutSport } from '../../../model/workout';
import {
  createStepBlock,
  repeatBlocks,
  type FileBlock,
  type FileStep,
  type FileWorkout,
  type StepRole,
} from './FileWorkout';
import { classifyEffort } from './targetEfforts';
import { WorkoutFileError } from './WorkoutFileError';

const MESSAGES = { record: 20, workout: 26, step: 27 };
const WORKOUT_FIELDS = { sport: 4, name: 8, subSport: 11 };
const STEP_FIELDS = {
  name: 0,
  durationType: 1,
  durationValue: 2,
  intensity: 7,
  notes: 8,
  /** Written by Garmin Connect, but not in the published profile. */
  omitsLastStep: 18,
  messageIndex: 254,
};
const PRIMARY_TARGET_FIELDS = { type: 3, value: 4, low: 5, high: 6 };
const SECONDARY_TARGET_FIELDS = { type: 19, value: 20, low: 21, high: 22 };

const SPORTS: Record<number, WorkoutSport> = {
  1: 'run',
  2: 'ride',
  11: 'run',
  21: 'ride',
};
const INDOOR_SUB_SPORTS: Record<number, WorkoutSport> = {
  1: 'run',
  5: 'ride',
  6: 'ride',
  45: 'run',
};
const ROLES: Record<number, StepRole> = {
  1: 'recovery',
  2: 'warmUp',
  3: 'coolDown',
  4: 'recovery',
};
const DURATION_TYPES = {
  time: [0, 28, 31],
  distance: [1],
  countedRepeat: [6],
  conditionalRepeat: [7, 8, 9, 10, 11, 12, 13, 17, 18, 27],
};
const TARGET_KINDS: Record<
  number,
  'speed' | 'heartRate' | 'cadence' | 'power'
> = {
  0: 'speed',
  1: 'heartRate',
  3: 'cadence',
  4: 'power',
  7: 'power',
  8: 'power',
  9: 'power',
  10: 'power',
  12: 'speed',
  13: 'heartRate',
};
/** A custom target up to its offset is a percentage, and above it an absolute value. */
const HEART_RATE_OFFSET = 100;
const POWER_OFFSET = 1000;
/** What `readNumber` returns for a field without a value. */
const UNSET = -1;

const CONDITIONAL_REPEAT_COUNT = 2;
const CONDITIONAL_REPEAT_NOTICE = `A repeat in this file has no count, so it is set to ${CONDITIONAL_REPEAT_COUNT}.`;

export function readFitWorkout(bytes: Uint8Array): FileWorkout {
  const messages = decodeMessages(bytes);
  const filterMessages = (messageNumber: number): FitRawMessage[] =>
    messages.filter(message => message.globalMessageNumber === messageNumber);
  if (filterMessages(MESSAGES.record).length > 0) {
    throw new WorkoutFileError('notPlanned');
  }
  const [workout] = filterMessages(MESSAGES.workout);
  if (!workout) {
    throw new WorkoutFileError('noSteps');
  }
  const steps = filterMessages(MESSAGES.step);
  return {
    name: readText(workout, WORKOUT_FIELDS.name),
    sport:
      SPORTS[readNumber(workout, WORKOUT_FIELDS.sport)] ??
      INDOOR_SUB_SPORTS[readNumber(workout, WORKOUT_FIELDS.subSport)] ??
      'other',
    blocks: readBlocks(steps),
    notices: steps.some(step => hasDurationType(step, 'conditionalRepeat'))
      ? [CONDITIONAL_REPEAT_NOTICE]
      : [],
  };
}

function decodeMessages(bytes: Uint8Array): FitRawMessage[] {
  try {
    return readFitMessages(bytes, { messageNumbers: Object.values(MESSAGES) })
      .messages;
  } catch {
    throw new WorkoutFileError('damagedFile');
  }
}

/** A repeat follows its body, and names the message index at which the body starts. */
function readBlocks(steps: FitRawMessage[]): FileBlock[] {
  const items: { startIndex: number; blocks: FileBlock[] }[] = [];
  for (const [position, step] of steps.entries()) {
    if (
      hasDurationType(step, 'countedRepeat') ||
      hasDurationType(step, 'conditionalRepeat')
    ) {
      const startIndex = readNumber(step, STEP_FIELDS.durationValue);
      const bodyPosition = items.findIndex(
        item => item.startIndex === startIndex,
      );
      if (bodyPosition === -1) {
        throw new WorkoutFileError('damagedFile');
      }
      const body = items.splice(bodyPosition).flatMap(({ blocks }) => blocks);
      items.push({ startIndex, blocks: readRepeat(step, body) });
    } else {
      const messageIndex = readNumber(step, STEP_FIELDS.messageIndex);
      items.push({
        startIndex: messageIndex === UNSET ? position : messageIndex,
        blocks: [createStepBlock(readStep(step))],
      });
    }
  }
  return items.flatMap(({ blocks }) => blocks);
}

function readRepeat(step: FitRawMessage, body: FileBlock[]): FileBlock[] {
  const repeatCount = hasDurationType(step, 'countedRepeat')
    ? readNumber(step, PRIMARY_TARGET_FIELDS.value)
    : CONDITIONAL_REPEAT_COUNT;
  return readNumber(step, STEP_FIELDS.omitsLastStep) === 1
    ? [...repeatBlocks(body, repeatCount - 1), ...body.slice(0, -1)]
    : repeatBlocks(body, repeatCount);
}

function readStep(step: FitRawMessage): FileStep {
  const value = readNumber(step, STEP_FIELDS.durationValue);
  const hasValue = value !== UNSET;
  return {
    role: ROLES[readNumber(step, STEP_FIELDS.intensity)] ?? 'work',
    name: readText(step, STEP_FIELDS.name),
    note: readText(step, STEP_FIELDS.notes),
    ...(hasValue &&
      hasDurationType(step, 'time') && { durationS: value / 1000 }),
    ...(hasValue &&
      hasDurationType(step, 'distance') && { distanceM: value / 100 }),
    ...readTarget(step, SECONDARY_TARGET_FIELDS),
    ...readTarget(step, PRIMARY_TARGET_FIELDS),
  };
}

function readTarget(
  step: FitRawMessage,
  fields: typeof PRIMARY_TARGET_FIELDS,
): Partial<FileStep> {
  const kind = TARGET_KINDS[readNumber(step, fields.type)];
  const zone = readNumber(step, fields.value);
  if (zone > 0 && (kind === 'heartRate' || kind === 'power')) {
    return { effort: classifyEffort(`${kind}Zone`, zone) };
  }
  const bounds = [fields.low, fields.high]
    .map(field => readNumber(step, field))
    .filter(bound => bound > 0);
  if (!kind || bounds.length === 0) {
    return {};
  }
  const [low, high = low] = bounds;
  const middle = (low + high) / 2;
  switch (kind) {
    case 'speed':
      return { speedMps: middle / 1000 };
    case 'cadence':
      return { cadenceRange: [low, high] };
    case 'heartRate':
      return {
        effort:
          middle > HEART_RATE_OFFSET
            ? classifyEffort('heartRateBpm', middle - HEART_RATE_OFFSET)
            : classifyEffort('maxHeartRatePct', middle),
      };
    case 'power':
      return middle > POWER_OFFSET
        ? { powerW: middle - POWER_OFFSET }
        : { effort: classifyEffort('ftpFraction', middle / 100) };
  }
}

function hasDurationType(
  step: FitRawMessage,
  type: keyof typeof DURATION_TYPES,
): boolean {
  return DURATION_TYPES[type].includes(
    readNumber(step, STEP_FIELDS.durationType),
  );
}

/** Reads an unsigned integer of up to 32 bits. FIT marks a missing value by setting every bit. */
function readNumber(message: FitRawMessage, fieldNumber: number): number {
  const bytes = getFieldBytes(message, fieldNumber);
  if (bytes.length > 4 || bytes.every(byte => byte === 0xff)) {
    return UNSET;
  }
  return message.littleEndian
    ? bytes.readUIntLE(0, bytes.length)
    : bytes.readUIntBE(0, bytes.length);
}

function readText(message: FitRawMessage, fieldNumber: number): string {
  return getFieldBytes(message, fieldNumber).toString().split('\0')[0];
}

function getFieldBytes({ fields }: FitRawMessage, fieldNumber: number): Buffer {
  return Buffer.from(
    fields.find(field => field.fieldNumber === fieldNumber)?.bytes ?? [],
  );
}
