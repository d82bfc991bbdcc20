import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Session } from '../../model/auth';
import { createServer } from '../../server/createServer';
import { createDatabase } from '../../server/database/Database';
import { createDirectoryMediaStore } from '../../server/media/MediaStore';
import type {
  Server,
  ServerConfig,
  ServerOptions,
} from '../../server/ServerContext';
import { MemoryMailer } from './MemoryMailer';

export type TestServerOptions = Partial<Omit<ServerOptions, 'config'>> & {
  config?: Partial<ServerConfig>;
  port?: number;
  registerRoutes?(server: Server): void;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a loopback port and on the migrated database at `databaseUrl`. */
export async function startTestServer(
  databaseUrl: string,
  options: TestServerOptions = {},
) {
  const database = createDatabase(databaseUrl);
  const mailer = new MemoryMailer();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'instep-media-'));
  const server = await createServer({
    database,
    mailer,
    mediaStore: createDirectoryMediaStore(mediaDirectory),
    identityProviders: [],
    exportProviders: [],
    ...options,
    config: {
      publicUrl: 'https://instep.test',
      databaseUrl,
      tokenSecret: 'test-token-secret-of-32-characters',
      rateLimitMultiplier: 10_000,
      logLevel: process.env.LOG_LEVEL ?? 'silent',
      ...options.config,
    },
  });
  options.registerRoutes?.(server);
  const url = await server.listen({
    host: '127.0.0.1',
    port: options.port ?? 0,
  });

  return {
    server,
    url,
    database,
    databaseUrl,
    mailer,
    mediaDirectory,

    /** Signs in through the API, by default as a new user. `headers` authenticates a request. */
    async signIn(email = `${randomUUID()}@example.com`) {
      await server.inject({
        method: 'POST',
        url: '/auth/code',
        body: { email },
      });
      const response = await server.inject({
        method: 'POST',
        url: '/auth/verify',
        body: { email, code: mailer.getLatestCode(email) },
      });
      const session = response.json<Session>();
      return {
        ...session,
        headers: { authorization: `Bearer ${session.accessToken}` },
      };
    },

    async stop() {
      await server.close();
      await database.destroy();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
