import {
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { insertSimilarArtists } from '../../domain/taste/insertSimilarArtists';
import type { Artist } from '../../model/song';
import { useServices } from '../../services/ServicesContext';

interface SuggestionOptions {
  genreId: string | null;
  /** These come before the popular artists. */
  pinnedArtists: Artist[];
  /** The artists to follow with similar ones, in the order of picking. */
  expandedArtistIds: string[];
}

interface ArtistSuggestions {
  artists: Artist[];
  /** A failure to load similar artists only leaves them out, so this is the one query with a state to show. */
  popularQuery: UseQueryResult<Artist[]>;
}

export function useArtistSuggestions({
  genreId,
  pinnedArtists,
  expandedArtistIds,
}: SuggestionOptions): ArtistSuggestions {
  const { api } = useServices();
  const popularQuery = useQuery({
    queryKey: ['popularArtists', genreId],
    queryFn: () =>
      api.taste.listPopularArtists({
        genre: genreId ?? undefined,
        locale: Intl.DateTimeFormat().resolvedOptions().locale,
      }),
  });
  const similarQueries = useQueries({
    queries: expandedArtistIds.map(artistId => ({
      queryKey: ['similarArtists', artistId],
      queryFn: () => api.taste.listSimilarArtists(artistId),
    })),
  });
  const artists = insertSimilarArtists(
    [...pinnedArtists, ...(popularQuery.data ?? [])],
    expandedArtistIds.map((artistId, index) => ({
      artistId,
      artists: similarQueries[index].data ?? [],
    })),
  );
  return { artists, popularQuery };
}
