import type { KeyObject } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { createAppleMusicCatalog } from './appleMusicCatalog';
import { createJsonClient, type JsonClient } from './createJsonClient';
import type { ExportProvider, RemoteLibrary } from './ExportProvider';
import {
  getErrorKind,
  ProviderError,
  type ProviderErrorKind,
} from './ProviderError';

export const MUSIC_KIT_PAGE_PATH = '/export/music-kit';

const DEVELOPER_TOKEN_LIFETIME = '15 minutes';
const PLAYLISTS_PATH = '/me/library/playlists';
const PLAYLIST_PAGE_SIZE = 100;
const MISSING_SUBSCRIPTION_CODE = '40015';

const errorSchema = z.object({
  errors: z.array(z.object({ code: z.string() })),
});
const resourcesSchema = z.object({
  data: z.array(z.object({ id: z.string() })).min(1),
});
const playlistPageSchema = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      attributes: z.object({
        description: z.object({ standard: z.string().default('') }).optional(),
      }),
    }),
  ),
  next: z.string().optional(),
});

export interface AppleMusicOptions {
  apiUrl: string;
  /** The origin of the result links. */
  siteUrl: string;
  musicKitScriptUrl: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The storefront of previews and artwork. */
  storefront: string;
}

export function createAppleMusicProvider(
  options: AppleMusicOptions,
): ExportProvider {
  function signDeveloperToken(claims?: JWTPayload): Promise<string> {
    return new SignJWT(claims)
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setIssuedAt()
      .setExpirationTime(DEVELOPER_TOKEN_LIFETIME)
      .sign(options.privateKey);
  }

  function createClient(userToken?: string): JsonClient {
    return createJsonClient({
      apiUrl: options.apiUrl,
      getHeaders: async () => ({
        authorization: `Bearer ${await signDeveloperToken()}`,
        ...(userToken && { 'music-user-token': userToken }),
      }),
      classifyError,
    });
  }

  return {
    service: 'appleMusic',
    maxSongsPerWrite: 100,
    // Apple documents that a new playlist appears in the library after a delay, but not its length.
    writeVisibilityDelayS: 60,
    previewCatalog: createAppleMusicCatalog(createClient(), options.storefront),
    musicKit: {
      scriptUrl: options.musicKitScriptUrl,
      createPageToken: origin => signDeveloperToken({ origin: [origin] }),
    },

    createAuthorizationRequest: async (redirectUri, state) => ({
      // The fragment keeps `state` out of the Referer header and the logs of proxies.
      authorizationUrl: new URL(`${MUSIC_KIT_PAGE_PATH}#${state}`, redirectUri)
        .href,
      checks: { expectedState: state },
    }),

    async exchangeGrant(callbackUrl) {
      const userToken = callbackUrl.searchParams.get('musicUserToken');
      if (!userToken) {
        throw new ProviderError('refused', 'musicUserToken is missing');
      }
      const requestJson = createClient(userToken);
      const { data } = await requestJson(resourcesSchema, '/me/storefront');
      return { accessToken: userToken, refreshToken: null, region: data[0].id };
    },

    openCatalog: ({ region }) =>
      createAppleMusicCatalog(createClient(), region ?? options.storefront),
    openLibrary: ({ accessToken }) =>
      createLibrary(createClient(accessToken), options.siteUrl),
  };
}

function classifyError(
  status: number,
  body: unknown,
): ProviderErrorKind | undefined {
  if (
    errorSchema.safeParse(body).data?.errors[0]?.code ===
    MISSING_SUBSCRIPTION_CODE
  ) {
    return 'refused';
  }
  // Status 401 concerns the developer token, which the user cannot renew.
  if (status === 401) {
    return 'unavailable';
  }
  return status === 403 ? 'expired' : undefined;
}

function createLibrary(
  requestJson: JsonClient,
  siteUrl: string,
): RemoteLibrary {
  const getUrl = (playlistId: string): string =>
    `${siteUrl}/library/playlist/${playlistId}`;

  return {
    async createPlaylist({ title, description }) {
      const { data } = await requestJson(resourcesSchema, PLAYLISTS_PATH, {
        body: { attributes: { name: title, description, isPublic: false } },
      });
      return { id: data[0].id, url: getUrl(data[0].id) };
    },

    async findPlaylist(marker) {
      for (let offset = 0; ; offset += PLAYLIST_PAGE_SIZE) {
        const page = await requestJson(playlistPageSchema, PLAYLISTS_PATH, {
          query: { limit: PLAYLIST_PAGE_SIZE, offset },
        }).catch(ignoreEmptyCollection);
        const playlist = page?.data.find(({ attributes }) =>
          attributes.description?.standard.includes(marker),
        );
        if (playlist) {
          return { id: playlist.id, url: getUrl(playlist.id) };
        }
        if (!page?.next) {
          return null;
        }
      }
    },

    async addSongs(playlistId, songIds) {
      await requestJson(z.unknown(), `${PLAYLISTS_PATH}/${playlistId}/tracks`, {
        body: { data: songIds.map(id => ({ id, type: 'songs' })) },
      });
    },

    async countSongs(playlistId) {
      const page = await requestJson(
        z.object({ meta: z.object({ total: z.int() }) }),
        `${PLAYLISTS_PATH}/${playlistId}/tracks`,
        { query: { limit: 1 } },
      ).catch(ignoreEmptyCollection);
      return page?.meta.total ?? 0;
    },
  };
}

/** Apple returns status 404 for a library collection that is empty. */
function ignoreEmptyCollection(error: unknown): null {
  if (getErrorKind(error) !== 'not_found') {
    throw error;
  }
  return null;
}
