import { useStores } from '../../stores/StoresContext';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';

/** Returns a function that saves a playlist to the Shelf, after a guest signs in. It resolves to whether it did. */
export function useSavePlaylist(): (playlistId: string) => Promise<boolean> {
  const { playlistEditor, session } = useStores();
  const requireSignIn = useRequireSignIn();
  return async playlistId => {
    // With an expired sign-in, the playlist is saved on the device and syncs later.
    const hasAccount =
      session.getState().user !== null || (await requireSignIn('save'));
    return hasAccount && playlistEditor.savePlaylist(playlistId);
  };
}
