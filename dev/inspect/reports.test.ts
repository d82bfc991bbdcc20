import { writeTemporaryFile } from '../../test/server/writeTemporaryFile';
import { inspectSteps } from './inspectSteps';
import { inspectWorkout } from './inspectWorkout';

it('inspectWorkout returns the totals of each workout', async () => {
  const filePath = await writeTemporaryFile(
    'steady.zwo',
    '<workout_file><workout><SteadyState Duration="600" Power="0.7"/></workout></workout_file>',
  );

  expect(await inspectWorkout(filePath)).toMatchObject({
    workouts: [
      {
        sport: 'ride',
        stepCount: 1,
        totalTimedS: 600,
        totalDistanceM: 0,
        openStepCount: 0,
      },
    ],
  });
});

it('inspectSteps returns a null estimate for a second without steps', async () => {
  const rows = Array.from(
    { length: 300 },
    (_, index) => `${index / 50},0,0,9.81`,
  );
  const filePath = await writeTemporaryFile(
    'still.csv',
    ['t,ax,ay,az', ...rows].join('\n'),
  );

  const { estimates } = await inspectSteps(filePath);

  expect(estimates.at(-1)).toMatchObject({ timeS: 5, cadenceSpm: null });
});
