import type { IntervalWorkout } from '../../model/runSettings';
import type { Effort, IntervalPhase } from '../../model/segment';
import type {
  WorkoutBlock,
  WorkoutPlan,
  WorkoutSection,
  WorkoutSport,
} from '../../model/workout';
import { SEGMENT_TYPE_NAMES } from '../format/segmentText';
import type { Runner } from '../run/Runner';
import { createSection } from './sections';

/** The cadence estimate covers only running. */
const WALK = { paceSPerKm: 660, bpm: 120 };

/** A saved workout or a template. */
export interface WorkoutOption extends WorkoutPlan {
  id: string;
}

type SectionFactory = (
  name: string,
  effort: Effort,
  durationMin: number,
  fields?: Partial<WorkoutSection>,
) => WorkoutSection;

/** The paces follow the runner's goal. The first template is the stored interval workout. */
export function createRunTemplates(
  runner: Runner,
  intervals: IntervalWorkout,
): WorkoutOption[] {
  const createStep = createSectionFactory('run', runner);
  const warmUp = createBlock(1, createStep('Warm-up', 'easy', 10));
  const coolDown = createBlock(1, createStep('Cool-down', 'easy', 8));
  const templates = [
    {
      id: 'intervals',
      name: 'Intervals',
      blocks: convertIntervalWorkout(intervals, runner),
    },
    {
      id: 'easy',
      name: 'Easy run',
      blocks: [createBlock(1, createStep('Easy', 'easy', 40))],
    },
    {
      id: 'progression',
      name: 'Progression run',
      blocks: [
        createBlock(
          1,
          createStep('Easy', 'easy', 15),
          createStep('Steady', 'steady', 12),
          createStep('Fast finish', 'hard', 6),
        ),
        coolDown,
      ],
    },
    {
      id: 'tempo',
      name: 'Tempo run',
      blocks: [
        warmUp,
        createBlock(
          1,
          createStep('Tempo', 'steady', 20, { cueNote: 'Comfortably hard' }),
        ),
        coolDown,
      ],
    },
    {
      id: 'repeats',
      name: 'Kilometre repeats',
      blocks: [
        warmUp,
        createBlock(
          5,
          {
            ...createSection('run', 'hard', runner),
            name: 'Fast',
            length: { type: 'distance', distanceM: 1000 },
          },
          createStep('Jog', 'easy', 2),
        ),
        coolDown,
      ],
    },
    {
      id: 'shortRepeats',
      name: 'Short repeats',
      blocks: [
        warmUp,
        createBlock(
          10,
          createStep('Sprint', 'allOut', 0.5),
          createStep('Jog', 'easy', 1),
        ),
        coolDown,
      ],
    },
    {
      id: 'runWalk',
      name: 'Run and walk',
      blocks: [
        createBlock(1, createStep('Brisk walk', 'easy', 5, WALK)),
        createBlock(
          6,
          createStep('Run', 'steady', 3, {
            paceSPerKm: warmUp.sections[0].paceSPerKm,
          }),
          createStep('Walk', 'easy', 1.5, WALK),
        ),
      ],
    },
  ];
  return templates.map(template => ({ ...template, sport: 'run' }));
}

export function createRideTemplates(runner: Runner): WorkoutOption[] {
  const createStep = createSectionFactory('ride', runner);
  const warmUp = createBlock(1, createStep('Warm-up', 'easy', 7));
  const coolDown = createBlock(
    1,
    createStep('Cool-down', 'easy', 5, { cadenceRpm: 80 }),
  );
  const templates = [
    {
      id: 'class',
      name: '45-minute class',
      blocks: [
        warmUp,
        createBlock(
          1,
          createStep('Fast flat', 'steady', 7, { cadenceRpm: 100 }),
        ),
        createBlock(
          2,
          createStep('Climb', 'hard', 4, {
            cadenceRpm: 65,
            cueNote: 'Add resistance',
          }),
          createStep('Recover', 'easy', 3),
        ),
        createBlock(
          5,
          createStep('Sprint', 'allOut', 0.5, { cadenceRpm: 110 }),
          createStep('Spin', 'easy', 1),
        ),
        createBlock(
          1,
          createStep('Last climb', 'hard', 4.5, {
            cadenceRpm: 70,
            cueNote: 'Out of the saddle',
          }),
        ),
        coolDown,
      ],
    },
    {
      id: 'endurance',
      name: 'Endurance ride',
      blocks: [
        warmUp,
        createBlock(1, createStep('Endurance', 'steady', 48)),
        coolDown,
      ],
    },
    {
      id: 'threshold',
      name: 'Threshold repeats',
      blocks: [
        warmUp,
        createBlock(
          3,
          createStep('Threshold', 'hard', 10),
          createStep('Recover', 'easy', 4),
        ),
        coolDown,
      ],
    },
  ];
  return templates.map(template => ({ ...template, sport: 'ride' }));
}

/** A phase of 0 s is omitted. */
function convertIntervalWorkout(
  intervals: IntervalWorkout,
  runner: Runner,
): WorkoutBlock[] {
  const convertPhases = (...phases: IntervalPhase[]): WorkoutSection[] =>
    phases
      .filter(phase => intervals[phase].durationS > 0)
      .map(phase => ({
        ...createSection('run', phase === 'fast' ? 'hard' : 'easy', runner),
        name: SEGMENT_TYPE_NAMES[phase],
        length: { type: 'time', durationS: intervals[phase].durationS },
        paceSPerKm: intervals[phase].paceSPerKm,
      }));
  return [
    createBlock(1, ...convertPhases('warmUp')),
    createBlock(intervals.repeatCount, ...convertPhases('fast', 'easy')),
    createBlock(1, ...convertPhases('coolDown')),
  ].filter(({ sections }) => sections.length > 0);
}

function createBlock(
  repeatCount: number,
  ...sections: WorkoutSection[]
): WorkoutBlock {
  return { repeatCount, sections };
}

function createSectionFactory(
  sport: WorkoutSport,
  runner: Runner,
): SectionFactory {
  return (name, effort, durationMin, fields) => ({
    ...createSection(sport, effort, runner),
    name,
    length: { type: 'time', durationS: durationMin * 60 },
    ...fields,
  });
}
