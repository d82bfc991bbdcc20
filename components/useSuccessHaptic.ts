import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

/** Plays the success haptic when `isComplete` becomes true, by default on mount. */
export function useSuccessHaptic(isComplete = true): void {
  const { playHaptic } = useServices();
  useEffect(() => {
    if (isComplete) {
      playHaptic?.('success');
    }
  }, [isComplete, playHaptic]);
}
