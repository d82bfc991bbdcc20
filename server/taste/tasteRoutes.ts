import { matchSongNames } from '../../domain/library/matchSongNames';
import {
  listPopularArtists,
  listSimilarArtists,
} from '../../domain/taste/suggestArtists';
import {
  popularArtistsQuerySchema,
  similarArtistsQuerySchema,
} from '../../model/artistSuggestions';
import { artistsResponseSchema } from '../../model/catalog';
import {
  matchSongsRequestSchema,
  matchSongsResponseSchema,
} from '../../model/library';
import { createDatabaseSongSource } from '../generation/createDatabaseSongSource';
import type { Server, ServerContext } from '../ServerContext';
import { createDatabaseLibraryCatalog } from './libraryRepository';

/** Allows quick picking, and the batches of several imports of the largest size. */
const RATE_LIMIT = { max: 200, timeWindow: '1 minute' };

export function registerTasteRoutes(
  server: Server,
  { database }: ServerContext,
): void {
  const source = createDatabaseSongSource(database, null);

  server.get(
    '/artists/popular',
    {
      schema: {
        summary:
          'List the best-known artists of a genre, or of the main genres',
        querystring: popularArtistsQuerySchema,
        response: { 200: artistsResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request => ({
      artists: await listPopularArtists(source, request.query),
    }),
  );

  server.get(
    '/artists/similar',
    {
      schema: {
        summary: 'List the artists that are most similar to one',
        querystring: similarArtistsQuerySchema,
        response: { 200: artistsResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request => ({
      artists: await listSimilarArtists(source, request.query.id),
    }),
  );

  server.post(
    '/songs/match',
    {
      schema: {
        summary: 'Find songs and their artists by name. Nothing is stored',
        body: matchSongsRequestSchema,
        response: { 200: matchSongsResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request => ({
      matches: await matchSongNames(
        createDatabaseLibraryCatalog(database),
        request.body.songs,
      ),
    }),
  );
}
