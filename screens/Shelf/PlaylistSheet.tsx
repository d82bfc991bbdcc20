import type { ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { RenameSheet } from '../../components/RenameSheet';
import { useToasts } from '../../components/useToasts';
import type { SavedPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { ShareSheet } from '../Share/ShareSheet';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';

export interface OpenPlaylistSheet {
  name: 'menu' | 'rename' | 'share';
  playlist: SavedPlaylist;
}

interface PlaylistSheetProps extends OpenPlaylistSheet {
  onOpen(sheet: OpenPlaylistSheet): void;
  onClose(): void;
}

/** The menu of a playlist on the Shelf, or a sheet that the menu opens. */
export function PlaylistSheet({
  name,
  playlist,
  onOpen,
  onClose,
}: PlaylistSheetProps): ReactElement {
  const { showToast, showUndoToast } = useToasts();
  const { shelf, sync } = useStores();
  const requireSignIn = useRequireSignIn();
  const { id, title, shareId } = playlist;

  async function sharePlaylist(): Promise<void> {
    if (await requireSignIn('share')) {
      onOpen({ name: 'share', playlist });
    }
  }

  function deletePlaylist(): void {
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

  if (name === 'rename') {
    return <RenameSheet playlist={playlist} onClose={onClose} />;
  }
  if (name === 'share') {
    return <ShareSheet playlistId={id} onClose={onClose} />;
  }
  return (
    <ActionSheet
      title={title}
      actions={[
        {
          icon: 'pencil-outline',
          label: 'Rename',
          onPress: () => onOpen({ name: 'rename', playlist }),
        },
        {
          icon: 'share-variant-outline',
          label: 'Share',
          onPress: sharePlaylist,
        },
        {
          icon: 'trash-can-outline',
          label: 'Delete',
          color: 'error',
          onPress: deletePlaylist,
        },
      ]}
      onClose={onClose}
    />
  );
}
