import { useStore } from 'zustand';
import { formatPaceWithUnit } from '../../domain/format/distance';
import { getGoalCadence } from '../../domain/run/Runner';
import { useStores } from '../StoresContext';
import { useRunner } from '../workout/useRunner';

interface GoalCadence {
  goalCadenceSpm: number;
  /** The goal pace, at which a saved cadence applies. */
  paceText: string;
  /** Stores a measured cadence. Returns false when the storage is full. */
  saveCadence(cadenceSpm: number): boolean;
}

export function useGoalCadence(): GoalCadence {
  const { profile, runSettings } = useStores();
  const units = useStore(profile, state => state.value.units);
  const runner = useRunner();
  return {
    goalCadenceSpm: getGoalCadence(runner),
    paceText: formatPaceWithUnit(runner.goalPaceSPerKm, units),
    saveCadence: cadenceSpm =>
      runSettings.getState().updateFields({
        importedCadenceSpm: cadenceSpm,
        measuredCadenceSpm: cadenceSpm,
        cadencePaceSPerKm: runner.goalPaceSPerKm,
        source: 'manual',
      }),
  };
}
