import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../components/useToasts';
import type { Playlist } from '../../model/playlist';
import { useAudioResolver } from '../../stores/player/useAudioResolver';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { useStartListening } from '../Listen/useStartListening';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';
import { useSavePlaylist } from './useSavePlaylist';

export type SheetName = 'share' | 'defaultExport' | 'exportChoice';

interface PlaylistButtonsProps {
  playlist: Playlist;
  onOpenSheet(sheetName: SheetName): void;
}

export function PlaylistButtons({
  playlist,
  onOpenSheet,
}: PlaylistButtonsProps): ReactElement {
  const { showToast } = useToasts();
  const { playlistEditor, shelf, taste } = useStores();
  const isSaved = useStore(shelf, state => playlist.id in state.playlists);
  const requireSignIn = useRequireSignIn();
  const savePlaylist = useSavePlaylist();
  const startListening = useStartListening();
  const { isNarrow } = useLayoutSize();
  const isEmpty = playlist.tracks.length === 0;

  async function saveToShelf(): Promise<void> {
    if (await savePlaylist(playlist.id)) {
      showToast('Saved to your Shelf');
    }
  }

  async function sharePlaylist(): Promise<void> {
    if (
      (await requireSignIn('share')) &&
      playlistEditor.savePlaylist(playlist.id)
    ) {
      onOpenSheet('share');
    }
  }

  const listenAction = {
    icon: 'play',
    label: 'Listen',
    onPress() {
      startListening(playlist);
      taste.getState().rememberPlaylist(playlist);
    },
  } as const;
  const exportAction = {
    icon: 'export-variant',
    label: 'Export',
    onPress() {
      onOpenSheet('defaultExport');
      taste.getState().rememberPlaylist(playlist);
    },
  } as const;
  const coachAction = {
    label: 'Coach me',
    onPress: () => startListening(playlist, 'coach'),
  };
  const { tracks } = playlist;
  // An export leaves out the user's own songs, so those never count for it.
  const catalogTracks = tracks.filter(track => !track.isPrivate);
  const streamingOnlyCount = useAudioResolver(
    ({ findListenSource }) =>
      catalogTracks
        .map(findListenSource)
        .filter(source => !source || source.isPreview).length,
  );
  const isExportPrimary = streamingOnlyCount > tracks.length / 2;

  return (
    <Column $gap="sm">
      <ButtonRow>
        <Button
          grow
          variant="primary"
          disabled={isEmpty}
          {...(isExportPrimary ? exportAction : listenAction)}
        />
        {!isSaved && (
          <Button
            grow
            icon="bookmark-outline"
            label="Save"
            disabled={isEmpty}
            onPress={saveToShelf}
          />
        )}
        <ButtonRow>
          <IconButton
            variant="outlined"
            icon="share-variant-outline"
            label="Share"
            disabled={isEmpty && !isSaved}
            onPress={sharePlaylist}
          />
          <IconButton
            variant="outlined"
            disabled={isEmpty}
            {...(isExportPrimary ? listenAction : exportAction)}
          />
        </ButtonRow>
        {isExportPrimary && isNarrow && <Button grow {...coachAction} />}
      </ButtonRow>
      {isExportPrimary && (
        <Row $gap="md">
          <Caption $grow>
            {`${streamingOnlyCount === tracks.length ? 'These songs' : 'Most songs'} play in full only in your streaming service.`}
          </Caption>
          {!isNarrow && <TextButton {...coachAction} />}
        </Row>
      )}
    </Column>
  );
}
