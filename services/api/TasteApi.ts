import type { PopularArtistsQuery } from '../../model/artistSuggestions';
import { artistsResponseSchema } from '../../model/catalog';
import {
  matchSongsResponseSchema,
  type SongMatch,
  type SongName,
} from '../../model/library';
import type { Artist } from '../../model/song';
import type { HttpTransport } from './HttpTransport';

/** The catalogue lookups that build a user's taste. None needs an account or stores anything. */
export interface TasteApi {
  listPopularArtists(query: PopularArtistsQuery): Promise<Artist[]>;
  /** The most similar first. Empty for an unknown `artistId`. */
  listSimilarArtists(artistId: string): Promise<Artist[]>;
  matchSongs(songs: SongName[], signal?: AbortSignal): Promise<SongMatch[]>;
}

export function createHttpTasteApi(transport: HttpTransport): TasteApi {
  return {
    async listPopularArtists(params) {
      const { artists } = await transport.requestJson(artistsResponseSchema, {
        url: '/artists/popular',
        params,
      });
      return artists;
    },
    async listSimilarArtists(artistId) {
      const { artists } = await transport.requestJson(artistsResponseSchema, {
        url: '/artists/similar',
        params: { id: artistId },
      });
      return artists;
    },
    async matchSongs(songs, signal) {
      const { matches } = await transport.requestJson(
        matchSongsResponseSchema,
        {
          method: 'POST',
          url: '/songs/match',
          data: { songs },
          signal,
        },
      );
      return matches;
    },
  };
}
