import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { SearchableList } from '../../../components/SearchableList';
import { SkeletonRows } from '../../../components/Skeleton';
import { TempoFitCard } from '../../../components/taste/TempoFitCard';
import { convertToSong } from '../../../domain/music/convertToSong';
import { isReadySong } from '../../../domain/music/deviceSongStatus';
import { getSongSearchText } from '../../../domain/music/searchDeviceSongs';
import type { DeviceSong } from '../../../model/deviceSong';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { Caption } from '../../../theme/text';
import { DeviceSongRow } from './DeviceSongRow';
import { EditDeviceSongSheet } from './EditDeviceSongSheet';
import { LibraryStatus } from './LibraryStatus';
import { ProblemNotice } from './ProblemNotice';
import { RemoveSongsSheet } from './RemoveSongsSheet';
import { SCAN_TEXTS } from './scanText';
import { useScanActions } from './useScanActions';

/** The songs on this device. It rescans when it opens and when the app returns to the foreground. */
export function DeviceSongList(): ReactElement {
  const { foregroundMonitor, musicFiles } = useServices();
  const { deviceMusic, musicScan } = useStores();
  const { rescanFiles } = useScanActions();
  const songs = useStore(deviceMusic, state => state.songs);
  const isLoaded = useStore(deviceMusic, state => state.isLoaded);
  const isLoading = useStore(
    musicScan,
    ({ progress, hasFailed }) => progress !== null || !(isLoaded || hasFailed),
  );

  useEffect(() => {
    rescanFiles();
    return foregroundMonitor.subscribe(isActive => isActive && rescanFiles());
  }, [foregroundMonitor, rescanFiles]);

  if (songs.length > 0) {
    return <SongBrowser songs={songs} />;
  }
  return (
    <ScrollPanel>
      <LibraryStatus />
      {isLoading ? (
        <SkeletonRows label="Loading songs" />
      ) : (
        <EmptyState
          illustration="music-box-multiple-outline"
          title="Run to your own music"
          message="Instep finds the tempo of each song, then builds and plays with no account and no signal. Your files stay on this device."
        >
          {musicFiles.scanLocation && (
            <Caption $align="center">
              {SCAN_TEXTS[musicFiles.scanLocation].detail}
            </Caption>
          )}
        </EmptyState>
      )}
    </ScrollPanel>
  );
}

function SongBrowser({ songs }: { songs: DeviceSong[] }): ReactElement {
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
