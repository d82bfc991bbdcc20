import type { FastifyRequest } from 'fastify';
import { countFittingSongs } from '../../domain/playlist/countFittingSongs';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import { revisePlaylist } from '../../domain/playlist/revisePlaylist';
import type { SongSource } from '../../domain/playlist/SongSource';
import {
  generateRequestSchema,
  generateResponseSchema,
  reviseRequestSchema,
  songCountRequestSchema,
  songCountResponseSchema,
} from '../../model/generation';
import { getOptionalUserId } from '../auth/authentication';
import { findArtistCharts } from '../neighbours/neighbourRepository';
import type { Server, ServerContext } from '../ServerContext';
import { cacheCharts } from './cacheCharts';
import {
  createDatabaseSongSource,
  createDatabaseSummarySource,
} from './createDatabaseSongSource';

/** Enough for a taste with every list at its limit. */
const TASTE_BODY_LIMIT_BYTES = 2 * 1024 * 1024;
/** Adds a playlist of MAX_TRACK_COUNT tracks with long titles and URLs. */
const REVISE_BODY_LIMIT_BYTES = TASTE_BODY_LIMIT_BYTES + 4 * 1024 * 1024;

export function registerGenerationRoutes(
  server: Server,
  context: ServerContext,
): void {
  const findCharts = cacheCharts((keys, length) =>
    findArtistCharts(context.database, keys, length),
  );

  async function getSongSource(request: FastifyRequest): Promise<SongSource> {
    const userId = await getOptionalUserId(context, request);
    return {
      ...createDatabaseSongSource(context.database, userId),
      findCharts,
    };
  }

  server.post(
    '/playlists/generate',
    {
      schema: {
        summary: 'Generate a playlist',
        body: generateRequestSchema,
        response: { 200: generateResponseSchema },
      },
      bodyLimit: TASTE_BODY_LIMIT_BYTES,
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async request =>
      generatePlaylist(await getSongSource(request), request.body),
  );

  server.post(
    '/playlists/revise',
    {
      schema: {
        summary: 'Swap a track, add similar songs or fill what is short',
        body: reviseRequestSchema,
        response: { 200: generateResponseSchema },
      },
      bodyLimit: REVISE_BODY_LIMIT_BYTES,
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async request => revisePlaylist(await getSongSource(request), request.body),
  );

  server.post(
    '/playlists/song-count',
    {
      schema: {
        summary: 'Count the songs that fit a tuning',
        body: songCountRequestSchema,
        response: { 200: songCountResponseSchema },
      },
      bodyLimit: TASTE_BODY_LIMIT_BYTES,
      config: { rateLimit: { max: 240, timeWindow: '1 minute' } },
    },
    async request => {
      const userId = await getOptionalUserId(context, request);
      const source = createDatabaseSummarySource(context.database, userId);
      return countFittingSongs(source, request.body);
    },
  );
}
