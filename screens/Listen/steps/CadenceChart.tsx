import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useMeasuredWidth } from '../../../components/useMeasuredWidth';
import { READING_INTERVAL_S } from '../../../domain/steps/StepReading';
import { Column, Row } from '../../../theme/layout';
import { Footnote, LARGE_TEXT_MAX_SCALE } from '../../../theme/text';
import { SIZES } from '../../../theme/themes';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { layOutCadences, MIN_CHART_READING_COUNT } from './cadenceGeometry';

const CHART_HEIGHT = 96;
const LINE_WIDTH = 3;
const MARKER_RADIUS = 6;

interface CadenceChartProps {
  /** One value a second. Null is a walk or a stop. */
  cadencesSpm: (number | null)[];
  targetSpm: number;
}

/** Renders nothing on a short screen, which needs the space for the controls. */
export function CadenceChart({
  cadencesSpm,
  targetSpm,
}: CadenceChartProps): ReactElement | null {
  const { colors } = useTheme();
  const { isShort } = useLayoutSize();
  const { width, onLayout } = useMeasuredWidth();
  if (isShort) {
    return null;
  }
  const { linePath, targetY, marker } = layOutCadences(cadencesSpm, targetSpm, {
    width,
    height: CHART_HEIGHT,
    inset: MARKER_RADIUS,
  });
  const readingCount = Math.max(cadencesSpm.length, MIN_CHART_READING_COUNT);
  const durationMin = Math.round((readingCount * READING_INTERVAL_S) / 60);
  const labels = [
    `${durationMin} min ago`,
    `- - Target ${Math.round(targetSpm)}`,
    'Now',
  ];
  return (
    <Column
      accessible
      role="img"
      aria-label={`Your cadence over the last ${durationMin} min`}
      $gap="xs"
      onLayout={onLayout}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={targetY}
          y2={targetY}
          stroke={colors.textSecondary}
          strokeWidth={SIZES.hairline}
          strokeDasharray="4 5"
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            fill={colors.highlight}
          />
        )}
      </Svg>
      <Row $justify="space-between">
        {labels.map(label => (
          <Footnote key={label} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {label}
          </Footnote>
        ))}
      </Row>
    </Column>
  );
}
