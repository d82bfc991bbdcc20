import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { METHOD_ICONS } from '../../components/golf/swingOptions';
import { Icon, type IconName } from '../../components/Icon';
import type { CaptureMethod, SwingKind } from '../../model/swing';
import type { CapturePhase } from '../../stores/golf/CaptureState';
import { COUNTDOWN_S } from '../../stores/golf/captureTones';
import type { ColorName } from '../../theme/colors';
import { Label, Numeral } from '../../theme/text';
import { DURATIONS_MS, SPACING } from '../../theme/themes';
import { SWING_TITLES } from './captureText';

/** The ring is drawn in a square of 100 units around the origin. */
const VIEW_BOX = '-50 -50 100 100';
const STROKE_WIDTH = 5;
const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Fractions of the diameter. */
const ICON_SCALE = 0.32;
const UNLABELLED_ICON_SCALE = 0.5;
const NUMERAL_SCALE = 0.6;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface PhaseRingProps {
  phase: CapturePhase;
  method: CaptureMethod;
  kind: SwingKind;
  diameter: number;
}

interface RingContent {
  /** Without an icon, `text` is a large numeral. */
  icon?: IconName;
  text: string;
  color: ColorName;
  fraction: number;
}

function getRingContent({ phase, method, kind }: PhaseRingProps): RingContent {
  switch (phase.name) {
    case 'connecting':
      return {
        icon: METHOD_ICONS[method],
        text: 'Connecting…',
        color: 'accent',
        fraction: 0,
      };
    case 'positioning':
      return {
        icon: 'shoe-print',
        text: 'Get set',
        color: 'accent',
        fraction: 1,
      };
    case 'countdown':
      return {
        text: String(phase.remainingS),
        color: 'accent',
        fraction: phase.remainingS / COUNTDOWN_S,
      };
    case 'recording':
      return {
        icon: 'golf',
        text: `${SWING_TITLES[kind]} now`,
        color: 'highlight',
        fraction: 1,
      };
    case 'captured':
      return {
        icon: 'check-bold',
        text: 'Got it',
        color: 'success',
        fraction: 1,
      };
    case 'missed':
      return { icon: 'restore', text: 'Missed', color: 'warning', fraction: 1 };
    default:
      return {
        icon: METHOD_ICONS[method],
        text: 'Ready',
        color: 'accent',
        fraction: 0,
      };
  }
}

/** The countdown, and the state of the capture before and after it. */
export function PhaseRing(props: PhaseRingProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, method } = props;
  // Over the camera's preview the ring is small, and the golfer is too far away to read.
  const hasLabel = method !== 'camera';
  const { icon, text, color, fraction } = getRingContent(props);
  const animatedFraction = useSharedValue(fraction);
  useEffect(
    () =>
      animatedFraction.set(
        withTiming(fraction, { duration: DURATIONS_MS.standard }),
      ),
    [animatedFraction, fraction],
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <Frame accessible role="timer" aria-label={text} $diameter={diameter}>
      <Svg viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle
          r={RADIUS}
          fill={colors.accentSurface}
          stroke={colors.surfaceRaised}
          strokeWidth={STROKE_WIDTH}
        />
        <AnimatedCircle
          r={RADIUS}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          transform="rotate(-90)"
          animatedProps={arcProps}
        />
      </Svg>
      {icon ? (
        <>
          <Icon
            name={icon}
            color={color}
            size={(hasLabel ? ICON_SCALE : UNLABELLED_ICON_SCALE) * diameter}
          />
          {hasLabel && <Label allowFontScaling={false}>{text}</Label>}
        </>
      ) : (
        <CountdownNumeral
          allowFontScaling={false}
          $fontSize={NUMERAL_SCALE * diameter}
        >
          {text}
        </CountdownNumeral>
      )}
    </Frame>
  );
}

const Frame = styled.View<{ $diameter: number }>`
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xs}px;
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
`;

const CountdownNumeral = styled(Numeral)<{ $fontSize: number }>`
  font-size: ${({ $fontSize }) => $fontSize}px;
`;
