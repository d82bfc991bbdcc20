import { deletePlaylist, putPlaylist } from '../../domain/sync/playlistWrites';
import { ApiError } from '../../model/errors';
import { parseRequest } from '../../model/parseRequest';
import {
  deletePlaylistQuerySchema,
  MAX_PLAYLIST_BODY_BYTES,
  playlistParamsSchema,
  playlistsQuerySchema,
  playlistsResponseSchema,
  putPlaylistRequestSchema,
  putPlaylistResponseSchema,
} from '../../model/sync';
import { putPlaylistJsonSchema } from '../../model/syncJson';
import { requireUserId } from '../auth/authentication';
import { handleError } from '../http/errorHandler';
import { BEARER_SECURITY } from '../http/openApi';
import type { Server, ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/runSyncTransaction';
import { SYNC_RATE_LIMIT } from '../sync/syncRateLimit';
import { listPlaylists } from './playlistService';

const TOO_LARGE_MESSAGE = `This playlist is over ${MAX_PLAYLIST_BODY_BYTES / 1_000_000} MB. Remove some songs to sync it.`;

export function registerPlaylistRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/playlists',
    {
      schema: {
        summary: 'List the saved playlists, a page at a time',
        security: BEARER_SECURITY,
        querystring: playlistsQuerySchema,
        response: { 200: playlistsResponseSchema },
      },
      config: { rateLimit: SYNC_RATE_LIMIT },
    },
    async request =>
      listPlaylists(
        context,
        await requireUserId(context, request),
        request.query.cursor,
      ),
  );

  server.put(
    '/playlists',
    {
      schema: {
        summary: 'Create or update a playlist',
        security: BEARER_SECURITY,
        body: putPlaylistRequestSchema,
        response: { 200: putPlaylistResponseSchema },
      },
      config: { rateLimit: SYNC_RATE_LIMIT },
      // `putPlaylist` validates the playlist after it has added the omitted fields.
      validatorCompiler: () => body => ({
        value: parseRequest(putPlaylistJsonSchema, body),
      }),
      bodyLimit: MAX_PLAYLIST_BODY_BYTES,
      errorHandler: (error, request, reply) =>
        handleError(
          error.statusCode === 413
            ? new ApiError('payload_too_large', TOO_LARGE_MESSAGE)
            : error,
          request,
          reply,
        ),
    },
    async request =>
      runSyncTransaction(
        context,
        await requireUserId(context, request),
        tables => putPlaylist(tables, request.body),
      ),
  );

  server.delete(
    '/playlists/:id',
    {
      schema: {
        summary: 'Delete a playlist and disable its share link',
        security: BEARER_SECURITY,
        params: playlistParamsSchema,
        querystring: deletePlaylistQuerySchema,
      },
      config: { rateLimit: SYNC_RATE_LIMIT },
    },
    async (request, reply) => {
      const userId = await requireUserId(context, request);
      await runSyncTransaction(context, userId, tables =>
        deletePlaylist(tables, { ...request.params, ...request.query }),
      );
      return reply.status(204).send();
    },
  );
}
