import { generateKeyPairSync } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { Server } from '../../server/ServerContext';
import type { FakeSong } from './FakeCatalog';
import { getBearerToken } from './fakeOAuthRoutes';
import { sendPage, sendPlaylistPage } from './fakePages';
import { FakeError, issueToken, type FakeService } from './FakeService';

export const FAKE_DEVELOPER_KEY = {
  teamId: 'FAKETEAM01',
  keyId: 'FAKEKEY001',
  ...generateKeyPairSync('ec', { namedCurve: 'P-256' }),
};

export const APPLE_MUSIC_ERRORS = {
  noSubscription: createError(400, '40015'),
  invalidDeveloperToken: new FakeError(401),
  invalidUserToken: createError(403, '40300'),
  notFound: createError(404, '40403'),
  rateLimited: new FakeError(429, 'API capacity exceeded'),
};

const MAX_TOKEN_LIFETIME_S = 15_777_000;
const PLAYLISTS_ROUTE = '/v1/me/library/playlists';
const TRACKS_ROUTE = `${PLAYLISTS_ROUTE}/:id/tracks`;
/** A data URL, because the web client's content security policy blocks images from other http origins. */
const ARTWORK_URL = `data:image/svg+xml;base64,${btoa('<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><path d="M0 0h8v8H0z" fill="#fa2d48"/><circle cx="6" cy="2" r="3" fill="#fc8"/></svg>')}#{w}x{h}`;

const listSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(z.string().min(1)).max(25));
const songsQuerySchema = z.union([
  z.strictObject({ ids: listSchema }),
  z.strictObject({ 'filter[isrc]': listSchema }),
]);
const searchQuerySchema = z.strictObject({
  types: z.literal('songs'),
  term: z.string().min(1),
  limit: z.coerce.number().int().min(1).max(25).default(5),
});
const pageQuerySchema = z.strictObject({
  limit: z.coerce.number().int().min(1).max(100).default(25),
  offset: z.coerce.number().int().min(0).default(0),
});
const createBodySchema = z.strictObject({
  attributes: z.strictObject({
    name: z.string().min(1),
    description: z.string(),
    isPublic: z.boolean(),
  }),
});
const addBodySchema = z.strictObject({
  data: z
    .array(z.strictObject({ id: z.string(), type: z.literal('songs') }))
    .min(1)
    .max(100),
});

export function registerFakeAppleMusic(
  scope: Server,
  service: FakeService,
): void {
  scope.addHook('onRequest', async request => {
    if (request.url.startsWith(`${scope.prefix}/v1/`)) {
      await verifyDeveloperToken(getBearerToken(request));
    }
    const userToken = String(request.headers['music-user-token']);
    if (
      request.url.startsWith(`${scope.prefix}/v1/me/`) &&
      !service.accessTokens.has(userToken)
    ) {
      throw APPLE_MUSIC_ERRORS.invalidUserToken;
    }
  });
  registerSiteRoutes(scope, service);
  registerCatalogRoutes(scope, service);
  registerLibraryRoutes(scope, service);
}

function registerSiteRoutes(scope: Server, service: FakeService): void {
  scope.get('/musickit.js', async (_request, reply) =>
    reply.type('text/javascript').send(`
      window.MusicKit = {
        configure: async () => {},
        getInstance: () => ({ authorize: async () => '${issueToken(service.accessTokens)}' }),
      };
      document.dispatchEvent(new Event('musickitloaded'));`),
  );
  scope.get<{ Params: { id: string } }>('/song/:id', async (request, reply) =>
    sendPage(
      reply,
      service.catalog.findByIds([request.params.id])[0]?.title ??
        'Unknown song',
      '',
    ),
  );
  scope.get<{ Params: { id: string } }>(
    '/library/playlist/:id',
    async (request, reply) =>
      sendPlaylistPage(reply, service, request.params.id),
  );
}

