import {
  artistsResponseSchema,
  genresResponseSchema,
  searchQuerySchema,
  songIdsQuerySchema,
  songsResponseSchema,
} from '../../model/catalog';
import { getOptionalUserId } from '../auth/authentication';
import type { Server, ServerContext } from '../ServerContext';
import { listGenres, searchArtists, searchSongs } from './catalogService';
import { findSongsByIds } from './songRepository';

/** Allows one request per keystroke. */
const RATE_LIMIT = { max: 600, timeWindow: '1 minute' };

export function registerCatalogRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/songs/search',
    {
      schema: {
        summary:
          "Search songs by title and artist, with the caller's private songs if signed in",
        querystring: searchQuerySchema,
        response: { 200: songsResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request => {
      const userId = await getOptionalUserId(context, request);
      return { songs: await searchSongs(context, request.query.q, userId) };
    },
  );

  server.get(
    '/songs',
    {
      schema: {
        summary: 'Get songs by id, omitting unknown ids',
        querystring: songIdsQuerySchema,
        response: { 200: songsResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request => {
      const userId = await getOptionalUserId(context, request);
      return {
        songs: await findSongsByIds(
          context.database,
          request.query.ids,
          userId,
        ),
      };
    },
  );

  server.get(
    '/artists/search',
    {
      schema: {
        summary: 'Search the artists that have songs for playlists',
        querystring: searchQuerySchema,
        response: { 200: artistsResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request => ({
      artists: await searchArtists(context, request.query.q),
    }),
  );

  server.get(
    '/genres',
    {
      schema: {
        summary: 'List the genres that have songs for playlists',
        response: { 200: genresResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async () => ({ genres: await listGenres(context) }),
  );
}
