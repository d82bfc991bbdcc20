import type { ReactElement } from 'react';
import { playlistTitleSchema, type Playlist } from '../model/playlist';
import { useStores } from '../stores/StoresContext';
import { NameSheet } from './NameSheet';

interface RenameSheetProps {
  playlist: Pick<Playlist, 'id' | 'title'>;
  onClose(): void;
}

export function RenameSheet({
  playlist,
  onClose,
}: RenameSheetProps): ReactElement {
  const { playlistEditor } = useStores();
  return (
    <NameSheet
      title="Rename playlist"
      initialName={playlist.title}
      schema={playlistTitleSchema}
      onSave={title => playlistEditor.renamePlaylist(playlist.id, title)}
      onClose={onClose}
    />
  );
}
