import { useToasts } from '../../components/useToasts';
import { useStores } from '../../stores/StoresContext';
import { useSavePlaylist } from '../PlaylistDetail/useSavePlaylist';

/** Returns a function that downloads a playlist. It saves a draft first, because the next Generate replaces a draft. */
export function useStartDownload(): (playlistId: string) => Promise<void> {
  const { showToast } = useToasts();
  const { downloads } = useStores();
  const savePlaylist = useSavePlaylist();

  return async playlistId => {
    const isSaved = await savePlaylist(playlistId);
    if (isSaved && !downloads.getState().downloadPlaylist(playlistId)) {
      showToast('Not enough space. Free some, then try again.');
    }
  };
}
