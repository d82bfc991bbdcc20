import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { RenameSheet } from '../../components/RenameSheet';
import { formatTuning } from '../../domain/format/tuningText';
import type { Playlist } from '../../model/playlist';
import type { Navigation } from '../../navigation/routes';
import { usePlaylistDownload } from '../../stores/download/usePlaylistDownload';
import { useStartDownload } from '../Download/useStartDownload';

interface PlaylistMenuProps {
  playlist: Playlist;
  onAddSong(): void;
  onRegenerate(): void;
  onExport(): void;
}

export function PlaylistMenu({
  playlist,
  onAddSong,
  onRegenerate,
  onExport,
}: PlaylistMenuProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const canDownload = usePlaylistDownload(playlist)?.status === 'available';
  const startDownload = useStartDownload();
  const downloadAction = {
    icon: 'tray-arrow-down',
    label: 'Download',
    detail: 'Listen without signal',
    onPress: () => startDownload(playlist.id),
  } as const;
  const exportAction = {
    icon: 'export-variant',
    label: 'Export to…',
    detail: 'Another service or a file',
    onPress: onExport,
  } as const;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={playlist.title}
          actions={[
            { icon: 'plus', label: 'Add a song', onPress: onAddSong },
            {
              icon: 'pencil-outline',
              label: 'Rename',
              onPress: () => setOpenSheet('rename'),
            },
            {
              icon: 'autorenew',
              label: 'Regenerate',
              detail: 'New songs at the same tempo',
              onPress: onRegenerate,
            },
            {
              icon: 'tune-variant',
              label: 'Change tuning',
              detail: formatTuning(playlist.tuning),
              onPress: () =>
                navigation.navigate('Tuning', { playlistId: playlist.id }),
            },
            ...(canDownload ? [downloadAction] : []),
            ...(playlist.tracks.length > 0 ? [exportAction] : []),
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'rename' && (
        <RenameSheet playlist={playlist} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
