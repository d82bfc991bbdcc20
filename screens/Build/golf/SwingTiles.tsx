import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { TileGroup, type TileOption } from '../../../components/TileGroup';
import { calculateMeanSwing } from '../../../domain/golf/swingMeasure';
import {
  getPresetSwing,
  SWING_PRESETS,
  type SwingPreset,
} from '../../../domain/golf/swingPresets';
import { calculateSwingDuration } from '../../../domain/golf/swingTempo';
import {
  formatSeconds,
  formatSwingTimes,
  PRESET_NAMES,
} from '../../../domain/golf/swingText';
import type { SwingMeasure, SwingSample } from '../../../model/swing';
import { useStores } from '../../../stores/StoresContext';

type SwingChoice = SwingPreset | 'measure';

/** The presets, and a tile for `selectedMeasure` or else the latest measure of the selected kind. */
export function SwingTiles({
  selectedMeasure,
}: {
  selectedMeasure?: SwingMeasure;
}): ReactElement {
  const { golf, swingMeasures } = useStores();
  const { kind, preset } = useStore(golf, state => state.settings);
  const latestMeasure = useStore(swingMeasures, state =>
    state.items.find(item => item.kind === kind),
  );
  const measure = selectedMeasure ?? latestMeasure;
  // Four tiles are too narrow for both times.
  const formatDetail = measure ? formatSwingDuration : formatSwingTimes;
  const options: TileOption<SwingChoice>[] = SWING_PRESETS.map(value => ({
    value,
    label: PRESET_NAMES[value],
    detail: formatDetail(getPresetSwing(value, kind)),
  }));
  if (measure) {
    options.push({
      value: 'measure',
      label: 'Mine',
      detail: formatDetail(calculateMeanSwing(measure)),
    });
  }

  function selectSwing(choice: SwingChoice): void {
    if (choice !== 'measure') {
      golf.getState().selectPreset(choice);
    } else if (measure) {
      golf.getState().selectMeasure(measure);
    }
  }

  return (
    <TileGroup
      label="Swing tempo"
      options={options}
      value={selectedMeasure ? 'measure' : preset}
      onChange={selectSwing}
    />
  );
}

function formatSwingDuration(swing: SwingSample): string {
  return formatSeconds(calculateSwingDuration(swing));
}
