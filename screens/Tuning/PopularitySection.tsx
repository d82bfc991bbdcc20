import { memo, type ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/Slider';
import { formatPopularity } from '../../domain/format/tuningText';
import { Column } from '../../theme/layout';
import type { TuningSectionProps } from './TuningSectionProps';

const POPULARITY_RANGE = { min: -100, max: 100, step: 20 };

export const PopularitySection = memo(function PopularitySectionView({
  popularity,
  onChange,
}: TuningSectionProps<'popularity'>): ReactElement {
  const valueText = formatPopularity(popularity);
  return (
    <Column>
      <SectionHeader title="Popularity" value={valueText} />
      <Slider
        label="Popularity"
        valueText={valueText}
        value={popularity}
        {...POPULARITY_RANGE}
        scaleLabels={['Obscure', 'Both', 'Popular']}
        onChange={value => onChange({ popularity: value })}
      />
    </Column>
  );
});
