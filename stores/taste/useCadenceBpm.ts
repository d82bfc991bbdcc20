import { useStore } from 'zustand';
import {
  calculatePace,
  convertCadenceToBpm,
  estimateCadence,
} from '../../domain/run/cadence';
import { useStores } from '../StoresContext';

/** The tempo of the steady run that is set on the Build screen. */
export function useCadenceBpm(): number {
  const { profile, runSettings } = useStores();
  const run = useStore(runSettings, state => state.value);
  const profileHeightCm = useStore(profile, state => state.value.heightCm);
  const paceSPerKm = calculatePace(run.distanceM, run.goalTimeS);
  return convertCadenceToBpm(
    run.importedCadenceSpm ??
      estimateCadence(paceSPerKm, run.heightCm ?? profileHeightCm),
  );
}
