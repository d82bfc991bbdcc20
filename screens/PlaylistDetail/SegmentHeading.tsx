import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { getSegmentStyle } from '../../components/segmentStyles';
import { Touchable } from '../../components/Touchable';
import {
  describeSegment,
  formatSegmentTimes,
  getSegmentName,
} from '../../domain/format/segmentText';
import type { Segment } from '../../model/segment';
import { Row } from '../../theme/layout';
import { Caption, Label, Numeral } from '../../theme/text';
import { RADII, SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';

interface SegmentHeadingProps {
  /** The segment at `segmentRef`, and the later ones that share its tracks. */
  segments: Segment[];
  segmentRef: number;
  onEdit(segmentRef: number): void;
  onAddSong(segmentRef: number): void;
}

export const SegmentHeading = memo(function SegmentHeadingView({
  segments,
  segmentRef,
  onEdit,
  onAddSong,
}: SegmentHeadingProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  const [segment] = segments;
  const { icon, color } = getSegmentStyle(segment);
  const label = [...new Set(segments.map(getSegmentName))].join(', ');
  const timeRange = formatSegmentTimes(segments);
  return (
    <Container>
      <TempoButton
        aria-label={`${label}, ${timeRange}, ${segment.bpm} BPM`}
        accessibilityHint="Changes the tempo"
        onPress={() => onEdit(segmentRef)}
      >
        {!isNarrow && <Icon name={icon} color={color} />}
        <Row $grow $wrap $gap="sm" $align="baseline">
          <Label numberOfLines={2}>{label}</Label>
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
