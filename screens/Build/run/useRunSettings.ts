import { useStore } from 'zustand';
import type { RunSettings } from '../../../model/runSettings';
import type { Units } from '../../../model/user';
import { useStores } from '../../../stores/StoresContext';

interface RunSettingsView {
  settings: RunSettings;
  /** Returns false when the storage is full. */
  updateSettings(changes: Partial<RunSettings>): boolean;
  units: Units;
}

export function useRunSettings(): RunSettingsView {
  const stores = useStores();
  const { value, updateFields } = useStore(stores.runSettings);
  const profile = useStore(stores.profile, state => state.value);
  return {
    settings: value,
    updateSettings: updateFields,
    units: profile.units,
  };
}
