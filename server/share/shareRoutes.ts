import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../../model/errors';
import {
  NOT_AVAILABLE_MESSAGE,
  sharedPlaylistResponseSchema,
  shareLinkSchema,
  shareParamsSchema,
} from '../../model/share';
import { playlistParamsSchema } from '../../model/sync';
import { requireUserId } from '../auth/authentication';
import { BEARER_SECURITY } from '../http/openApi';
import type { Server, ServerContext } from '../ServerContext';
import { registerAppLinkRoutes } from './appLinkRoutes';
import { renderSharePage } from './renderSharePage';
import {
  createShareLink,
  findPublicPlaylist,
  revokeShareLink,
} from './shareService';

const OWNER_RATE_LIMIT = { max: 120, timeWindow: '1 minute' };
const VIEWER_RATE_LIMIT = { max: 600, timeWindow: '1 minute' };

/** A revoked link must stop working at once, and a search engine must not publish one. */
const VIEWER_HEADERS = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex',
};

export function registerShareRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.post(
    '/playlists/:id/share',
    {
      schema: {
        summary: 'Create a share link',
        security: BEARER_SECURITY,
        params: playlistParamsSchema,
        response: { 200: shareLinkSchema },
      },
      config: { rateLimit: OWNER_RATE_LIMIT },
    },
    async request =>
      createShareLink(
        context,
        await requireUserId(context, request),
        request.params.id,
      ),
  );

  server.delete(
    '/playlists/:id/share',
    {
      schema: {
        summary: 'Revoke a share link',
        security: BEARER_SECURITY,
        params: playlistParamsSchema,
      },
      config: { rateLimit: OWNER_RATE_LIMIT },
    },
    async (request, reply) => {
      await revokeShareLink(
        context,
        await requireUserId(context, request),
        request.params.id,
      );
      return reply.status(204).send();
    },
  );

  server.get(
    '/share/:shareId',
    {
      schema: {
        summary: 'Read a shared playlist',
        params: shareParamsSchema,
        response: { 200: sharedPlaylistResponseSchema },
      },
      config: { rateLimit: VIEWER_RATE_LIMIT },
    },
    async (request, reply) => {
      reply.headers(VIEWER_HEADERS);
      const playlist = await findPublicPlaylist(
        context,
        request.params.shareId,
      );
      if (!playlist) {
        throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
      }
      return { playlist };
    },
  );

  registerSharePage(server, context);
  registerAppLinkRoutes(server, context.config.appLinks);
}

function registerSharePage(server: Server, context: ServerContext): void {
  const { publicUrl, webDirectory } = context.config;
  if (!webDirectory) {
    return;
  }
  server.get(
    '/s/:shareId',
    {
      schema: { hide: true, params: shareParamsSchema },
      config: { rateLimit: VIEWER_RATE_LIMIT },
    },
    async ({ params: { shareId } }, reply) => {
      const template = await readFile(
        path.join(webDirectory, 'share.html'),
        'utf8',
      );
      const playlist = await findPublicPlaylist(context, shareId);
      return reply
        .status(playlist ? 200 : 404)
        .headers(VIEWER_HEADERS)
        .type('text/html; charset=utf-8')
        .send(renderSharePage(template, playlist, publicUrl, shareId));
    },
  );
}
