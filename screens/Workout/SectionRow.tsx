import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { ListRowFrame } from '../../components/ListRow';
import { EFFORT_STYLES } from '../../components/segmentStyles';
import { formatSectionSummary } from '../../domain/format/workoutText';
import { getSectionBpm } from '../../domain/workout/sections';
import type { WorkoutSection } from '../../model/workout';
import { useStores } from '../../stores/StoresContext';
import { useRunner } from '../../stores/workout/useRunner';
import type { ColorName } from '../../theme/colors';
import { Column } from '../../theme/layout';
import { Body, Caption, Numeral } from '../../theme/text';
import { RADII, SPACING } from '../../theme/themes';

interface SectionRowProps {
  section: WorkoutSection;
  onPress(): void;
}

export function SectionRow({
  section,
  onPress,
}: SectionRowProps): ReactElement {
  const units = useStore(useStores().profile, state => state.value.units);
  const { label: effortLabel, color } = EFFORT_STYLES[section.effort];
  const summary = formatSectionSummary(section, units);
  const bpm = getSectionBpm(section, useRunner());
  return (
    <ListRowFrame
      aria-label={`${section.name}, ${summary}, ${bpm} BPM, ${effortLabel.toLowerCase()} effort`}
      onPress={() => onPress()}
    >
      <EffortBar $color={color} />
      <Column $grow>
        <Body $weight="medium" numberOfLines={2}>
          {section.name}
        </Body>
        <Caption>{summary}</Caption>
      </Column>
      <Numeral $size="small" $color={color}>
        {bpm}
      </Numeral>
    </ListRowFrame>
  );
}

const EffortBar = styled.View<{ $color: ColorName }>`
  align-self: stretch;
  width: ${SPACING.xs}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
