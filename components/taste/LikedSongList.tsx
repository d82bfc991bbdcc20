import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { listLikedSongs } from '../../domain/taste/UserTaste';
import type { ListedSong } from '../../model/rating';
import { useSongs } from '../../stores/catalogQueries';
import { useStores } from '../../stores/StoresContext';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ScrollPanel } from '../ScrollPanel';
import { SearchableList } from '../SearchableList';
import { SongRow } from '../SongRow';
import { useToasts } from '../useToasts';
import { TasteRow } from './TasteRow';
import { TempoFitCard } from './TempoFitCard';

/** The number of rows that share one request for their artwork and previews. */
const PAGE_SIZE = 50;

/** The user's liked songs below a summary of their tempos. It scrolls itself. */
export function LikedSongList(): ReactElement {
  const taste = useStore(useStores().taste);
  const songs = useMemo(() => listLikedSongs(taste), [taste]);
  if (songs.length === 0) {
    return (
      <ScrollPanel>
        <EmptyState
          illustration="heart-outline"
          title="No liked songs yet"
          message="Tap a song in a playlist and choose Like, or bring your library."
        />
      </ScrollPanel>
    );
  }
  return (
    <SearchableList
      items={songs}
      searchLabel="Search liked songs"
      getSearchText={getSearchText}
      header={<TempoFitCard songs={songs} />}
      renderItem={(song, index, visibleSongs) => {
        const pageStart = index - (index % PAGE_SIZE);
        const pageSongs = visibleSongs.slice(pageStart, pageStart + PAGE_SIZE);
        return (
          <LikedSongRow
            song={song}
            pageSongIds={pageSongs.map(({ id }) => id)}
          />
        );
      }}
    />
  );
}

function getSearchText({ title, artist }: ListedSong): string {
  return `${title} ${artist}`;
}

interface LikedSongRowProps {
  song: ListedSong;
  pageSongIds: string[];
}

/** Shows the stored name until the catalogue's song arrives, and without a connection. */
function LikedSongRow({ song, pageSongIds }: LikedSongRowProps): ReactElement {
  const { showUndoToast } = useToasts();
  const { rateSong } = useStores().taste.getState();
  const catalogSong = useSongs(pageSongIds).data?.find(
    ({ id }) => id === song.id,
  );
  const button = (
    <IconButton
      icon="heart"
      color="accent"
      label={`Unlike ${song.title}`}
      onPress={() =>
        showUndoToast(`Removed “${song.title}”`, rateSong(song, 'neutral'))
      }
    />
  );
  return catalogSong ? (
    <SongRow song={catalogSong}>{button}</SongRow>
  ) : (
    <TasteRow kind="song" id={song.id} name={song.title} detail={song.artist}>
      {button}
    </TasteRow>
  );
}
