import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  EmptyState,
  NO_MATCHES_EXPLANATION,
  type Explanation,
} from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SearchField } from '../../components/SearchField';
import type { Artist } from '../../model/song';
import { useArtistSearch } from '../../stores/catalogQueries';
import { useStores } from '../../stores/StoresContext';
import { useArtistSuggestions } from '../../stores/taste/useArtistSuggestions';
import { ArtistGrid, ArtistGridSkeleton } from './ArtistGrid';
import { GenreFilter } from './GenreFilter';

const NO_SUGGESTIONS_EXPLANATION: Explanation = {
  illustration: 'magnify',
  title: 'No suggestions',
  message: 'Search for an artist by name.',
};

/** Suggested or searched artists. A pick is stored at once, and similar artists appear after it. */
export function ArtistBrowser(): ReactElement {
  const { taste } = useStores();
  const [searchText, setSearchText] = useState('');
  const [genreId, setGenreId] = useState<string | null>(null);
  const [searchedArtists, setSearchedArtists] = useState<Artist[]>([]);
  const [expandedArtistIds, setExpandedArtistIds] = useState<string[]>([]);
  const search = useArtistSearch(searchText);
  const suggestions = useArtistSuggestions({
    genreId,
    pinnedArtists: genreId ? [] : searchedArtists,
    expandedArtistIds,
  });
  const isSearching = searchText.trim() !== '';
  const query = isSearching ? search : suggestions.popularQuery;
  const artists = isSearching ? (search.data ?? []) : suggestions.artists;

  const changeArtist = useCallback(
    (artist: Artist, isLiked: boolean) => {
      taste.getState().rateArtist(artist, isLiked ? 'liked' : 'neutral');
      if (isLiked) {
        setExpandedArtistIds(ids => [...new Set([...ids, artist.id])]);
      }
      if (isLiked && isSearching) {
        Keyboard.dismiss();
        setSearchedArtists(others => [artist, ...others]);
        setSearchText('');
        setGenreId(null);
      }
    },
    [taste, isSearching],
  );

  return (
    <>
      <SearchField
        label="Search artists"
        value={searchText}
        onChange={setSearchText}
      />
      {!isSearching && <GenreFilter genreId={genreId} onChange={setGenreId} />}
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {artists.length > 0 && (
        <ArtistGrid artists={artists} onChange={changeArtist} />
      )}
      {query.isPending && <ArtistGridSkeleton />}
      {query.isSuccess && artists.length === 0 && (
        <EmptyState
          {...(isSearching
            ? NO_MATCHES_EXPLANATION
            : NO_SUGGESTIONS_EXPLANATION)}
        />
      )}
    </>
  );
}
