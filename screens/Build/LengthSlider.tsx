import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/Slider';
import { formatMinutes } from '../../domain/format/time';
import { MAX_DURATION_S, MIN_DURATION_S } from '../../model/generation';
import { useStores } from '../../stores/StoresContext';
import { Column } from '../../theme/layout';

const STEP_S = 5 * 60;

/** Edits `settings.durationS` of the build store. */
export const LengthSlider = memo(function LengthSliderView(): ReactElement {
  const { build } = useStores();
  const durationS = useStore(build, state => state.settings.durationS);
  const valueText = formatMinutes(durationS);
  return (
    <Column>
      <SectionHeader title="Length" value={valueText} />
      <Slider
        label="Length"
        valueText={valueText}
        value={durationS}
        min={MIN_DURATION_S}
        max={MAX_DURATION_S}
        step={STEP_S}
        onChange={value =>
          build.getState().updateSettings({ durationS: value })
        }
      />
    </Column>
  );
});
