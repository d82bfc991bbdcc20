import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScrollPanel } from '../../components/ScrollPanel';
import { SearchableList } from '../../components/SearchableList';
import { TasteRow } from '../../components/taste/TasteRow';
import { useToasts } from '../../components/useToasts';
import { formatCount } from '../../domain/format/numbers';
import { listLikedArtists } from '../../domain/taste/UserTaste';
import type { Artist } from '../../model/song';
import { useStores } from '../../stores/StoresContext';

export function LikedArtistList(): ReactElement {
  const { showUndoToast } = useToasts();
  const taste = useStore(useStores().taste);
  const artists = useMemo(() => listLikedArtists(taste), [taste]);

  function renderArtist(artist: Artist): ReactElement {
    const importedArtist = taste.library.getIndex().artistsById.get(artist.id);
    return (
      <TasteRow
        kind="artist"
        id={artist.id}
        name={artist.name}
        detail={
          importedArtist &&
          `${formatCount(importedArtist.songCount, 'song')} in your library`
        }
      >
        <IconButton
          icon="heart"
          color="accent"
          label={`Unlike ${artist.name}`}
          onPress={() =>
            showUndoToast(
              `Removed ${artist.name}`,
              taste.rateArtist(artist, 'neutral'),
            )
          }
        />
      </TasteRow>
    );
  }

  if (artists.length === 0) {
    return (
      <ScrollPanel>
        <EmptyState
          illustration="account-music-outline"
          title="Who do you listen to?"
          message="Pick a few artists, and your playlists lean towards them and others like them."
        />
      </ScrollPanel>
    );
  }
  return (
    <SearchableList
      items={artists}
      searchLabel="Search your artists"
      getSearchText={getName}
      renderItem={renderArtist}
    />
  );
}

function getName({ name }: Artist): string {
  return name;
}
