import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { AxisLabels } from '../../components/golf/AxisLabels';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { calculateMeanSwing } from '../../domain/golf/swingMeasure';
import {
  calculateScalePosition,
  findNearestPreset,
  getPresetDuration,
  SWING_PRESETS,
} from '../../domain/golf/swingPresets';
import { calculateSwingDuration } from '../../domain/golf/swingTempo';
import {
  describePresetDifference,
  formatSeconds,
  PRESET_NAMES,
} from '../../domain/golf/swingText';
import type { SwingMeasure } from '../../model/swing';
import { Card, Column } from '../../theme/layout';
import { Caption, Label } from '../../theme/text';
import { SIZES } from '../../theme/themes';

const HEIGHT = 30;
const CENTER_Y = HEIGHT / 2;
const TRACK_WIDTH = 8;
const TICK_RADIUS = 9;
const MARKER_RADIUS = 10;
const INSET_X = 12;

/** Marks the mean time of a measure among the presets, over the range of its swings. */
export function PresetScale({
  measure,
}: {
  measure: SwingMeasure;
}): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const durationsS = measure.swings.map(calculateSwingDuration);
  const meanDurationS = calculateSwingDuration(calculateMeanSwing(measure));
  const nearestName = PRESET_NAMES[findNearestPreset(meanDurationS)];
  const getX = (durationS: number): number =>
    INSET_X + calculateScalePosition(durationS) * (width - 2 * INSET_X);
  const ticks = SWING_PRESETS.map(preset => ({
    text: PRESET_NAMES[preset],
    detail: formatSeconds(getPresetDuration(preset)),
    x: getX(getPresetDuration(preset)),
    color: 'textPrimary' as const,
  }));

  return (
    <Card $padding="md" $gap="md">
      <Column>
        <Label role="heading">Closest to {nearestName}</Label>
        <Caption>
          {describePresetDifference(meanDurationS, measure.kind)}
        </Caption>
      </Column>
      <View
        accessible
        role="img"
        aria-label={`Preset scale: your marker is at ${formatSeconds(meanDurationS)}, closest to ${nearestName}`}
        onLayout={onLayout}
      >
        <AxisLabels
          labels={[{ text: 'You', x: getX(meanDurationS), color: 'accent' }]}
        />
        <Svg width={width} height={HEIGHT}>
          <G transform={`translate(0 ${CENTER_Y})`} strokeLinecap="round">
            <Line
              x1={INSET_X}
              x2={width - INSET_X}
              stroke={colors.surfaceRaised}
              strokeWidth={TRACK_WIDTH}
            />
            <Line
              x1={getX(Math.min(...durationsS))}
              x2={getX(Math.max(...durationsS))}
              stroke={colors.outline}
              strokeWidth={TRACK_WIDTH}
            />
            {ticks.map(({ text, x }) => (
              <Line
                key={text}
                x1={x}
                x2={x}
                y1={-TICK_RADIUS}
                y2={TICK_RADIUS}
                stroke={colors.textSecondary}
                strokeWidth={SIZES.border}
              />
            ))}
            <Circle
              cx={getX(meanDurationS)}
              r={MARKER_RADIUS}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={SIZES.border}
            />
          </G>
        </Svg>
        <AxisLabels labels={ticks} />
      </View>
    </Card>
  );
}
