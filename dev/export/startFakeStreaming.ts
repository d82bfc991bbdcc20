import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { StreamingService } from '../../model/streamingService';
import { createAppleMusicProvider } from '../../server/export/providers/appleMusicProvider';
import type { OAuthProviderOptions } from '../../server/export/providers/createOAuthFlow';
import type { ExportProvider } from '../../server/export/providers/ExportProvider';
import { createSpotifyProvider } from '../../server/export/providers/spotifyProvider';
import { createYoutubeProvider } from '../../server/export/providers/youtubeProvider';
import type { Server } from '../../server/ServerContext';
import { FAKE_DEVELOPER_KEY, registerFakeAppleMusic } from './fakeAppleMusic';
import { FakeCatalog, type FakeSong } from './FakeCatalog';
import { FAKE_CLIENT } from './fakeOAuthRoutes';
import { FakeError, FakeService } from './FakeService';
import { registerFakeSpotify } from './fakeSpotify';
import { registerFakeYoutube } from './fakeYoutube';
import { listDevStreamingSongs } from './listDevStreamingSongs';

export interface FakeStreaming {
  /** The real providers, configured with the addresses of the fakes. */
  providers: ExportProvider[];
  services: Record<StreamingService, FakeService>;
  catalog: FakeCatalog;
  stop(): Promise<void>;
}

/** Starts fakes of the three services on loopback, for the Instep server at `publicUrl`. */
export async function startFakeStreaming(
  publicUrl: string,
  {
    port = 0,
    songs = listDevStreamingSongs(publicUrl),
  }: { port?: number; songs?: FakeSong[] } = {},
): Promise<FakeStreaming> {
  const catalog = new FakeCatalog();
  catalog.addSongs(songs);
  const services = {
    spotify: new FakeService(catalog),
    appleMusic: new FakeService(catalog),
    youtubeMusic: new FakeService(catalog),
  };

  const server: Server = Fastify({
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  // Any error other than a FakeError comes from a request that violates its schema.
  server.setErrorHandler((error: Error, _request, reply) =>
    error instanceof FakeError
      ? reply.status(error.status).headers(error.headers).send(error.body)
      : reply
          .status(400)
          .send({ error: { status: 400, message: error.message } }),
  );
  await server.register(formBody);
  await server.register(
    async (scope: Server) =>
      registerFakeSpotify(scope, services.spotify, publicUrl),
    {
      prefix: '/spotify',
    },
  );
  await server.register(
    async (scope: Server) => registerFakeAppleMusic(scope, services.appleMusic),
    {
      prefix: '/apple',
    },
  );
  await server.register(
    async (scope: Server) =>
      registerFakeYoutube(scope, services.youtubeMusic, publicUrl),
    {
      prefix: '/youtube',
    },
  );
  const origin = await server.listen({ host: '127.0.0.1', port });
  return {
    providers: createProviders(origin),
    services,
    catalog,
    stop: () => server.close(),
  };
}

function createProviders(origin: string): ExportProvider[] {
  return [
    createSpotifyProvider({
      ...FAKE_CLIENT,
      apiUrl: `${origin}/spotify/v1`,
      authorizationServer: getAuthorizationServer(`${origin}/spotify`),
    }),
    createAppleMusicProvider({
      ...FAKE_DEVELOPER_KEY,
      apiUrl: `${origin}/apple/v1`,
      siteUrl: `${origin}/apple`,
      musicKitScriptUrl: `${origin}/apple/musickit.js`,
      storefront: 'us',
    }),
    createYoutubeProvider({
      ...FAKE_CLIENT,
      apiUrl: `${origin}/youtube/v3`,
      siteUrl: `${origin}/youtube`,
      authorizationServer: {
        ...getAuthorizationServer(`${origin}/youtube`),
        revocation_endpoint: `${origin}/youtube/revoke`,
      },
      dailyUnitLimit: 1_000_000,
      dailySearchLimit: 100_000,
    }),
  ];
}

function getAuthorizationServer(
  issuer: string,
): OAuthProviderOptions['authorizationServer'] {
  return {
    issuer,
    authorization_endpoint: `${issuer}/authorize`,
    token_endpoint: `${issuer}/token`,
  };
}
