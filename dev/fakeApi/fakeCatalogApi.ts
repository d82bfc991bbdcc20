import Fuse from 'fuse.js';
import { deriveSongIdentity } from '../../domain/song/deriveSongIdentity';
import { MAX_SEARCH_RESULT_COUNT } from '../../model/catalog';
import { getGenres } from '../../model/genre';
import type { Artist, Song } from '../../model/song';
import type { CatalogApi } from '../../services/api/CatalogApi';
import type { FakeBackend } from './FakeBackend';

const SEARCH_OPTIONS = {
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

export function createFakeCatalogApi(
  backend: FakeBackend,
  songs: Song[],
): CatalogApi {
  function searchItems<Item>(
    items: Item[],
    getText: (item: Item) => string,
    query: string,
  ): Item[] {
    backend.beginRequest();
    const index = new Fuse(items, {
      ...SEARCH_OPTIONS,
      keys: [{ name: 'text', getFn: getText }],
    });
    const words = query.trim().split(/\s+/);
    return index
      .search(
        { $and: words.map(text => ({ text })) },
        { limit: MAX_SEARCH_RESULT_COUNT },
      )
      .map(({ item }) => item);
  }

  return {
    searchSongs: async query =>
      searchItems(songs, ({ title, artist }) => `${title} ${artist}`, query),
    searchArtists: async query =>
      searchItems(listArtists(songs), ({ name }) => name, query),
    async getSongs(songIds) {
      backend.beginRequest();
      return songIds.flatMap(songId => songs.filter(({ id }) => id === songId));
    },
    async listGenres() {
      backend.beginRequest();
      return getGenres(songs.flatMap(({ genres }) => genres));
    },
  };
}

function listArtists(songs: Song[]): Artist[] {
  const artists = songs.flatMap(song => deriveSongIdentity(song).artists);
  return [...new Map(artists.map(artist => [artist.id, artist])).values()];
}
