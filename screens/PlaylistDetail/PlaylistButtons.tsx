import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastHost';
import type { Playlist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { ExportSheet } from '../Export/ExportSheet';
import { useStartListening } from '../Listen/useStartListening';
import { ShareSheet } from '../Share/ShareSheet';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';

interface PlaylistButtonsProps {
  playlist: Playlist;
  onReplaceSongs(songIds: string[]): void;
}

export function PlaylistButtons({
  playlist,
  onReplaceSongs,
}: PlaylistButtonsProps): ReactElement {
  const { playlistEditor, session, shelf } = useStores();
  const isSaved = useStore(shelf, state => playlist.id in state.playlists);
  const requireSignIn = useRequireSignIn();
  const startListening = useStartListening();
  const [openSheet, setOpenSheet] = useState<'share' | 'export' | null>(null);
  const isEmpty = playlist.tracks.length === 0;

  async function savePlaylist(): Promise<void> {
    // With an expired sign-in, the playlist is saved on the device and syncs later.
    const hasAccount =
      session.getState().user !== null || (await requireSignIn('save'));
    if (hasAccount && playlistEditor.savePlaylist(playlist.id)) {
      showToast('Saved to your Shelf');
    }
  }

  async function sharePlaylist(): Promise<void> {
    if (
      (await requireSignIn('share')) &&
      playlistEditor.savePlaylist(playlist.id)
    ) {
      setOpenSheet('share');
    }
  }

  return (
    <ButtonRow>
      <Button
        grow
        variant="primary"
        icon="play"
        label="Listen"
        disabled={isEmpty}
        onPress={() => startListening(playlist)}
      />
      {!isSaved && (
        <Button
          grow
          icon="bookmark-outline"
          label="Save"
          disabled={isEmpty}
          onPress={savePlaylist}
        />
      )}
      <IconButton
        variant="outlined"
        icon="share-variant-outline"
        label="Share"
        disabled={isEmpty && !isSaved}
        onPress={sharePlaylist}
      />
      <IconButton
        variant="outlined"
        icon="export-variant"
        label="Export"
        disabled={isEmpty}
        onPress={() => setOpenSheet('export')}
      />
      {openSheet === 'share' && (
        <ShareSheet
          playlistId={playlist.id}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'export' && (
        <ExportSheet
          playlist={playlist}
          onReplaceSongs={onReplaceSongs}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ButtonRow>
  );
}
