import {
  artistsResponseSchema,
  genresResponseSchema,
  songsResponseSchema,
} from '../../model/catalog';
import type { Genre } from '../../model/genre';
import type { Artist, Song } from '../../model/song';
import type { HttpTransport } from './HttpTransport';

export interface CatalogApi {
  searchSongs(query: string, signal?: AbortSignal): Promise<Song[]>;
  searchArtists(query: string, signal?: AbortSignal): Promise<Artist[]>;
  /** Omits the ids that do not exist. */
  getSongs(songIds: string[]): Promise<Song[]>;
  listGenres(): Promise<Genre[]>;
}

export function createHttpCatalogApi(transport: HttpTransport): CatalogApi {
  return {
    async searchSongs(query, signal) {
      const { songs } = await transport.requestJson(songsResponseSchema, {
        url: '/songs/search',
        params: { q: query },
        signal,
      });
      return songs;
    },
    async searchArtists(query, signal) {
      const { artists } = await transport.requestJson(artistsResponseSchema, {
        url: '/artists/search',
        params: { q: query },
        signal,
      });
      return artists;
    },
    async getSongs(songIds) {
      const { songs } = await transport.requestJson(songsResponseSchema, {
        url: '/songs',
        params: { ids: songIds.join(',') },
      });
      return songs;
    },
    async listGenres() {
      const { genres } = await transport.requestJson(genresResponseSchema, {
        url: '/genres',
      });
      return genres;
    },
  };
}
