/** The Personal tier of the Spotify Web API, which is the stricter one. */
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Server } from '../../server/ServerContext';
import type { FakeSong } from './FakeCatalog';
import { getBearerToken, registerFakeOAuthRoutes } from './fakeOAuthRoutes';
import { sendPlaylistPage } from './fakePages';
import {
  createFakeId,
  FakeError,
  type FakePlaylist,
  type FakeService,
} from './FakeService';

const TRACK_URI_PREFIX = 'spotify:track:';
const PLAYLIST_URI_PREFIX = 'spotify:playlist:';
const ITEMS_ROUTE = '/v1/playlists/:playlist_id/items';

export const SPOTIFY_ERRORS = {
  unauthorized: new FakeError(401, {
    error: { status: 401, message: 'The access token expired' },
  }),
  forbidden: new FakeError(403, {
    error: { status: 403, message: 'Forbidden' },
  }),
  notFound: new FakeError(404, {
    error: { status: 404, message: 'Not found' },
  }),
  rateLimited: new FakeError(
    429,
    { error: { status: 429, message: 'Too many requests' } },
    { 'retry-after': '2' },
  ),
  quotaExceeded: new FakeError(429, {
    error: {
      status: 429,
      message: 'Too many requests',
      reason: 'QUOTA_EXCEEDED',
    },
  }),
};

const searchQuerySchema = z.strictObject({
  type: z.literal('track'),
  limit: z.coerce.number().int().min(1).max(10).default(5),
  q: z
    .string()
    .max(250)
    .regex(/^(?:isrc:\w{12}|track:[^:]+ artist:[^:]+)$/),
});
const pageQuerySchema = z.strictObject({
  limit: z.coerce.number().int().min(1).max(50).default(20),
  offset: z.coerce.number().int().min(0).default(0),
});
const createBodySchema = z.strictObject({
  name: z.string().min(1),
  description: z.string().default(''),
  public: z.boolean().default(true),
});
const addBodySchema = z.strictObject({
  uris: z.array(z.string().startsWith(TRACK_URI_PREFIX)).min(1).max(100),
});
const deleteQuerySchema = z.strictObject({
  uris: z.string().startsWith(PLAYLIST_URI_PREFIX),
});

export function registerFakeSpotify(
  scope: Server,
  service: FakeService,
  publicUrl: string,
): void {
  function formatPlaylist(
    request: FastifyRequest,
    { id, title, description }: FakePlaylist,
  ): object {
    const url = `http://${request.host}${scope.prefix}/playlist/${id}`;
    return { id, name: title, description, external_urls: { spotify: url } };
  }

  registerFakeOAuthRoutes(scope, service, {
    redirectUri: `${publicUrl}/export/connections/spotify/callback`,
    requiredScopes: [
      'playlist-modify-private',
      'playlist-read-private',
      'playlist-modify-public',
    ],
    clientAuthentication: 'basic',
    requiresOfflineAccess: false,
  });
  scope.get<{ Params: { id: string } }>(
    '/playlist/:id',
    async (request, reply) =>
      sendPlaylistPage(reply, service, request.params.id),
  );
  scope.addHook('onRequest', async request => {
    if (
      request.url.startsWith(`${scope.prefix}/v1/`) &&
      !service.accessTokens.has(getBearerToken(request))
    ) {
      throw SPOTIFY_ERRORS.unauthorized;
    }
  });
  for (const removedRoute of [
    '/v1/users/:user_id/playlists',
    '/v1/playlists/:playlist_id/tracks',
  ]) {
    scope.all(removedRoute, () => Promise.reject(SPOTIFY_ERRORS.forbidden));
  }

  service.addEndpoint(
    scope,
    { operation: 'search', method: 'GET', route: '/v1/search' },
    request => {
      const { q, limit } = searchQuerySchema.parse(request.query);
      const text = q.replace(/\b(?:isrc|track|artist):/g, '');
      const songs = q.startsWith('isrc:')
        ? service.catalog.findByIsrc(text)
        : service.catalog.searchSongs(text, limit);
      return { tracks: { items: songs.slice(0, limit).map(formatTrack) } };
    },
  );

  service.addEndpoint(
    scope,
    {
      operation: 'create',
      method: 'POST',
      route: '/v1/me/playlists',
      successStatus: 201,
    },
    request => {
      const body = createBodySchema.parse(request.body);
      return formatPlaylist(
        request,
        service.createPlaylist({
          title: body.name,
          description: body.description,
          isPublic: body.public,
        }),
      );
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'list', method: 'GET', route: '/v1/me/playlists' },
    request => {
      const { limit, offset } = pageQuerySchema.parse(request.query);
      const endIndex = offset + limit;
      return {
        items: service.playlists
          .slice(offset, endIndex)
          .map(playlist => formatPlaylist(request, playlist)),
        next:
          endIndex < service.playlists.length
            ? `/v1/me/playlists?offset=${endIndex}`
            : null,
      };
    },
  );

  service.addEndpoint(
    scope,
    {
      operation: 'add',
      method: 'POST',
      route: ITEMS_ROUTE,
      successStatus: 201,
    },
    request => {
      const { uris } = addBodySchema.parse(request.body);
      service
        .requirePlaylist(request.params.playlist_id, SPOTIFY_ERRORS.notFound)
        .songIds.push(...uris.map(uri => uri.slice(TRACK_URI_PREFIX.length)));
      return { snapshot_id: createFakeId() };
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'count', method: 'GET', route: ITEMS_ROUTE },
    request => ({
      total: service.requirePlaylist(
        request.params.playlist_id,
        SPOTIFY_ERRORS.notFound,
      ).songIds.length,
    }),
  );

  service.addEndpoint(
    scope,
    { operation: 'delete', method: 'DELETE', route: '/v1/me/library' },
    request => {
      const { uris } = deleteQuerySchema.parse(request.query);
      service.deletePlaylist(
        uris.slice(PLAYLIST_URI_PREFIX.length),
        SPOTIFY_ERRORS.notFound,
      );
    },
  );
}

function formatTrack(song: FakeSong): object {
  return {
    uri: TRACK_URI_PREFIX + song.id,
    name: song.title,
    artists: song.artists.map(name => ({ name })),
    album: { name: song.album ?? song.title },
    duration_ms: Math.round(song.durationS * 1000),
    explicit: song.explicit ?? false,
    external_ids: { isrc: song.isrc ?? undefined },
  };
}
