import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { AxisLabels } from '../../components/golf/AxisLabels';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import {
  convertToSwingSample,
  type DetectedSwing,
} from '../../domain/golf/DetectedSwing';
import { formatSeconds } from '../../domain/golf/swingText';
import { SWING_EVENTS } from './captureText';

const HEIGHT = 76;
const MARKER_RADIUS = 5;
const STROKE_WIDTH = 2.5;
/** Keeps the label of impact clear of the label of the top. */
const LABEL_DISTANCE = 44;

/** The speed of one swing over time, with its three events. */
export function SwingTrace({ swing }: { swing: DetectedSwing }): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const { backswingS, downswingS } = convertToSwingSample(swing);
  const { trace } = swing;
  const lastPoint = trace[trace.length - 1];
  const values = trace.map(({ value }) => value);
  const maximum = Math.max(...values);
  const valueRange = maximum - Math.min(...values);

  const getX = (timeS: number): number =>
    MARKER_RADIUS +
    ((timeS - trace[0].timeS) / (lastPoint.timeS - trace[0].timeS)) *
      (width - 2 * MARKER_RADIUS);
  const getY = (value: number): number =>
    MARKER_RADIUS +
    ((maximum - value) / valueRange) * (HEIGHT - 2 * MARKER_RADIUS);

  return (
    <View
      accessible
      role="img"
      aria-label={`Trace: backswing ${formatSeconds(backswingS)}, downswing ${formatSeconds(downswingS)}`}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT}>
        <Polyline
          points={trace
            .map(({ timeS, value }) => `${getX(timeS)},${getY(value)}`)
            .join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {SWING_EVENTS.map(({ event }) => {
          const point =
            trace.find(({ timeS }) => timeS >= swing[event]) ?? lastPoint;
          return (
            <Circle
              key={event}
              cx={getX(point.timeS)}
              cy={getY(point.value)}
              r={MARKER_RADIUS}
              fill={
                event === 'impactTimeS' ? colors.highlight : colors.textPrimary
              }
            />
          );
        })}
      </Svg>
      <AxisLabels
        labels={[
          { text: 'Takeaway', x: getX(swing.takeawayTimeS) },
          { text: 'Top', x: getX(swing.topTimeS) },
          {
            text: 'Impact',
            x: Math.max(
              getX(swing.impactTimeS),
              getX(swing.topTimeS) + LABEL_DISTANCE,
            ),
          },
        ]}
      />
    </View>
  );
}
