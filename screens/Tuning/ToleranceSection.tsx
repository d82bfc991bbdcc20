import { memo, type ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/Slider';
import { MAX_TOLERANCE_BPM, MIN_TOLERANCE_BPM } from '../../model/tuning';
import { Column } from '../../theme/layout';
import type { TuningSectionProps } from './TuningSectionProps';

export const ToleranceSection = memo(function ToleranceSectionView({
  toleranceBpm,
  onChange,
}: TuningSectionProps<'toleranceBpm'>): ReactElement {
  const valueText = `±${toleranceBpm} BPM`;
  return (
    <Column>
      <SectionHeader title="Tolerance" value={valueText} />
      <Slider
        label="Tolerance"
        valueText={valueText}
        value={toleranceBpm}
        min={MIN_TOLERANCE_BPM}
        max={MAX_TOLERANCE_BPM}
        scaleLabels={['Tight', 'Loose']}
        onChange={value => onChange({ toleranceBpm: value })}
      />
    </Column>
  );
});
