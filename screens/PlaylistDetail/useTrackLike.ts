import { useStore } from 'zustand';
import { useToasts } from '../../components/useToasts';
import { formatTracks } from '../../domain/format/playlistEditText';
import { getSongVerdict } from '../../domain/taste/UserTaste';
import type { Track } from '../../model/track';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';

export function useTrackLike(track: Track): {
  isLiked: boolean;
  toggleLike(): void;
} {
  const { playHaptic } = useServices();
  const { showUndoToast } = useToasts();
  const { taste } = useStores();
  const isLiked = useStore(
    taste,
    state => getSongVerdict(state, track.songId) === 'liked',
  );

  function toggleLike(): void {
    const undoRating = taste
      .getState()
      .rateSong({ ...track, id: track.songId }, isLiked ? 'neutral' : 'liked');
    const title = formatTracks([track]);
    if (undoRating) {
      playHaptic?.('impact');
      showUndoToast(
        isLiked ? `Removed ${title} from your likes` : `Liked ${title}`,
        undoRating,
      );
    }
  }

  return { isLiked, toggleLike };
}
