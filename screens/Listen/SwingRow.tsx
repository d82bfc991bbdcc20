import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { KIND_OPTIONS } from '../../components/golf/swingOptions';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import {
  findNearestPreset,
  getPresetSwing,
  SWING_PRESETS,
  type SwingPreset,
} from '../../domain/golf/swingPresets';
import { calculateSwingDuration } from '../../domain/golf/swingTempo';
import {
  formatSeconds,
  KIND_NAMES,
  PRESET_NAMES,
} from '../../domain/golf/swingText';
import { hasSongs } from '../../domain/playback/playbackMode';
import type { SwingKind, SwingTempo } from '../../model/swing';
import { useStores } from '../../stores/StoresContext';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/text';

/** Changes the swing of the cues until playback stops. The playlist keeps `ownSwing`. */
export function SwingRow({ ownSwing }: { ownSwing: SwingTempo }): ReactElement {
  const { mode, swingOverride, setSwingOverride } = useStore(
    useStores().player.listen,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const swing = swingOverride ?? ownSwing;
  const hasOwnOption = ownSwing.kind === swing.kind && !findPreset(ownSwing);
  const options = [
    ...(hasOwnOption ? [ownSwing] : []),
    ...SWING_PRESETS.map(preset => getPresetSwing(preset, swing.kind)),
  ];

  function selectSwing(option: SwingTempo): void {
    setSwingOverride(shallow(option, ownSwing) ? null : option);
  }

  function selectKind(kind: SwingKind): void {
    const preset = findNearestPreset(calculateSwingDuration(swing));
    const isOwnKind = kind === ownSwing.kind && !findPreset(ownSwing);
    selectSwing(isOwnKind ? ownSwing : getPresetSwing(preset, kind));
  }

  return (
    <>
      <ListRow
        label="Swing"
        value={`${getSwingName(swing)} · ${KIND_NAMES[swing.kind]}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Swing" onClose={() => setIsSheetOpen(false)}>
          <SegmentedControl
            label="Stroke"
            options={KIND_OPTIONS}
            value={swing.kind}
            onChange={selectKind}
          />
          <Column role="radiogroup" aria-label="Tempo">
            {options.map(option => (
              <ListRow
                key={getSwingName(option)}
                label={getSwingName(option)}
                detail={`${formatSeconds(option.backswingS)} back, ${formatSeconds(option.downswingS)} down`}
                isSelected={shallow(option, swing)}
                onPress={() => selectSwing(option)}
              />
            ))}
          </Column>
          {hasSongs(mode) && (
            <Caption>
              The songs keep their tempo, and impact stays on a beat.
            </Caption>
          )}
        </Sheet>
      )}
    </>
  );
}

function findPreset(swing: SwingTempo): SwingPreset | undefined {
  return SWING_PRESETS.find(preset =>
    shallow(getPresetSwing(preset, swing.kind), swing),
  );
}

function getSwingName(swing: SwingTempo): string {
  const preset = findPreset(swing);
  return preset ? PRESET_NAMES[preset] : 'Mine';
}
