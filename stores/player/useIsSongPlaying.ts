import { useStore } from 'zustand';
import { useStores } from '../StoresContext';
import { selectIsActive } from './PlaybackState';

/** True while the song plays or loads, as a preview or in Listen. Re-renders only when that changes. */
export function useIsSongPlaying(songId: string): boolean {
  const { listen, preview } = useStores().player;
  const isInPreview = useStore(preview, state => state.songId === songId);
  const isInListen = useStore(
    listen,
    state => selectIsActive(state) && state.item?.track?.songId === songId,
  );
  return isInPreview || isInListen;
}
