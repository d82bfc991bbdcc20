import { memo, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { ExpandableSongRow } from '../../../components/ExpandableSongRow';
import { IconButton } from '../../../components/IconButton';
import { TasteRow } from '../../../components/taste/TasteRow';
import { describeSongStatus } from '../../../domain/format/deviceMusicText';
import { convertToSong } from '../../../domain/music/convertToSong';
import {
  isReadySong,
  isRemovableSong,
} from '../../../domain/music/deviceSongStatus';
import type { DeviceSong } from '../../../model/deviceSong';
import { AddToPlaylistButton } from '../../PlaylistDetail/AddToPlaylistButton';

const TOO_SHORT_NOTE = {
  text: 'Under a minute, so Build skips it',
  color: 'textSecondary',
} as const;

interface DeviceSongRowProps {
  song: DeviceSong;
  expandedSongId: string | null;
  onExpand(songId: string | null): void;
  onEdit(song: DeviceSong): void;
  onRemove(songs: DeviceSong[]): void;
}

/** A song with its tempo, or with the reason why it has none. */
export const DeviceSongRow = memo(function DeviceSongRowView({
  song: deviceSong,
  expandedSongId,
  onExpand,
  onEdit,
  onRemove,
}: DeviceSongRowProps): ReactElement {
  const { id, title, problem } = deviceSong;
  const removeButton = isRemovableSong(deviceSong) && (
    <IconButton
      variant={isReadySong(deviceSong) ? 'danger' : undefined}
      icon="trash-can-outline"
      label={`Remove ${title}`}
      onPress={() => onRemove([deviceSong])}
    />
  );

  if (!isReadySong(deviceSong)) {
    return (
      <TasteRow
        kind="song"
        id={id}
        name={title}
        detail={describeSongStatus(deviceSong)}
      >
        {!problem && (
          <IconButton
            icon="pencil-outline"
            label={`Edit ${title}`}
            onPress={() => onEdit(deviceSong)}
          />
        )}
        {removeButton}
      </TasteRow>
    );
  }
  const song = convertToSong(deviceSong);
  return (
    <ExpandableSongRow
      song={song}
      note={song.isPlaylistEligible ? undefined : TOO_SHORT_NOTE}
      expandedSongId={expandedSongId}
      onExpand={onExpand}
    >
      <ButtonRow>
        <AddToPlaylistButton song={song} />
        <Button grow label="Edit" onPress={() => onEdit(deviceSong)} />
        {removeButton}
      </ButtonRow>
    </ExpandableSongRow>
  );
});
