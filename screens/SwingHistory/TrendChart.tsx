import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import {
  getPresetDuration,
  SWING_PRESETS,
} from '../../domain/golf/swingPresets';
import { formatSeconds, PRESET_NAMES } from '../../domain/golf/swingText';
import { getFontFamily } from '../../theme/getFontFamily';
import { FONT_SIZES, SIZES } from '../../theme/themes';

const HEIGHT = 140;
const INSET = 10;
const LABEL_WIDTH = 52;
const LABEL_BASELINE_OFFSET = 4;
const STROKE_WIDTH = 3;
const POINT_RADIUS = 4;
const LATEST_POINT_RADIUS = 7;

/** The time to impact of two or more measures, oldest first, among the lines of the presets. */
export function TrendChart({
  durationsS,
}: {
  durationsS: number[];
}): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const minimumS = Math.min(getPresetDuration('quick'), ...durationsS);
  const maximumS = Math.max(getPresetDuration('smooth'), ...durationsS);
  const getY = (durationS: number): number =>
    INSET +
    ((maximumS - durationS) / (maximumS - minimumS)) * (HEIGHT - 2 * INSET);
  const points = durationsS.map((durationS, index) => ({
    x:
      LABEL_WIDTH +
      INSET +
      (index / (durationsS.length - 1)) * (width - LABEL_WIDTH - 2 * INSET),
    y: getY(durationS),
  }));
  const presetDistance =
    getY(getPresetDuration('tour')) - getY(getPresetDuration('smooth'));
  const presets =
    presetDistance >= FONT_SIZES.footnote ? SWING_PRESETS : (['tour'] as const);

  return (
    <View
      accessible
      role="img"
      aria-label={`Time to impact, oldest first: ${durationsS.map(formatSeconds).join(', ')}`}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT}>
        {presets.map(preset => (
          <G
            key={preset}
            transform={`translate(0 ${getY(getPresetDuration(preset))})`}
          >
            <Text
              y={LABEL_BASELINE_OFFSET}
              fill={colors.textSecondary}
              fontFamily={getFontFamily('medium')}
              fontSize={FONT_SIZES.footnote}
            >
              {PRESET_NAMES[preset]}
            </Text>
            <Line
              x1={LABEL_WIDTH}
              x2={width}
              stroke={colors.surfaceRaised}
              strokeWidth={SIZES.border}
            />
          </G>
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }, index) => {
          const isLatest = index === points.length - 1;
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={isLatest ? LATEST_POINT_RADIUS : POINT_RADIUS}
              fill={isLatest ? colors.highlight : colors.accent}
            />
          );
        })}
      </Svg>
    </View>
  );
}
