import type { XmlNode } from '../../files/xml/readXmlTree';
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
import { findChild, findChildren } from './workoutXml';

const SPORTS = new Map<string | undefined, FileWorkout['sport']>([
  ['running', 'run'],
  ['biking', 'ride'],
]);

export function readTcxWorkouts(root: XmlNode): FileWorkout[] {
  const workouts = findChildren(findChild(root, 'workouts'), 'workout');
  if (workouts.length === 0) {
    const hasTrack =
      findChild(root, 'activities') ?? findChild(root, 'courses');
    throw new WorkoutFileError(hasTrack ? 'notPlanned' : 'noSteps');
  }
  return workouts.map(workout => ({
    name: findChild(workout, 'name')?.text,
    sport: SPORTS.get(workout.attributes.sport?.toLowerCase()) ?? 'other',
    blocks: findChildren(workout, 'step').flatMap(readBlocks),
    notices: [],
  }));
}

/** Elements are distinguished by their children, because `xsi:type` can be absent. */
function readBlocks(step: XmlNode): FileBlock[] {
  const repeatCount = readNumber(step, 'repetitions');
  if (repeatCount !== undefined) {
    return repeatBlocks(
      findChildren(step, 'child').flatMap(readBlocks),
      repeatCount,
    );
  }
  const isResting = findChild(step, 'intensity')?.text === 'Resting';
  return [
    createStepBlock({
      role: isResting ? 'recovery' : 'work',
      name: findChild(step, 'name')?.text,
      durationS: readNumber(step, 'duration', 'seconds'),
      distanceM: readNumber(step, 'duration', 'meters'),
      ...readTarget(findChild(step, 'target')),
    }),
  ];
}

function readTarget(target: XmlNode | undefined): Partial<FileStep> {
  const lowMps = readNumber(target, 'speedzone', 'lowinmeterspersecond');
  const highMps = readNumber(target, 'speedzone', 'highinmeterspersecond');
  if (lowMps && highMps) {
    return { speedMps: (lowMps + highMps) / 2 };
  }
  const lowCadence = readNumber(target, 'low');
  const highCadence = readNumber(target, 'high');
  if (lowCadence && highCadence) {
    return { cadenceRange: [lowCadence, highCadence] };
  }
  return readHeartRateTarget(findChild(target, 'heartratezone'));
}

function readHeartRateTarget(zone: XmlNode | undefined): Partial<FileStep> {
  const zoneNumber = readNumber(zone, 'number');
  if (zoneNumber) {
    return { effort: classifyEffort('heartRateZone', zoneNumber) };
  }
  const low = readNumber(zone, 'low', 'value');
  const high = readNumber(zone, 'high', 'value');
  if (!low || !high) {
    return {};
  }
  const isPercentage = findChild(zone, 'low')?.attributes.type?.includes(
    'Percent',
  );
  const kind = isPercentage ? 'maxHeartRatePct' : 'heartRateBpm';
  return { effort: classifyEffort(kind, (low + high) / 2) };
}

function readNumber(
  node: XmlNode | undefined,
  ...path: string[]
): number | undefined {
  const child = findChild(node, ...path);
  return child && parseFileNumber(child.name, child.text);
}
