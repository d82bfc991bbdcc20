import { useState, type ReactElement } from 'react';
import { DividedList, ListRowFrame } from '../../components/ListRow';
import { PlaylistCover } from '../../components/PlaylistCover';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { findAdditionError } from '../../domain/playlist/addSongs';
import { sortPlaylists } from '../../domain/shelf/sortPlaylists';
import { normalizeText } from '../../domain/song/normalizeText';
import type { Playlist } from '../../model/playlist';
import type { Song } from '../../model/song';
import { Column } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { createPlacementNote } from './tempoFitNotes';
import { usePlaylistEdits } from './usePlaylistEdits';

/** A sheet is not virtualised, so further playlists are reached by search. */
const MAX_ROW_COUNT = 20;

interface AddToPlaylistSheetProps {
  song: Song;
  playlists: Playlist[];
  onClose(): void;
}

/** Lists `playlists`, the last edited first, with how `song` fits each. */
export function AddToPlaylistSheet({
  song,
  playlists,
  onClose,
}: AddToPlaylistSheetProps): ReactElement {
  const [text, setText] = useState('');
  const hasSearch = playlists.length > MAX_ROW_COUNT;
  const matches = sortPlaylists(playlists, 'recent').filter(({ title }) =>
    normalizeText(title).includes(normalizeText(text)),
  );

  return (
    <Sheet title="Add to a playlist" isFullHeight={hasSearch} onClose={onClose}>
      {hasSearch && (
        <SearchField label="Search playlists" value={text} onChange={setText} />
      )}
      <DividedList>
        {matches.slice(0, MAX_ROW_COUNT).map(playlist => (
          <PlaylistOption
            key={playlist.id}
            playlist={playlist}
            song={song}
            onAdded={onClose}
          />
        ))}
      </DividedList>
      {matches.length === 0 && (
        <Caption $align="center">No playlist has that name.</Caption>
      )}
    </Sheet>
  );
}

interface PlaylistOptionProps {
  playlist: Playlist;
  song: Song;
  onAdded(): void;
}

function PlaylistOption({
  playlist,
  song,
  onAdded,
}: PlaylistOptionProps): ReactElement {
  const { edits } = usePlaylistEdits(playlist.id);
  const note = createPlacementNote(playlist, song, null);

  function addSong(): void {
    edits.addSong(song, null);
    onAdded();
  }

  return (
    <ListRowFrame
      aria-label={`${playlist.title}, ${note.text}`}
      disabled={findAdditionError(playlist, song) !== null}
      onPress={addSong}
    >
      <PlaylistCover tracks={playlist.tracks} size={SIZES.coverMedium} />
      <Column $grow>
        <Body $weight="medium" numberOfLines={1}>
          {playlist.title}
        </Body>
        <Caption $color={note.color}>{note.text}</Caption>
      </Column>
    </ListRowFrame>
  );
}
