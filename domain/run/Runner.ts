import type { RunSettings } from '../../model/runSettings';
import { calculatePace, estimateCadence } from './cadence';

/** What the settings say about a runner's stride. */
export interface Runner {
  goalPaceSPerKm: number;
  heightCm: number | null;
  /** A measured, imported or edited cadence, and the pace at which it applies. */
  ownCadence: { cadenceSpm: number; paceSPerKm: number } | null;
}

export function createRunner(
  settings: RunSettings,
  profileHeightCm: number | null,
): Runner {
  const { importedCadenceSpm, cadencePaceSPerKm } = settings;
  const goalPaceSPerKm = calculatePace(settings.distanceM, settings.goalTimeS);
  return {
    goalPaceSPerKm,
    heightCm: settings.heightCm ?? profileHeightCm,
    ownCadence:
      importedCadenceSpm === null
        ? null
        : {
            cadenceSpm: importedCadenceSpm,
            paceSPerKm: cadencePaceSPerKm ?? goalPaceSPerKm,
          },
  };
}

/** Returns the steps per minute of a steady run, where the runner's own cadence replaces the estimate. */
export function getGoalCadence(runner: Runner): number {
  return Math.round(
    runner.ownCadence?.cadenceSpm ??
      estimateCadence(runner.goalPaceSPerKm, runner.heightCm),
  );
}

/** Returns the steps per minute of a workout's section, where the runner's own cadence shifts the estimate. */
export function calculateCadenceAtPace(
  { heightCm, ownCadence }: Runner,
  paceSPerKm: number,
): number {
  const shiftSpm = ownCadence
    ? ownCadence.cadenceSpm - estimateCadence(ownCadence.paceSPerKm, heightCm)
    : 0;
  return Math.round(estimateCadence(paceSPerKm, heightCm) + shiftSpm);
}