function registerCatalogRoutes(scope: Server, service: FakeService): void {
  const { catalog } = service;
  function formatSongs(request: FastifyRequest, songs: FakeSong[]): object {
    return {
      data: songs.map(song =>
        formatSong(song, `http://${request.host}${scope.prefix}`),
      ),
    };
  }

  service.addEndpoint(
    scope,
    {
      operation: 'lookup',
      method: 'GET',
      route: '/v1/catalog/:storefront/songs',
    },
    request => {
      const query = songsQuerySchema.parse(request.query);
      const songs =
        'ids' in query
          ? catalog.findByIds(query.ids)
          : query['filter[isrc]'].flatMap(isrc => catalog.findByIsrc(isrc));
      // Apple does not return songs in the order of the request.
      return formatSongs(request, songs.reverse());
    },
  );

  service.addEndpoint(
    scope,
    {
      operation: 'search',
      method: 'GET',
      route: '/v1/catalog/:storefront/search',
    },
    request => {
      const { term, limit } = searchQuerySchema.parse(request.query);
      const songs = catalog.searchSongs(term, limit);
      return {
        results: songs.length > 0 ? { songs: formatSongs(request, songs) } : {},
      };
    },
  );
}

function registerLibraryRoutes(scope: Server, service: FakeService): void {
  scope.get('/v1/me/storefront', async () => ({
    data: [{ id: 'gb', type: 'storefronts' }],
  }));

  service.addEndpoint(
    scope,
    {
      operation: 'create',
      method: 'POST',
      route: PLAYLISTS_ROUTE,
      successStatus: 201,
    },
    request => {
      const { name, ...details } = createBodySchema.parse(
        request.body,
      ).attributes;
      return {
        data: [{ id: service.createPlaylist({ ...details, title: name }).id }],
      };
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'list', method: 'GET', route: PLAYLISTS_ROUTE },
    request => {
      const { limit, offset } = pageQuerySchema.parse(request.query);
      const endIndex = offset + limit;
      return {
        data: service.playlists
          .slice(offset, endIndex)
          .map(({ id, title, description }) => ({
            id,
            attributes: { name: title, description: { standard: description } },
          })),
        next:
          endIndex < service.playlists.length
            ? `${PLAYLISTS_ROUTE}?offset=${endIndex}`
            : undefined,
      };
    },
  );

  service.addEndpoint(
    scope,
    {
      operation: 'add',
      method: 'POST',
      route: TRACKS_ROUTE,
      successStatus: 204,
    },
    request => {
      const { data } = addBodySchema.parse(request.body);
      service
        .requirePlaylist(request.params.id, APPLE_MUSIC_ERRORS.notFound)
        .songIds.push(...data.map(({ id }) => id));
    },
  );

  service.addEndpoint(
    scope,
    { operation: 'count', method: 'GET', route: TRACKS_ROUTE },
    request => {
      const { songIds } = service.requirePlaylist(
        request.params.id,
        APPLE_MUSIC_ERRORS.notFound,
      );
      if (songIds.length === 0) {
        throw APPLE_MUSIC_ERRORS.notFound;
      }
      return { meta: { total: songIds.length } };
    },
  );
}

async function verifyDeveloperToken(token: string): Promise<void> {
  const result = await jwtVerify(token, FAKE_DEVELOPER_KEY.publicKey, {
    algorithms: ['ES256'],
    issuer: FAKE_DEVELOPER_KEY.teamId,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  if (
    result?.protectedHeader.kid !== FAKE_DEVELOPER_KEY.keyId ||
    result.payload.exp! > Date.now() / 1000 + MAX_TOKEN_LIFETIME_S
  ) {
    throw APPLE_MUSIC_ERRORS.invalidDeveloperToken;
  }
}

function formatSong(song: FakeSong, siteUrl: string): object {
  return {
    id: song.id,
    type: 'songs',
    attributes: {
      name: song.title,
      artistName: song.artists.join(' & '),
      albumName: song.album,
      durationInMillis: Math.round(song.durationS * 1000),
      contentRating: song.explicit ? 'explicit' : undefined,
      isrc: song.isrc ?? undefined,
      url: `${siteUrl}/song/${song.id}`,
      previews: song.previewUrl ? [{ url: song.previewUrl }] : [],
      artwork: { url: ARTWORK_URL },
    },
  };
}

function createError(status: number, code: string): FakeError {
  return new FakeError(status, {
    errors: [{ id: code, title: 'Error', status: String(status), code }],
  });
}
