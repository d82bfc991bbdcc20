import { useQuery } from '@tanstack/react-query';
import type { ApplePreview } from '../../model/export';
import type { Song } from '../../model/song';
import { useStores } from '../StoresContext';

/**
 * Returns Apple Music's preview of a catalogue song without audio. It stays in memory and is never
 * copied into a Track, so Listen and the stored playlist cannot use it.
 */
export function useApplePreview(
  song: Pick<Song, 'id' | 'previewUrl' | 'audioUrl' | 'isPrivate'>,
): ApplePreview | null {
  const { loadApplePreview } = useStores().streamingExport.getState();
  const isEligible = !song.previewUrl && !song.audioUrl && !song.isPrivate;
  const { data = null } = useQuery({
    queryKey: ['applePreview', song.id],
    queryFn: () => loadApplePreview(song.id),
    enabled: isEligible,
    staleTime: Infinity,
  });
  return isEligible ? data : null;
}
