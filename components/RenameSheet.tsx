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

  /** The sheet also closes when another device has deleted the playlist. */
  function saveTitle(title: string): boolean {
    const isDeleted = !playlistEditor.findPlaylist(playlist.id);
    return isDeleted || playlistEditor.renamePlaylist(playlist.id, title);
  }

  return (
    <NameSheet
      title="Rename playlist"
      initialName={playlist.title}
      schema={playlistTitleSchema}
      onSave={saveTitle}
      onClose={onClose}
    />
  );
}
