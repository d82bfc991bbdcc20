import { matchSongNames } from '../../domain/library/matchSongNames';
import {
  listPopularArtists,
  listSimilarArtists,
} from '../../domain/taste/suggestArtists';
import {
  matchSongsRequestSchema,
  matchSongsResponseSchema,
} from '../../model/library';
import { parseRequest } from '../../model/parseRequest';
import type { Song } from '../../model/song';
import type { TasteApi } from '../../services/api/TasteApi';
import { createArtistGraph } from '../catalog/createArtistGraph';
import { createMemoryLibraryCatalog } from './createMemoryLibraryCatalog';
import { createMemorySongSource } from './createMemorySongSource';
import type { FakeBackend } from './FakeBackend';

export function createFakeTasteApi(
  backend: FakeBackend,
  songs: Song[],
): TasteApi {
  const source = createMemorySongSource(songs, createArtistGraph(songs));
  return {
    async listPopularArtists(query) {
      backend.beginRequest();
      return listPopularArtists(source, query);
    },
    async listSimilarArtists(artistId) {
      backend.beginRequest();
      return listSimilarArtists(source, artistId);
    },
    async matchSongs(names) {
      backend.beginRequest();
      const request = parseRequest(matchSongsRequestSchema, { songs: names });
      const matches = await matchSongNames(
        createMemoryLibraryCatalog(songs),
        request.songs,
      );
      return matchSongsResponseSchema.parse({ matches }).matches;
    },
  };
}
