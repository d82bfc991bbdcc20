import { useStore } from 'zustand';
import { useStores } from '../../stores/StoresContext';

/** Returns the whole seconds elapsed in the current item. The caller re-renders once a second. */
export function usePositionS(): number {
  return useStore(useStores().player.progress, ({ positionS }) =>
    Math.round(positionS),
  );
}
