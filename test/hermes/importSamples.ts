import { gzipSync } from 'fflate';
import {
  createAllSampleFiles,
  createGpxRunWithCadence,
  createSampleFile,
} from '../../dev/activities/sampleActivities';
import { parseActivityFile } from '../../domain/activity/parseActivityFile';
import { createRide } from '../../domain/ride/createRide';
import { importWorkouts } from '../../domain/workout/files/importWorkouts';
import type { Activity } from '../../model/activity';
import { getErrorMessage } from '../../model/errors';
import { DEFAULT_AVERAGE_SPEED_KMH } from '../../model/ride';
import { RUNNER } from '../factories/workout';
import {
  createErgText,
  createRepeat,
  createTcxText,
  createTimedStep,
  encodeFitWorkout,
  TCX_WORKOUT,
  ZWO_TEXT,
} from '../factories/workoutFiles';

function summarizeActivity(activity: Activity): object {
  const { sport, startedAt, movingTimeS, cadenceSpm } = activity;
  const { name, distanceM, segments } = createRide(activity, {
    id: '',
    createdAt: '',
    averageSpeedKmh: DEFAULT_AVERAGE_SPEED_KMH,
  });
  return {
    name,
    sport,
    startedAt,
    distanceM,
    movingTimeS,
    cadenceSpm,
    segments,
  };
}

function importActivitySamples(): Promise<(object[] | string)[]> {
  const files = [
    ...createAllSampleFiles(),
    createSampleFile('run.gpx.gz', gzipSync(createGpxRunWithCadence().bytes)),
    createSampleFile('notes.txt', 'Not an activity'),
  ];
  return Promise.all(
    files.map(file =>
      parseActivityFile(file).then(
        activities => activities.map(summarizeActivity),
        getErrorMessage,
      ),
    ),
  );
}

function importWorkoutSamples(): Promise<object[][]> {
  const fitSteps = [
    createTimedStep('Côte', { notes: 'Hold\n85–95 rpm' }),
    createRepeat(0, 3),
  ];
  const files = [
    createSampleFile('hills.fit', encodeFitWorkout(fitSteps)),
    createSampleFile('track.tcx', createTcxText(TCX_WORKOUT)),
    createSampleFile('sprints.zwo', ZWO_TEXT),
    createSampleFile('ramp.mrc', createErgText(['0 50', '10 95'])),
  ];
  return Promise.all(files.map(file => importWorkouts(file, RUNNER)));
}

/** Imports a file of every format and one that is rejected. The result can be compared between engines. */
export async function importSamples(): Promise<object> {
  return {
    activities: await importActivitySamples(),
    workouts: await importWorkoutSamples(),
  };
}
