import { randomUUID } from 'node:crypto';
import { parseActivityFile } from '../../domain/activity/parseActivityFile';
import { createRide } from '../../domain/ride/createRide';
import type { Activity } from '../../model/activity';
import { DEFAULT_AVERAGE_SPEED_KMH, type Ride } from '../../model/ride';
import { openDiskFile } from '../activities/openDiskFile';

export type ActivityReport = Pick<
  Activity,
  'sport' | 'distanceM' | 'movingTimeS' | 'cadenceSpm' | 'isTruncated'
> &
  Pick<Ride, 'ascentM' | 'segments'>;

function createReport(activity: Activity): ActivityReport {
  const { sport, distanceM, movingTimeS, cadenceSpm, isTruncated } = activity;
  const { ascentM, segments } = createRide(activity, {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    averageSpeedKmh: DEFAULT_AVERAGE_SPEED_KMH,
  });
  return {
    sport,
    distanceM: distanceM === null ? null : Number(distanceM.toFixed(1)),
    movingTimeS,
    cadenceSpm,
    isTruncated,
    ascentM,
    segments,
  };
}

/** Returns what the app reads from `filePath`. A planned route is segmented at the default speed. */
export async function inspectActivity(
  filePath: string,
): Promise<{ activities: ActivityReport[] }> {
  const activities = await parseActivityFile(await openDiskFile(filePath));
  return { activities: activities.map(createReport) };
}
