import type { ReactElement } from 'react';
import styled, { css } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SortHandle } from '../../components/sortable/SortHandle';
import { Stepper } from '../../components/Stepper';
import { TextButton } from '../../components/TextButton';
import { MIN_GROUP_REPEAT_COUNT } from '../../domain/workout/workoutRows';
import { MAX_REPEAT_COUNT, type WorkoutSection } from '../../model/workout';
import { Column, Row } from '../../theme/layout';
import { Body } from '../../theme/text';
import { RADII, SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { SectionRow } from './SectionRow';

interface SortableSectionRowProps {
  section: WorkoutSection;
  isInGroup: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

/** On a narrow screen the handle gives its space to the text, and the menu moves the section. */
export function SortableSectionRow({
  section,
  isInGroup,
  onPress,
  onOpenMenu,
}: SortableSectionRowProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  return (
    <SectionFrame $isInGroup={isInGroup}>
      <Column $grow>
        <SectionRow section={section} onPress={onPress} />
      </Column>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={`More actions for ${section.name}`}
        onPress={onOpenMenu}
      />
      {!isNarrow && <SortHandle />}
    </SectionFrame>
  );
}

interface RepeatStartRowProps {
  repeatCount: number;
  onChange(repeatCount: number): void;
  onOpenMenu(): void;
}

export function RepeatStartRow({
  repeatCount,
  onChange,
  onOpenMenu,
}: RepeatStartRowProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  return (
    <GroupTop $wrap $justify="space-between">
      <Row $gap="sm">
        {!isNarrow && <Icon name="repeat" color="accent" />}
        <Body $weight="medium">Repeat</Body>
      </Row>
      <Row>
        <Stepper
          label="Repeats"
          size="medium"
          value={repeatCount}
          min={MIN_GROUP_REPEAT_COUNT}
          max={MAX_REPEAT_COUNT}
          onChange={onChange}
        />
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          label="More actions for this repeat"
          onPress={onOpenMenu}
        />
      </Row>
    </GroupTop>
  );
}

export function RepeatEndRow({
  onAddSection,
}: {
  onAddSection(): void;
}): ReactElement {
  return (
    <GroupBottom>
      <TextButton
        icon="plus"
        label="Add to this repeat"
        onPress={onAddSection}
      />
    </GroupBottom>
  );
}

/** The rows of a repeat group together draw one outlined card. */
const GroupRow = styled(Row)`
  padding-left: ${SPACING.md - SIZES.border}px;
  border-color: ${({ theme }) => theme.colors.outline};
  border-left-width: ${SIZES.border}px;
  border-right-width: ${SIZES.border}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const GroupTop = styled(GroupRow)`
  margin-top: ${SPACING.xs}px;
  padding-top: ${SPACING.sm}px;
  border-top-width: ${SIZES.border}px;
  border-top-left-radius: ${RADII.card}px;
  border-top-right-radius: ${RADII.card}px;
`;

const GroupBottom = styled(GroupRow)`
  margin-bottom: ${SPACING.xs}px;
  border-bottom-width: ${SIZES.border}px;
  border-bottom-left-radius: ${RADII.card}px;
  border-bottom-right-radius: ${RADII.card}px;
`;

const singleCardStyle = css`
  margin: ${SPACING.xs}px 0;
  border-color: ${({ theme }) => theme.colors.surface};
  border-radius: ${RADII.card}px;
`;

const SectionFrame = styled(GroupRow)<{ $isInGroup: boolean }>`
  ${({ $isInGroup }) => !$isInGroup && singleCardStyle}
`;
