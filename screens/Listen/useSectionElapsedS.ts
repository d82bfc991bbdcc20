import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';

/** Returns the whole seconds elapsed in the current section. The caller re-renders once a second. */
export function useSectionElapsedS(): number {
  return useStore(useStores().player.progress, ({ sectionElapsedS }) =>
    Math.round(sectionElapsedS),
  );
}
