import { useToasts } from '../../components/useToasts';
import { useStores } from '../../stores/StoresContext';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';

/** Returns a function that downloads a playlist. It saves a draft first, because the next Generate replaces a draft. */
export function useStartDownload(): (playlistId: string) => Promise<void> {
  const { showToast } = useToasts();
  const { downloads, playlistEditor, session } = useStores();
  const requireSignIn = useRequireSignIn();
  return async playlistId => {
    const hasAccount =
      session.getState().user !== null || (await requireSignIn('save'));
    const isSaved = hasAccount && playlistEditor.savePlaylist(playlistId);
    if (isSaved && !downloads.getState().downloadPlaylist(playlistId)) {
      showToast('Not enough space. Free some, then try again.');
    }
  };
}
