import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { TEMPO_COLORS } from '../theme/colors';
import { DURATIONS_MS, SIZES } from '../theme/themes';
import { EFFORT_STYLES } from './segmentStyles';
import { describeTempoBars, layOutTempoBars, type TempoBar } from './tempoBars';
import { useMeasuredWidth } from './useMeasuredWidth';
import { useMountProgress } from './useMountProgress';

/** The hexadecimal alpha of a bar that is not the active one. */
const DIMMED_ALPHA = '4D';

interface TempoChartProps {
  bars: TempoBar[];
  /** Dims every other bar. */
  activeIndex?: number;
  height?: number;
}

/** One bar for each track or segment: as wide as its time, and as high and as warm as its tempo or effort. */
export const TempoChart = memo(function TempoChartView({
  bars,
  activeIndex,
  height = SIZES.chartSmall,
}: TempoChartProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const scale = useMountProgress(DURATIONS_MS.standard);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: scale.get() }],
  }));

  // One path per colour keeps the number of native views constant.
  const pathsByColor = new Map<string, string>();
  layOutTempoBars(bars, width, height).forEach(({ path, level }, index) => {
    const isDimmed = activeIndex !== undefined && index !== activeIndex;
    const { effort } = bars[index];
    const ownColor = effort
      ? colors[EFFORT_STYLES[effort].color]
      : TEMPO_COLORS[Math.round(level * (TEMPO_COLORS.length - 1))];
    const color = isDimmed ? `${ownColor}${DIMMED_ALPHA}` : ownColor;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
  });

  return (
    <View
      accessible
      role="img"
      aria-label={describeTempoBars(bars)}
      onLayout={onLayout}
    >
      <Animated.View style={[styles.bars, scaleStyle]}>
        <Svg width={width} height={height}>
          {Array.from(pathsByColor, ([color, path]) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({ bars: { transformOrigin: 'bottom' } });
