import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { AxisLabels } from '../../../components/golf/AxisLabels';
import { useMeasuredWidth } from '../../../components/useMeasuredWidth';
import {
  calculateSwingDuration,
  calculateSwingRhythm,
} from '../../../domain/golf/swingTempo';
import { formatSeconds } from '../../../domain/golf/swingText';
import type { SwingTempo } from '../../../model/swing';
import { OPACITIES, SIZES } from '../../../theme/themes';

const HEIGHT = 60;
const BASELINE_Y = 46;
const INSET_X = 30;
const BACKSWING_ARC_HEIGHT = 40;
const DOWNSWING_ARC_HEIGHT = 24;
const STROKE_WIDTH = 3;
const BEAT_RADIUS = 4;
const EVENT_RADIUS = 7;
const BALL_RADIUS = 10;
/** Keeps the label of the top clear of its neighbours. */
const LABEL_DISTANCE = 46;

function createArcPath(startX: number, endX: number, height: number): string {
  return `M${startX} ${BASELINE_Y}Q${(startX + endX) / 2} ${BASELINE_Y - 2 * height} ${endX} ${BASELINE_Y}`;
}

/** The backswing and downswing as arcs over the song's beats. A ball traces each new swing in real time. */
export function BeatDiagram({ swing }: { swing: SwingTempo }): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const { beatCount } = calculateSwingRhythm(swing);
  const durationS = calculateSwingDuration(swing);
  const topFraction = swing.backswingS / durationS;
  const length = Math.max(0, width - 2 * INSET_X);
  const topX = INSET_X + topFraction * length;
  const impactX = INSET_X + length;

  const progress = useSharedValue(1);
  useEffect(() => {
    progress.set(0);
    progress.set(
      withTiming(1, { duration: durationS * 1000, easing: Easing.linear }),
    );
  }, [progress, durationS, topFraction]);
  const ballStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const isBackswing = fraction < topFraction;
    const arcFraction = isBackswing
      ? fraction / topFraction
      : (fraction - topFraction) / (1 - topFraction);
    const arcHeight = isBackswing ? BACKSWING_ARC_HEIGHT : DOWNSWING_ARC_HEIGHT;
    return {
      transform: [
        { translateX: fraction * length },
        { translateY: -4 * arcHeight * arcFraction * (1 - arcFraction) },
      ],
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`Top ${formatSeconds(swing.backswingS)} after takeaway, impact ${formatSeconds(swing.downswingS)} after the top`}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={INSET_X}
          x2={impactX}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.outline}
          strokeWidth={SIZES.hairline}
          opacity={OPACITIES.disabled}
        />
        {Array.from({ length: Math.floor(beatCount) }, (_, beatIndex) => (
          <Circle
            key={beatIndex}
            cx={INSET_X + (beatIndex / beatCount) * length}
            cy={BASELINE_Y}
            r={BEAT_RADIUS}
            fill={colors.textSecondary}
          />
        ))}
        <Path
          d={createArcPath(INSET_X, topX, BACKSWING_ARC_HEIGHT)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
        />
        <Path
          d={createArcPath(topX, impactX, DOWNSWING_ARC_HEIGHT)}
          fill="none"
          stroke={colors.highlight}
          strokeWidth={STROKE_WIDTH}
        />
        <Circle
          cx={INSET_X}
          cy={BASELINE_Y}
          r={EVENT_RADIUS}
          fill={colors.accent}
        />
        <Circle
          cx={topX}
          cy={BASELINE_Y}
          r={EVENT_RADIUS}
          fill={colors.accent}
        />
        <Circle
          cx={impactX}
          cy={BASELINE_Y}
          r={EVENT_RADIUS}
          fill={colors.highlight}
        />
      </Svg>
      <BallOrigin>
        <Animated.View style={ballStyle}>
          <Ball />
        </Animated.View>
      </BallOrigin>
      <AxisLabels
        labels={[
          { text: 'Takeaway', x: INSET_X },
          { text: 'Top', x: Math.min(topX, impactX - LABEL_DISTANCE) },
          { text: 'Impact', x: impactX, color: 'highlight' },
        ]}
      />
    </View>
  );
}

const BallOrigin = styled.View`
  position: absolute;
  top: ${BASELINE_Y - BALL_RADIUS}px;
  left: ${INSET_X - BALL_RADIUS}px;
`;

const Ball = styled.View`
  width: ${2 * BALL_RADIUS}px;
  height: ${2 * BALL_RADIUS}px;
  border-radius: ${BALL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.highlight};
`;
