import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { RenameSheet } from '../../components/RenameSheet';
import { useToasts } from '../../components/useToasts';
import type { SavedPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { ShareSheet } from '../Share/ShareSheet';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';

interface PlaylistMenu {
  /** Its identity is stable. */
  openMenu(playlist: SavedPlaylist): void;
  /** The menu, or the sheet that it opened. */
  sheet: ReactElement;
}

export function usePlaylistMenu(): PlaylistMenu {
  const { showToast, showUndoToast } = useToasts();
  const { shelf, sync } = useStores();
  const requireSignIn = useRequireSignIn();
  const [menuPlaylist, setMenuPlaylist] = useState<SavedPlaylist | null>(null);
  const [renamedPlaylist, setRenamedPlaylist] = useState<SavedPlaylist | null>(
    null,
  );
  const [sharedPlaylistId, setSharedPlaylistId] = useState<string | null>(null);

  async function sharePlaylist({ id }: SavedPlaylist): Promise<void> {
    if (await requireSignIn('share')) {
      setSharedPlaylistId(id);
    }
  }

  function deletePlaylist({ id, title, shareId }: SavedPlaylist): void {
    const undoDeletion = shelf.getState().deletePlaylist(id);
    if (!undoDeletion) {
      return;
    }
    const linkText = ['idle', 'syncing'].includes(sync.getState().status)
      ? 'Turning off its link.'
      : 'Its link works until you sync.';
    showUndoToast(`Deleted “${title}”${shareId ? `. ${linkText}` : ''}`, () => {
      const restoredId = undoDeletion();
      if (shareId && restoredId && restoredId !== id) {
        showToast(`“${title}” is back. Share it again for a new link.`);
      }
    });
  }

  const sheet = (
    <>
      {menuPlaylist && (
        <ActionSheet
          title={menuPlaylist.title}
          actions={[
            {
              icon: 'pencil-outline',
              label: 'Rename',
              onPress: () => setRenamedPlaylist(menuPlaylist),
            },
            {
              icon: 'share-variant-outline',
              label: 'Share',
              onPress: () => sharePlaylist(menuPlaylist),
            },
            {
              icon: 'trash-can-outline',
              label: 'Delete',
              color: 'error',
              onPress: () => deletePlaylist(menuPlaylist),
            },
          ]}
          onClose={() => setMenuPlaylist(null)}
        />
      )}
      {renamedPlaylist && (
        <RenameSheet
          playlist={renamedPlaylist}
          onClose={() => setRenamedPlaylist(null)}
        />
      )}
      {sharedPlaylistId && (
        <ShareSheet
          playlistId={sharedPlaylistId}
          onClose={() => setSharedPlaylistId(null)}
        />
      )}
    </>
  );
  return { openMenu: setMenuPlaylist, sheet };
}
