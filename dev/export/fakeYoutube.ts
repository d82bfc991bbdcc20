import escapeHtml from 'escape-html';
import { z } from 'zod';
import type { Server } from '../../server/ServerContext';
import type { FakeSong } from './FakeCatalog';
import { getBearerToken, registerFakeOAuthRoutes } from './fakeOAuthRoutes';
import { sendPlaylistPage } from './fakePages';
import { createFakeId, FakeError, type FakeService } from './FakeService';

export const YOUTUBE_ERRORS = {
  unauthorized: createError(401, 'authError'),
  noChannel: createError(401, 'youtubeSignupRequired'),
  quotaExceeded: createError(403, 'quotaExceeded'),
  playlistNotFound: createError(404, 'playlistNotFound'),
  videoNotFound: createError(404, 'videoNotFound'),
  aborted: createError(409, 'SERVICE_UNAVAILABLE'),
  rateLimited: createError(429, 'RATE_LIMIT_EXCEEDED'),
  searchQuotaExceeded: createError(
    429,
    'rateLimitExceeded',
    "Quota exceeded for limit 'Search Queries per day'",
  ),
};

const maxResultsSchema = z.coerce.number().int().min(0).max(50).default(5);
const plainTextSchema = z.string().regex(/^[^<>]*$/);

const searchQuerySchema = z.strictObject({
  part: z.literal('snippet'),
  type: z.literal('video'),
  videoCategoryId: z.literal('10'),
  maxResults: maxResultsSchema,
  q: z.string(),
});
const videosQuerySchema = z.strictObject({
  part: z.literal('snippet,contentDetails'),
  id: z.string().min(1),
});
const listQuerySchema = z.strictObject({
  part: z.literal('snippet'),
  mine: z.literal('true'),
  maxResults: maxResultsSchema,
  pageToken: z.coerce.number().default(0),
});
const countQuerySchema = z.strictObject({
  part: z.literal('id'),
  playlistId: z.string(),
  maxResults: maxResultsSchema,
});
const deleteQuerySchema = z.strictObject({ id: z.string() });
const createRequestSchema = z.object({
  query: z.strictObject({ part: z.literal('snippet,status') }),
  body: z.strictObject({
    snippet: z.strictObject({
      title: plainTextSchema.min(1).max(150),
      description: plainTextSchema.max(5000),
    }),
    status: z.strictObject({
      privacyStatus: z.enum(['private', 'unlisted', 'public']),
    }),
  }),
});
const addRequestSchema = z.object({
  query: z.strictObject({ part: z.literal('snippet') }),
  body: z.strictObject({
    snippet: z.strictObject({
      playlistId: z.string(),
      resourceId: z.strictObject({
        kind: z.literal('youtube#video'),
        videoId: z.string(),
      }),
    }),
  }),
});

export function registerFakeYoutube(
  scope: Server,
  service: FakeService,
  publicUrl: string,
): void {
  registerFakeOAuthRoutes(scope, service, {
    redirectUri: `${publicUrl}/export/connections/youtubeMusic/callback`,
    requiredScopes: ['https://www.googleapis.com/auth/youtube'],
    clientAuthentication: 'post',
    requiresOfflineAccess: true,
  });
  scope.post<{ Body: { token: string } }>('/revoke', async request => {
    if (!service.refreshTokens.delete(request.body.token)) {
      throw new FakeError(400, { error: 'invalid_token' });
    }
    return {};
  });
  scope.get<{ Querystring: { list: string } }>(
    '/playlist',
    async (request, reply) =>
      sendPlaylistPage(reply, service, request.query.list),
  );
  scope.addHook('onRequest', async request => {
    if (
      request.url.startsWith(`${scope.prefix}/v3/`) &&
      !service.accessTokens.has(getBearerToken(request))
    ) {
      throw YOUTUBE_ERRORS.unauthorized;
    }
  });

  service.addEndpoint(
    scope,
    { operation: 'search', method: 'GET', route: '/v3/search' },
    request => {
      const { q, maxResults } = searchQuerySchema.parse(request.query);
      return {
        items: service.catalog.searchSongs(q, maxResults).map(song => ({
          id: { kind: 'youtube#video', videoId: song.id },
          snippet: { title: escapeHtml(song.title) },
        })),
      };
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'lookup', method: 'GET', route: '/v3/videos' },
    request => {
      const { id } = videosQuerySchema.parse(request.query);
      return {
        items: service.catalog.findByIds(id.split(',')).map(formatVideo),
      };
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'create', method: 'POST', route: '/v3/playlists' },
    request => {
      const { snippet, status } = createRequestSchema.parse(request).body;
      const { id } = service.createPlaylist({
        ...snippet,
        isPublic: status.privacyStatus !== 'private',
      });
      return { id };
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'list', method: 'GET', route: '/v3/playlists' },
    request => {
      const { maxResults, pageToken } = listQuerySchema.parse(request.query);
      const endIndex = pageToken + maxResults;
      return {
        items: service.playlists
          .slice(pageToken, endIndex)
          .map(({ id, title, description }) => ({
            id,
            snippet: { title, description },
          })),
        nextPageToken:
          endIndex < service.playlists.length ? String(endIndex) : undefined,
      };
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'add', method: 'POST', route: '/v3/playlistItems' },
    request => {
      const { playlistId, resourceId } =
        addRequestSchema.parse(request).body.snippet;
      if (service.catalog.findByIds([resourceId.videoId]).length === 0) {
        throw YOUTUBE_ERRORS.videoNotFound;
      }
      service
        .requirePlaylist(playlistId, YOUTUBE_ERRORS.playlistNotFound)
        .songIds.push(resourceId.videoId);
      return { id: createFakeId() };
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'count', method: 'GET', route: '/v3/playlistItems' },
    request => {
      const { playlistId } = countQuerySchema.parse(request.query);
      const { songIds } = service.requirePlaylist(
        playlistId,
        YOUTUBE_ERRORS.playlistNotFound,
      );
      return { pageInfo: { totalResults: songIds.length } };
    },
  );

  service.addEndpoint(
    scope,
    {
      operation: 'delete',
      method: 'DELETE',
      route: '/v3/playlists',
      successStatus: 204,
    },
    request => {
      const { id } = deleteQuerySchema.parse(request.query);
      service.deletePlaylist(id, YOUTUBE_ERRORS.playlistNotFound);
    },
  );
}

function formatVideo({ id, title, artists, durationS }: FakeSong): object {
  const totalS = Math.ceil(durationS);
  return {
    id,
    snippet: { title, channelTitle: `${artists[0]} - Topic` },
    contentDetails: {
      duration: `PT${Math.floor(totalS / 60)}M${totalS % 60}S`,
    },
  };
}

function createError(
  code: number,
  reason: string,
  message = reason,
): FakeError {
  return new FakeError(code, {
    error: { code, message, errors: [{ domain: 'youtube', reason, message }] },
  });
}
