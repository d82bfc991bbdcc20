import type { Activity } from '../../model/activity';
import type { RunSettings } from '../../model/runSettings';

/**
 * Fills in the distance, time and cadence of `activity`. A route without time
 * keeps the pace of `settings`, and so does a treadmill run without distance.
 */
export function applyImportedRun(
  settings: RunSettings,
  activity: Activity,
): RunSettings {
  const speedMps = settings.distanceM / settings.goalTimeS;
  const distanceM =
    activity.distanceM ??
    (activity.movingTimeS ?? settings.goalTimeS) * speedMps;
  const goalTimeS = activity.movingTimeS ?? distanceM / speedMps;
  return {
    ...settings,
    distanceM: Math.max(1, Math.round(distanceM)),
    goalTimeS: Math.max(1, Math.round(goalTimeS)),
    importedCadenceSpm: activity.cadenceSpm,
    source: activity.fileType,
  };
}
