import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useMeasuredWidth } from '../../../components/useMeasuredWidth';
import { getShapeBpm } from '../../../domain/playlist/TempoTarget';
import type { Shape } from '../../../model/tempo';
import { DURATIONS_MS, OPACITIES } from '../../../theme/themes';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const HEIGHT = 136;
const MARKER_RADIUS = 6;
const LINE_WIDTH = 4;
const LOWEST_POINT_CLEARANCE = 28;
const LINE_SEGMENT_COUNT = 40;
/** A difference of this many BPM between the ends uses the full height. */
const FULL_HEIGHT_RANGE_BPM = 40;

const PEAK_INDEXES: Record<Shape['curve'], number> = {
  fade: 0,
  bell: LINE_SEGMENT_COUNT / 2,
  rise: LINE_SEGMENT_COUNT,
};

interface ShapeCurveProps {
  shape: Shape;
  /** Read by screen readers. */
  label: string;
}

/** The tempo over time. It morphs on the UI thread when `shape` changes. */
export function ShapeCurve({ shape, label }: ShapeCurveProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const stepWidth = (width - 2 * MARKER_RADIUS) / LINE_SEGMENT_COUNT;

  const yValues = useSharedValue(calculateYValues(shape));
  useEffect(
    () =>
      yValues.set(
        withTiming(calculateYValues(shape), {
          duration: DURATIONS_MS.standard,
        }),
      ),
    [shape, yValues],
  );
  const linePath = useDerivedValue(
    () =>
      `M${yValues
        .get()
        .map((y, index) => `${MARKER_RADIUS + index * stepWidth} ${y}`)
        .join('L')}`,
  );
  const lineProps = useAnimatedProps(() => ({ d: linePath.get() }));
  const areaProps = useAnimatedProps(() => ({
    d: `${linePath.get()}V${HEIGHT}H${MARKER_RADIUS}z`,
  }));

  const peakIndex = PEAK_INDEXES[shape.curve];
  const markerIndexes = [...new Set([0, peakIndex, LINE_SEGMENT_COUNT])];

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient
            id="shapeLine"
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={0}
            y2={HEIGHT - LOWEST_POINT_CLEARANCE}
          >
            <Stop offset={0.1} stopColor={colors.highlight} />
            <Stop offset={1} stopColor={colors.accent} />
          </LinearGradient>
          <LinearGradient
            id="shapeArea"
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={0}
            y2={HEIGHT}
          >
            <Stop
              offset={0}
              stopColor={colors.highlight}
              stopOpacity={OPACITIES.chartFill}
            />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <AnimatedPath animatedProps={areaProps} fill="url(#shapeArea)" />
        <AnimatedPath
          animatedProps={lineProps}
          fill="none"
          stroke="url(#shapeLine)"
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
        {markerIndexes.map(index => (
          <Marker
            key={index}
            index={index}
            x={MARKER_RADIUS + index * stepWidth}
            yValues={yValues}
            color={index === peakIndex ? colors.highlight : colors.accent}
          />
        ))}
      </Svg>
    </View>
  );
}

interface MarkerProps {
  index: number;
  x: number;
  yValues: SharedValue<number[]>;
  color: string;
}

function Marker({ index, x, yValues, color }: MarkerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ cy: yValues.get()[index] }));
  return (
    <AnimatedCircle
      animatedProps={animatedProps}
      cx={x}
      r={MARKER_RADIUS}
      fill={color}
    />
  );
}

function calculateYValues(shape: Shape): number[] {
  return Array.from({ length: LINE_SEGMENT_COUNT + 1 }, (_, index) => {
    const lowestY = HEIGHT - LOWEST_POINT_CLEARANCE;
    const rangeBpm = Math.max(
      Math.abs(shape.endBpm - shape.startBpm),
      FULL_HEIGHT_RANGE_BPM,
    );
    const extraBpm =
      getShapeBpm(shape, index / LINE_SEGMENT_COUNT) -
      Math.min(shape.startBpm, shape.endBpm);
    return lowestY - (extraBpm / rangeBpm) * (lowestY - 2 * MARKER_RADIUS);
  });
}
