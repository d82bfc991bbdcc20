import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  SWING_PRESETS,
  type SwingPreset,
} from '../../domain/golf/swingPresets';
import {
  type SwingKind,
  swingKindSchema,
  type SwingMeasure,
} from '../../model/swing';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { StoredValue } from '../StoredValue';

const golfSettingsSchema = z.object({
  kind: swingKindSchema,
  preset: z.enum(SWING_PRESETS),
  /** For each kind, the measure that replaces the preset while it exists. */
  measureIds: z.record(swingKindSchema, z.string().nullable()),
});
type GolfSettings = z.infer<typeof golfSettingsSchema>;

const DEFAULT_SETTINGS: GolfSettings = {
  kind: 'full',
  preset: 'tour',
  measureIds: { full: null, putt: null },
};

interface GolfState {
  settings: GolfSettings;
  selectKind(kind: SwingKind): void;
  selectPreset(preset: SwingPreset): void;
  selectMeasure(measure: SwingMeasure): void;
  /** Keeps `measure` selected, if it was, after Undo has given it `newId`. */
  replaceMeasureId(measure: SwingMeasure, newId: string): void;
}

export type GolfStore = StoreApi<GolfState>;

/** The selection in Golf mode, which does not sync. The measures themselves do. */
export function createGolfStore(keyValueStore: KeyValueStore): GolfStore {
  const storedSettings = new StoredValue(
    keyValueStore,
    'golf',
    golfSettingsSchema,
  );
  const store = createStore<GolfState>((set, get) => {
    function updateSettings(changes: Partial<GolfSettings>): void {
      set({ settings: { ...get().settings, ...changes } });
      storedSettings.writeValueIfPossible(get().settings);
    }

    return {
      settings: storedSettings.readValue() ?? DEFAULT_SETTINGS,
      selectKind: kind => updateSettings({ kind }),
      selectPreset(preset) {
        const { kind, measureIds } = get().settings;
        updateSettings({ preset, measureIds: { ...measureIds, [kind]: null } });
      },
      selectMeasure({ id, kind }) {
        updateSettings({
          kind,
          measureIds: { ...get().settings.measureIds, [kind]: id },
        });
      },
      replaceMeasureId({ id, kind }, newId) {
        const { measureIds } = get().settings;
        if (measureIds[kind] === id) {
          updateSettings({ measureIds: { ...measureIds, [kind]: newId } });
        }
      },
    };
  });
  storedSettings.subscribeToExternalChanges(settings =>
    store.setState({ settings: settings ?? DEFAULT_SETTINGS }),
  );
  return store;
}
