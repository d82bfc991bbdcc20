import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { DURATIONS_MS, SPACING } from '../theme/themes';

const STAGGER_MS = 30;
const LAST_ORDER = 10;
const TOTAL_DURATION_MS = LAST_ORDER * STAGGER_MS + DURATIONS_MS.standard;
const ZOOM_FRACTION = 0.2;

const ElapsedTimeContext = createContext<SharedValue<number> | null>(null);

/** Plays each Entrance below it once, on mount. They share one clock, so a row that mounts later is already in place. */
export function EntranceSequence({
  isEnabled,
  children,
}: PropsWithChildren<{ isEnabled: boolean }>): ReactElement {
  const isAnimated = !useReducedMotion() && isEnabled;
  const elapsedMs = useSharedValue(isAnimated ? 0 : TOTAL_DURATION_MS);
  useEffect(
    () =>
      elapsedMs.set(
        withTiming(TOTAL_DURATION_MS, {
          duration: TOTAL_DURATION_MS,
          easing: Easing.linear,
        }),
      ),
    [elapsedMs],
  );
  return <ElapsedTimeContext value={elapsedMs}>{children}</ElapsedTimeContext>;
}

interface EntranceProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Its position in the sequence, from 0. */
  order: number;
  motion?: 'rise' | 'zoom';
}

/** A view that fades in during an EntranceSequence, and is static outside one. */
export function Entrance({
  order,
  motion = 'rise',
  style,
  children,
}: EntranceProps): ReactElement {
  const elapsedMs = useContext(ElapsedTimeContext);
  const delayMs = Math.min(order, LAST_ORDER) * STAGGER_MS;
  const entranceStyle = useAnimatedStyle(() => {
    const timeMs = (elapsedMs?.get() ?? TOTAL_DURATION_MS) - delayMs;
    const remainder = (1 - clamp(timeMs / DURATIONS_MS.standard, 0, 1)) ** 3;
    return {
      opacity: 1 - remainder,
      transform: [
        motion === 'rise'
          ? { translateY: remainder * SPACING.lg }
          : { scale: 1 - remainder * ZOOM_FRACTION },
      ],
    };
  });
  return (
    <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>
  );
}
