import { ClientSecretPost } from 'openid-client';
import { z } from 'zod';
import { parseVideoTitle } from '../../../domain/export/parseVideoTitle';
import { createJsonClient, type JsonClient } from './createJsonClient';
import { createOAuthFlow, type OAuthProviderOptions } from './createOAuthFlow';
import type {
  Credentials,
  ExportProvider,
  RemoteCatalog,
  RemoteLibrary,
} from './ExportProvider';
import type { ProviderErrorKind } from './ProviderError';

const MUSIC_CATEGORY_ID = '10';
/** A search uses the same quota whatever its size. */
const SEARCH_LIMIT = 25;
const PLAYLIST_PAGE_SIZE = 50;
const READ_COST_UNITS = 1;
const WRITE_COST_UNITS = 50;
/** YouTube's policies require deletion within 30 days. */
const CACHE_LIFETIME_S = 29 * 24 * 3600;

const KINDS_BY_REASON: Record<string, ProviderErrorKind | undefined> = {
  quotaExceeded: 'quota_exceeded',
  rateLimitExceeded: 'rate_limited',
  userRateLimitExceeded: 'rate_limited',
  insufficientPermissions: 'expired',
  youtubeSignupRequired: 'refused',
  maxPlaylistExceeded: 'refused',
  videoNotFound: 'song_unavailable',
  failedPrecondition: 'song_unavailable',
};

const errorSchema = z.object({
  error: z.object({
    message: z.string(),
    errors: z.array(z.object({ reason: z.string() })).default([]),
  }),
});
const searchSchema = z.object({
  items: z.array(
    z.object({ id: z.object({ videoId: z.string().optional() }) }),
  ),
});
const videosSchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      snippet: z.object({ title: z.string(), channelTitle: z.string() }),
      contentDetails: z.object({ duration: z.string().default('') }),
    }),
  ),
});
const playlistPageSchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      snippet: z.object({ description: z.string().default('') }),
    }),
  ),
  nextPageToken: z.string().optional(),
});

export interface YoutubeOptions extends OAuthProviderOptions {
  /** The origin of the result links. */
  siteUrl: string;
  dailyUnitLimit: number;
  dailySearchLimit: number;
}

export function createYoutubeProvider(options: YoutubeOptions): ExportProvider {
  function createClient({ accessToken }: Credentials): JsonClient {
    return createJsonClient({
      apiUrl: options.apiUrl,
      getHeaders: async () => ({ authorization: `Bearer ${accessToken}` }),
      classifyError,
    });
  }

  return {
    service: 'youtubeMusic',
    maxSongsPerWrite: 1,
    writeVisibilityDelayS: 5,
    dailyQuota: {
      requestLimits: {
        search: options.dailySearchLimit,
        write: options.dailyUnitLimit / WRITE_COST_UNITS,
      },
      unitLimit: options.dailyUnitLimit,
      timeZone: 'America/Los_Angeles',
      estimateUnits: songCount =>
        WRITE_COST_UNITS + songCount * (READ_COST_UNITS + WRITE_COST_UNITS),
    },
    ...createOAuthFlow(options, {
      authenticateClient: ClientSecretPost,
      scopes: ['https://www.googleapis.com/auth/youtube'],
      usesPkce: true,
      // Without these, Google issues a refresh token at most on the first grant.
      authorizationParameters: { access_type: 'offline', prompt: 'consent' },
    }),
    openCatalog: credentials => createCatalog(createClient(credentials)),
    openLibrary: credentials =>
      createLibrary(createClient(credentials), options.siteUrl),
  };
}

function classifyError(
  status: number,
  body: unknown,
): ProviderErrorKind | undefined {
  const error = errorSchema.safeParse(body).data?.error;
  // Only the message distinguishes the daily search quota from a rate limit.
  if (status === 429 && error?.message.includes('per day')) {
    return 'quota_exceeded';
  }
  return KINDS_BY_REASON[error?.errors[0]?.reason ?? ''];
}

function createCatalog(requestJson: JsonClient): RemoteCatalog {
  return {
    cacheScope: 'youtubeMusic',
    cacheLifetimeS: CACHE_LIFETIME_S,
    async searchSongs({ title, artist }) {
      const results = await requestJson(searchSchema, '/search', {
        query: {
          part: 'snippet',
          type: 'video',
          videoCategoryId: MUSIC_CATEGORY_ID,
          maxResults: SEARCH_LIMIT,
          q: `${artist} ${title}`,
        },
      });
      const videoIds = results.items.flatMap(({ id }) => id.videoId ?? []);
      if (videoIds.length === 0) {
        return [];
      }
      // Search results have no duration, and their titles are HTML-escaped.
      const videos = await requestJson(videosSchema, '/videos', {
        query: { part: 'snippet,contentDetails', id: videoIds.join(',') },
      });
      return videos.items.map(({ id, snippet, contentDetails }) => ({
        id,
        ...parseVideoTitle(snippet.title, snippet.channelTitle),
        durationS: parseIsoDuration(contentDetails.duration),
      }));
    },
  };
}

/** Returns the seconds of an ISO 8601 duration below one day, and 0 for a live stream. */
function parseIsoDuration(duration: string): number {
  const [, hours = 0, minutes = 0, seconds = 0] =
    /^PT(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/.exec(duration) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function createLibrary(
  requestJson: JsonClient,
  siteUrl: string,
): RemoteLibrary {
  const getUrl = (playlistId: string): string =>
    `${siteUrl}/playlist?list=${playlistId}`;

  return {
    async createPlaylist({ title, description }) {
      const { id } = await requestJson(
        z.object({ id: z.string() }),
        '/playlists',
        {
          query: { part: 'snippet,status' },
          body: {
            snippet: {
              title: replaceAngleBrackets(title),
              description: replaceAngleBrackets(description),
            },
            status: { privacyStatus: 'private' },
          },
        },
      );
      return { id, url: getUrl(id) };
    },

    async findPlaylist(marker) {
      const query: Record<string, string | number> = {
        part: 'snippet',
        mine: 'true',
        maxResults: PLAYLIST_PAGE_SIZE,
      };
      while (true) {
        const page = await requestJson(playlistPageSchema, '/playlists', {
          query,
        });
        const playlist = page.items.find(({ snippet }) =>
          snippet.description.includes(marker),
        );
        if (playlist) {
          return { id: playlist.id, url: getUrl(playlist.id) };
        }
        if (!page.nextPageToken) {
          return null;
        }
        query.pageToken = page.nextPageToken;
      }
    },

    async addSongs(playlistId, [videoId]) {
      await requestJson(z.unknown(), '/playlistItems', {
        query: { part: 'snippet' },
        body: {
          snippet: {
            playlistId,
            resourceId: { kind: 'youtube#video', videoId },
          },
        },
      });
    },

    async countSongs(playlistId) {
      const { pageInfo } = await requestJson(
        z.object({ pageInfo: z.object({ totalResults: z.int() }) }),
        '/playlistItems',
        { query: { part: 'id', playlistId, maxResults: 1 } },
      );
      return pageInfo.totalResults;
    },

    async deletePlaylist(id) {
      await requestJson(z.unknown(), '/playlists', {
        method: 'DELETE',
        query: { id },
      });
    },
  };
}

/** YouTube rejects a title or description that contains "<" or ">". */
function replaceAngleBrackets(text: string): string {
  return text.replaceAll('<', '‹').replaceAll('>', '›');
}
