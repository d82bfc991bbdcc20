import type { Activity } from '../../model/activity';
import type { RunSettings } from '../../model/runSettings';
import { calculatePace } from '../run/cadence';
import { createRunner } from '../run/Runner';

/**
 * Fills in the distance, time and cadence of `activity`. A route without time
 * keeps the pace of `settings`, and so does a treadmill run without distance.
 * A file without cadence keeps the runner's own, at the pace that it was set for.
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
  const runSettings = {
    ...settings,
    distanceM: Math.max(1, Math.round(distanceM)),
    goalTimeS: Math.max(1, Math.round(goalTimeS)),
  };
  const { ownCadence } = createRunner(settings, null);
  if (activity.cadenceSpm === null && ownCadence) {
    return { ...runSettings, cadencePaceSPerKm: ownCadence.paceSPerKm };
  }
  return {
    ...runSettings,
    importedCadenceSpm: activity.cadenceSpm,
    cadencePaceSPerKm: calculatePace(
      runSettings.distanceM,
      runSettings.goalTimeS,
    ),
    source: activity.fileType,
  };
}
