import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/themes';

const MILLISECONDS_PER_MINUTE = 60_000;
const PEAK_SCALE = 1.03;
const ATTACK_DURATION_MS = 70;

export const IsGeneratingContext = createContext(false);

interface GenerationPulseProps extends PropsWithChildren {
  bpm: number;
}

/** Pulses a mode's number or chart at `bpm` while a playlist is generated. Reanimated skips it under Reduce Motion. */
export function GenerationPulse({
  bpm,
  children,
}: GenerationPulseProps): ReactElement {
  const isGenerating = useContext(IsGeneratingContext);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (!isGenerating) {
      return undefined;
    }
    const beat = withSequence(
      withTiming(PEAK_SCALE, { duration: ATTACK_DURATION_MS }),
      withTiming(1, {
        duration: MILLISECONDS_PER_MINUTE / bpm - ATTACK_DURATION_MS,
        easing: Easing.out(Easing.quad),
      }),
    );
    scale.set(withRepeat(beat, -1));
    return () => scale.set(withTiming(1, { duration: DURATIONS_MS.quick }));
  }, [bpm, isGenerating, scale]);

  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Animated.View testID="generation-pulse" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}
