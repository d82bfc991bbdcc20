import { ClientSecretBasic } from 'openid-client';
import { z } from 'zod';
import type { RemoteSong } from '../../../domain/export/selectMatch';
import { createJsonClient, type JsonClient } from './createJsonClient';
import { createOAuthFlow, type OAuthProviderOptions } from './createOAuthFlow';
import type {
  Credentials,
  ExportProvider,
  RemoteCatalog,
  RemoteLibrary,
} from './ExportProvider';

/** The maximum of the Personal tier. */
const SEARCH_LIMIT = 10;
const PLAYLIST_PAGE_SIZE = 50;
/** Spotify's policy allows only temporary caching. */
const CACHE_LIFETIME_S = 24 * 3600;

const errorSchema = z.object({ error: z.object({ reason: z.string() }) });

const trackSchema = z.object({
  uri: z.string(),
  name: z.string(),
  artists: z.array(z.object({ name: z.string() })),
  album: z.object({ name: z.string() }).optional(),
  duration_ms: z.number(),
  explicit: z.boolean().optional(),
  is_playable: z.boolean().default(true),
});
const searchSchema = z.object({
  tracks: z.object({ items: z.array(trackSchema.nullable()) }),
});

const playlistSchema = z.object({
  id: z.string(),
  description: z.string().nullish(),
  external_urls: z.object({ spotify: z.url({ protocol: /^https?$/ }) }),
});
const playlistPageSchema = z.object({
  items: z.array(playlistSchema.nullable()),
  next: z.string().nullable(),
});

export function createSpotifyProvider(
  options: OAuthProviderOptions,
): ExportProvider {
  function createClient({ accessToken }: Credentials): JsonClient {
    return createJsonClient({
      apiUrl: options.apiUrl,
      getHeaders: async () => ({ authorization: `Bearer ${accessToken}` }),
      classifyError: (_status, body) =>
        errorSchema.safeParse(body).data?.error.reason === 'QUOTA_EXCEEDED'
          ? 'quota_exceeded'
          : undefined,
    });
  }

  return {
    service: 'spotify',
    maxSongsPerWrite: 100,
    writeVisibilityDelayS: 5,
    ...createOAuthFlow(options, {
      authenticateClient: ClientSecretBasic,
      scopes: [
        'playlist-modify-private',
        // Used only to learn the outcome of a write whose response was lost.
        'playlist-read-private',
        // Used only to remove the empty playlist of a stopped job, even though that is private.
        'playlist-modify-public',
      ],
      usesPkce: false,
      // Lets a user whose account was rejected choose another one.
      authorizationParameters: { show_dialog: 'true' },
    }),
    openCatalog: credentials =>
      createCatalog(createClient(credentials), credentials),
    openLibrary: credentials => createLibrary(createClient(credentials)),
  };
}

function createCatalog(
  requestJson: JsonClient,
  { accessToken, refreshToken }: Credentials,
): RemoteCatalog {
  async function searchTracks(q: string): Promise<RemoteSong[]> {
    const { tracks } = await requestJson(searchSchema, '/search', {
      query: { type: 'track', limit: SEARCH_LIMIT, q },
    });
    return tracks.items
      .filter(track => track !== null)
      .filter(track => track.is_playable)
      .map(track => ({
        id: track.uri,
        title: track.name,
        artist: track.artists.map(({ name }) => name).join('; '),
        album: track.album?.name,
        durationS: track.duration_ms / 1000,
        explicit: track.explicit,
      }));
  }

  return {
    // Results depend on the user's country, which the API does not reveal, so each grant has its own scope.
    cacheScope: `spotify ${refreshToken ?? accessToken}`,
    cacheLifetimeS: CACHE_LIFETIME_S,
    findByIsrcs: async isrcs =>
      new Map(
        await Promise.all(
          isrcs.map(
            async isrc => [isrc, await searchTracks(`isrc:${isrc}`)] as const,
          ),
        ),
      ),
    searchSongs: ({ title, artist }) =>
      searchTracks(`track:${title} artist:${artist}`),
  };
}

function createLibrary(requestJson: JsonClient): RemoteLibrary {
  return {
    async createPlaylist({ title, description }) {
      const playlist = await requestJson(playlistSchema, '/me/playlists', {
        body: { name: title, description, public: false },
      });
      return { id: playlist.id, url: playlist.external_urls.spotify };
    },

    async findPlaylist(marker) {
      for (let offset = 0; ; offset += PLAYLIST_PAGE_SIZE) {
        const page = await requestJson(playlistPageSchema, '/me/playlists', {
          query: { limit: PLAYLIST_PAGE_SIZE, offset },
        });
        const playlist = page.items.find(item =>
          item?.description?.includes(marker),
        );
        if (playlist) {
          return { id: playlist.id, url: playlist.external_urls.spotify };
        }
        if (page.next === null) {
          return null;
        }
      }
    },

    async addSongs(playlistId, uris) {
      await requestJson(z.unknown(), `/playlists/${playlistId}/items`, {
        body: { uris },
      });
    },

    async countSongs(playlistId) {
      const { total } = await requestJson(
        z.object({ total: z.int() }),
        `/playlists/${playlistId}/items`,
        { query: { fields: 'total', limit: 1 } },
      );
      return total;
    },

    async deletePlaylist(playlistId) {
      await requestJson(z.unknown(), '/me/library', {
        method: 'DELETE',
        query: { uris: `spotify:playlist:${playlistId}` },
      });
    },
  };
}
