import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/Slider';
import { MAX_TOLERANCE_BPM, MIN_TOLERANCE_BPM } from '../../model/tuning';
import { Column } from '../../theme/layout';
import type { TuningSectionProps } from './TuningSectionProps';

export function ToleranceSection({
  tuning,
  onChange,
}: TuningSectionProps): ReactElement {
  const valueText = `±${tuning.toleranceBpm} BPM`;
  return (
    <Column>
      <SectionHeader title="Tolerance" value={valueText} />
      <Slider
        label="Tolerance"
        valueText={valueText}
        value={tuning.toleranceBpm}
        min={MIN_TOLERANCE_BPM}
        max={MAX_TOLERANCE_BPM}
        scaleLabels={['Tight', 'Loose']}
        onChange={toleranceBpm => onChange({ toleranceBpm })}
      />
    </Column>
  );
}
