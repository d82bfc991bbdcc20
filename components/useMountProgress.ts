import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a value that animates from 0 to 1 when the component mounts. */
export function useMountProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: durationMs })),
    [durationMs, progress],
  );
  return progress;
}
