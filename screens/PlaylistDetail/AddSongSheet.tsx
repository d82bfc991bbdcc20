import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { SearchSheet } from '../../components/SearchSheet';
import { SongRow } from '../../components/SongRow';
import { describeSegment } from '../../domain/format/segmentText';
import {
  findAdditionError,
  findPlacement,
} from '../../domain/playlist/addSongs';
import { findSegment } from '../../domain/playlist/TempoTarget';
import type { Playlist } from '../../model/playlist';
import type { Song } from '../../model/song';
import { useSongSearch } from '../../stores/catalogQueries';
import {
  useDeviceSongSearch,
  useFittingDeviceSongs,
} from '../../stores/music/deviceMusicQueries';
import { useFittingLikedSongs } from '../../stores/useFittingLikedSongs';
import { createPlacementNote } from './tempoFitNotes';

interface AddSongSheetProps {
  playlist: Playlist;
  /** Null lets the song go where it fits best. */
  segmentRef: number | null;
  onAdd(song: Song, segmentRef: number | null): void;
  onClose(): void;
}

/** A song search whose results say how they fit the playlist's target. */
export function AddSongSheet({
  playlist,
  segmentRef,
  onAdd,
  onClose,
}: AddSongSheetProps): ReactElement {
  const likedSongs = useFittingLikedSongs(playlist);
  const deviceSongs = useFittingDeviceSongs(playlist);
  const { deviceSongsOnly } = playlist.tuning;
  const segment = findSegment(playlist, segmentRef);

  function addSong(song: Song): void {
    onClose();
    onAdd(song, segmentRef);
  }

  function renderSong(song: Song): ReactElement {
    const placement = findPlacement(playlist, song, segmentRef);
    const canAdd = findAdditionError(playlist, song) === null;
    return (
      <SongRow
        key={song.id}
        song={song}
        matchedBpm={placement.matchedBpm}
        note={createPlacementNote(playlist, song, segmentRef)}
        onPress={canAdd ? () => addSong(song) : undefined}
      >
        <IconButton
          icon="plus"
          color="accent"
          label={`Add ${song.title}`}
          disabled={!canAdd}
          onPress={() => addSong(song)}
        />
      </SongRow>
    );
  }

  return (
    <SearchSheet
      title={segment ? `Add to ${describeSegment(segment)}` : 'Add a song'}
      searchLabel="Song or artist"
      useSearch={deviceSongsOnly ? useDeviceSongSearch : useSongSearch}
      renderResult={renderSong}
      suggestions={
        deviceSongsOnly
          ? { title: 'From your music', results: deviceSongs }
          : { title: 'From your likes', results: likedSongs }
      }
      onClose={onClose}
    />
  );
}
