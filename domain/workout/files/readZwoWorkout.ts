import type { XmlNode } from '../../files/xml/readXmlTree';
import { calculateMean } from '../../math/statistics';
import {
  createStepBlock,
  parseFileNumber,
  repeatBlocks,
  type FileBlock,
  type FileStep,
  type FileWorkout,
} from './FileWorkout';
import { classifyEffort } from './targetEfforts';
import { WorkoutFileError } from './WorkoutFileError';
import { findChild } from './workoutXml';

const SPORTS = new Map<string, FileWorkout['sport']>([
  ['', 'ride'],
  ['bike', 'ride'],
  ['ride', 'ride'],
  ['run', 'run'],
]);

/** What each kind of single step implies. */
const STEP_DEFAULTS = new Map<string, FileStep>([
  ['warmup', { role: 'warmUp' }],
  ['cooldown', { role: 'coolDown' }],
  ['steadystate', { role: 'work' }],
  ['solidstate', { role: 'work' }],
  ['ramp', { role: 'work', name: 'Ramp' }],
  ['freeride', { role: 'work', name: 'Free ride', effort: 'steady' }],
  ['freerun', { role: 'work', name: 'Free run', effort: 'steady' }],
  ['maxeffort', { role: 'work', effort: 'allOut' }],
]);
const TEXT_ELEMENT_NAMES = ['textevent', 'textnotification'];

/** The attributes of a single step, and of the two steps of an `IntervalsT`. */
const ATTRIBUTE_NAMES = {
  single: {
    length: 'duration',
    powers: ['power', 'powerlow', 'powerhigh'],
    cadences: ['cadence', 'cadencelow', 'cadencehigh'],
  },
  on: {
    length: 'onduration',
    powers: ['onpower', 'poweronlow', 'poweronhigh'],
    cadences: ['cadence', 'cadencelow', 'cadencehigh'],
  },
  off: {
    length: 'offduration',
    powers: ['offpower', 'powerofflow', 'poweroffhigh'],
    cadences: ['cadenceresting'],
  },
};

/** By the `pace` attribute: the speed of a mile, 5K, 10K, half and full marathon, relative to the 10K. */
const REFERENCE_SPEEDS = [1.12, 1.04, 1, 0.96, 0.92];

const METRES_NOTICE =
  'This file doesn’t say whether its lengths are metres or seconds. They are read as metres.';

interface FileUnits {
  isRun: boolean;
  isInMetres: boolean;
}

export function readZwoWorkout(root: XmlNode): FileWorkout {
  const readSetting = (name: string): string =>
    findChild(root, name)?.text.toLowerCase() ?? '';
  const sport = SPORTS.get(readSetting('sporttype')) ?? 'other';
  const durationType = readSetting('durationtype');
  const isRun = sport === 'run';
  const isUnitAssumed = isRun && durationType === '';
  const units = {
    isRun,
    isInMetres: isUnitAssumed || durationType === 'distance',
  };
  return {
    name: findChild(root, 'name')?.text,
    sport,
    blocks: (findChild(root, 'workout')?.children ?? [])
      .filter(({ name }) => !TEXT_ELEMENT_NAMES.includes(name))
      .flatMap(element => readBlocks(element, units)),
    notices: isUnitAssumed ? [METRES_NOTICE] : [],
  };
}

function readBlocks(element: XmlNode, units: FileUnits): FileBlock[] {
  const note = findChild(element, 'textevent')?.attributes.message;
  if (element.name === 'intervalst') {
    return repeatBlocks(
      [
        createStepBlock({
          role: 'work',
          note,
          ...readStep(element, 'on', units),
        }),
        createStepBlock({
          role: 'recovery',
          ...readStep(element, 'off', units),
        }),
      ],
      parseFileNumber('repeat', element.attributes.repeat ?? '1'),
    );
  }
  const defaults = STEP_DEFAULTS.get(element.name);
  if (!defaults) {
    throw new WorkoutFileError('unknownStep', element.name);
  }
  return [
    createStepBlock({
      ...defaults,
      note,
      ...readStep(element, 'single', units),
    }),
  ];
}

function readStep(
  element: XmlNode,
  part: keyof typeof ATTRIBUTE_NAMES,
  { isRun, isInMetres }: FileUnits,
): Partial<FileStep> {
  const names = ATTRIBUTE_NAMES[part];
  const length = parseFileNumber(
    names.length,
    element.attributes[names.length],
  );
  const step: Partial<FileStep> = isInMetres
    ? { distanceM: length }
    : { durationS: length };
  const cadences = readPositiveNumbers(element, names.cadences);
  if (cadences.length > 0) {
    step.cadenceRange = [Math.min(...cadences), Math.max(...cadences)];
  }
  const powers = readPositiveNumbers(element, names.powers);
  if (powers.length === 0) {
    return step;
  }
  if (!isRun) {
    return {
      ...step,
      effort: classifyEffort('ftpFraction', calculateMean(powers)),
    };
  }
  const relativeSpeed =
    calculateMean(powers) *
    (REFERENCE_SPEEDS[Number(element.attributes.pace)] ?? 1);
  return {
    ...step,
    relativeSpeed,
    effort: classifyEffort('relativeSpeed', relativeSpeed),
  };
}

/** Producers write 0 for a target that is not set. */
function readPositiveNumbers(
  { attributes }: XmlNode,
  names: string[],
): number[] {
  return names
    .filter(name => attributes[name])
    .map(name => parseFileNumber(name, attributes[name]))
    .filter(value => value > 0);
}
