import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/Slider';
import { formatPopularity } from '../../domain/format/tuningText';
import { Column } from '../../theme/layout';
import type { TuningSectionProps } from './TuningSectionProps';

const POPULARITY_RANGE = { min: -100, max: 100, step: 20 };

export function PopularitySection({
  tuning,
  onChange,
}: TuningSectionProps): ReactElement {
  const valueText = formatPopularity(tuning.popularity);
  return (
    <Column>
      <SectionHeader title="Popularity" value={valueText} />
      <Slider
        label="Popularity"
        valueText={valueText}
        value={tuning.popularity}
        {...POPULARITY_RANGE}
        scaleLabels={['Obscure', 'Both', 'Popular']}
        onChange={popularity => onChange({ popularity })}
      />
    </Column>
  );
}
