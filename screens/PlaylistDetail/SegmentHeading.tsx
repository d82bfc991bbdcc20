import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  describeSegment,
  SEGMENT_STYLES,
} from '../../components/segmentStyles';
import { Touchable } from '../../components/Touchable';
import { formatClock } from '../../domain/format/time';
import type { Segment } from '../../model/segment';
import { Row } from '../../theme/layout';
import { Caption, Label, Numeral } from '../../theme/text';
import { RADII, SIZES, SPACING } from '../../theme/themes';

interface SegmentHeadingProps {
  segment: Segment;
  segmentRef: number;
  onEdit(segmentRef: number): void;
  onAddSong(segmentRef: number): void;
}

export const SegmentHeading = memo(function SegmentHeadingView({
  segment,
  segmentRef,
  onEdit,
  onAddSong,
}: SegmentHeadingProps): ReactElement {
  const { label, icon, color } = SEGMENT_STYLES[segment.type];
  const timeRange = `${formatClock(segment.startS)}–${formatClock(segment.endS)}`;
  return (
    <Container>
      <TempoButton
        aria-label={`${label}, ${timeRange}, ${segment.bpm} BPM`}
        accessibilityHint="Changes the tempo"
        onPress={() => onEdit(segmentRef)}
      >
        <Icon name={icon} color={color} />
        <Row $grow $wrap $gap="sm" $align="baseline">
          <Label>{label}</Label>
          <Caption>{timeRange}</Caption>
        </Row>
        <Numeral $size="small" $color={color}>
          {segment.bpm}
        </Numeral>
        <Icon
          name="pencil-outline"
          color="textSecondary"
          size={SIZES.iconSmall}
        />
      </TempoButton>
      <IconButton
        icon="plus"
        color="accent"
        label={`Add a song to ${describeSegment(segment)}`}
        onPress={() => onAddSong(segmentRef)}
      />
    </Container>
  );
});

const Container = styled(Row)`
  margin: ${SPACING.sm}px ${SPACING.sm}px ${SPACING.xs}px ${SPACING.lg}px;
`;

const TempoButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.sm}px;
  min-height: ${SIZES.touchTarget}px;
  padding: ${SPACING.xs}px ${SPACING.md}px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
