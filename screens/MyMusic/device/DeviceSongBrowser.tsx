import { useMemo, useState, type ReactElement } from 'react';
import { SearchableList } from '../../../components/SearchableList';
import { TempoFitCard } from '../../../components/taste/TempoFitCard';
import { convertToSong } from '../../../domain/music/convertToSong';
import { isReadySong } from '../../../domain/music/deviceSongStatus';
import { getSongSearchText } from '../../../domain/music/searchDeviceSongs';
import type { DeviceSong } from '../../../model/deviceSong';
import { DeviceSongRow } from './DeviceSongRow';
import { EditDeviceSongSheet } from './EditDeviceSongSheet';
import { LibraryStatus } from './LibraryStatus';
import { ProblemNotice } from './ProblemNotice';
import { RemoveSongsSheet } from './RemoveSongsSheet';

/** Lists the playable `songs` or, on request, those that have a problem. */
export function DeviceSongBrowser({
  songs,
}: {
  songs: DeviceSong[];
}): ReactElement {
  const [isReviewRequested, setIsReviewRequested] = useState(false);
  const [expandedSongId, setExpandedSongId] = useState<string | null>(null);
  const [editedSong, setEditedSong] = useState<DeviceSong | null>(null);
  const [songsToRemove, setSongsToRemove] = useState<DeviceSong[]>([]);
  const playableSongs = useMemo(
    () => songs.filter(song => !song.problem),
    [songs],
  );
  const readySongs = useMemo(
    () => songs.filter(isReadySong).map(convertToSong),
    [songs],
  );
  const problemSongs = useMemo(
    () => songs.filter(song => song.problem),
    [songs],
  );
  const isReviewing =
    problemSongs.length > 0 &&
    (isReviewRequested || playableSongs.length === 0);

  const header = (
    <>
      {!isReviewing && <TempoFitCard songs={readySongs} canLock />}
      <LibraryStatus />
      <ProblemNotice
        songs={problemSongs}
        isReviewing={isReviewing}
        onToggle={
          playableSongs.length > 0
            ? () => setIsReviewRequested(!isReviewing)
            : undefined
        }
        onRemove={setSongsToRemove}
      />
    </>
  );
  return (
    <>
      <SearchableList
        items={isReviewing ? problemSongs : playableSongs}
        searchLabel="Search my music"
        getSearchText={getSongSearchText}
        header={header}
        renderItem={song => (
          <DeviceSongRow
            song={song}
            expandedSongId={expandedSongId}
            onExpand={setExpandedSongId}
            onEdit={setEditedSong}
            onRemove={setSongsToRemove}
          />
        )}
      />
      {editedSong && (
        <EditDeviceSongSheet
          song={editedSong}
          onClose={() => setEditedSong(null)}
        />
      )}
      {songsToRemove.length > 0 && (
        <RemoveSongsSheet
          songs={songsToRemove}
          onClose={() => setSongsToRemove([])}
        />
      )}
    </>
  );
}
