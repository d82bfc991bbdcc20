import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import { useStores } from '../StoresContext';
import type { AudioResolver } from './AudioResolver';

/** Returns the result of `selector`, and renders again when a change of a song's source alters it. */
export function useAudioResolver<Result>(
  selector: (audioResolver: AudioResolver) => Result,
): Result {
  const { audioResolver } = useStores();
  const stableSelector = useShallow(selector);
  useEffect(() => {
    audioResolver.loadLibrary();
  }, [audioResolver]);
  return useSyncExternalStore(audioResolver.changes.subscribe, () =>
    stableSelector(audioResolver),
  );
}
