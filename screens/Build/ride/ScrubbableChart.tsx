import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { ElevationChart } from '../../../components/ElevationChart';
import { useMeasuredWidth } from '../../../components/useMeasuredWidth';
import { formatElevation } from '../../../domain/format/activityText';
import { formatClock } from '../../../domain/format/time';
import { clampNumber } from '../../../domain/math/clampNumber';
import { interpolateElevation } from '../../../domain/ride/interpolateElevation';
import type { ElevationPoint } from '../../../model/ride';
import type { Segment } from '../../../model/segment';
import type { Units } from '../../../model/user';
import { Column, Row } from '../../../theme/layout';
import { Footnote, LARGE_TEXT_MAX_SCALE } from '../../../theme/text';
import { SIZES, SPACING } from '../../../theme/themes';
import { useLayoutSize } from '../../../theme/useLayoutSize';

interface ScrubbableChartProps {
  segments: Segment[];
  elevation: ElevationPoint[];
  units: Units;
  markerS: number | null;
  onScrub(timeS: number): void;
}

/** The elevation chart and its time axis. A tap or a sideways drag moves the marker. */
export function ScrubbableChart({
  segments,
  elevation,
  units,
  markerS,
  onScrub,
}: ScrubbableChartProps): ReactElement {
  const { isWide } = useLayoutSize();
  const profileHeight = isWide ? SIZES.chartTablet : SIZES.chartLarge;
  const { width, onLayout } = useMeasuredWidth();
  const durationS = segments[segments.length - 1].endS;

  function moveMarker({ x }: { x: number }): void {
    onScrub(clampNumber(x / width, 0, 1) * durationS);
  }

  function describeMarker(timeS: number): string {
    const time = formatClock(timeS);
    return elevation.length > 0
      ? `${time} · ${formatElevation(interpolateElevation(elevation, timeS), units)}`
      : time;
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-SPACING.sm, SPACING.sm],
      onUpdate: moveMarker,
    }),
    useTapGesture({
      runOnJS: true,
      maxDistance: SPACING.sm,
      onActivate: moveMarker,
    }),
  );

  return (
    <Column $gap="xs">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={onLayout}>
          <ElevationChart
            hasTempoLabels
            segments={segments}
            elevation={elevation}
            markerS={markerS}
            height={elevation.length > 0 ? profileHeight : SIZES.touchTarget}
          />
        </View>
      </GestureDetector>
      <Row aria-hidden>
        <AxisLabel $grow>0</AxisLabel>
        {markerS === null ? (
          <AxisLabel>{formatClock(durationS / 2)}</AxisLabel>
        ) : (
          <AxisLabel $color="textPrimary">{describeMarker(markerS)}</AxisLabel>
        )}
        <AxisLabel $grow $align="right">
          {formatClock(durationS)}
        </AxisLabel>
      </Row>
    </Column>
  );
}

/** At a larger font scale, the three labels of a long ride would touch. */
const AxisLabel = styled(Footnote).attrs({
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})``;
