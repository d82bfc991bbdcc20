import { matchSongNames } from '../../domain/library/matchSongNames';
import type { SongSource } from '../../domain/playlist/SongSource';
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
import { createMemoryLibraryCatalog } from './createMemoryLibraryCatalog';
import type { FakeBackend } from './FakeBackend';

export function createFakeTasteApi(
  backend: FakeBackend,
  source: SongSource,
  songs: Song[],
): TasteApi {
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
