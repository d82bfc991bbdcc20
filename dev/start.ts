import { spawn } from 'node:child_process';
import Fastify, { type FastifyInstance, type HTTPMethods } from 'fastify';
import { createServer as createViteServer, type Plugin } from 'vite';
import { registerDevMediaRoutes } from './catalog/devMediaRoutes';
import {
  DEV_PORT,
  DEV_STATUS_PATH,
  FAKE_SIGN_IN_CODE,
  IDENTITY_PORT,
  METRO_PORT,
  STREAMING_PORT,
  type DevStatus,
} from './devSettings';
import { forwardToLoopback } from './phone/forwardToLoopback';
import { createDevServer } from './server/createDevServer';

const databaseUrl = process.env.DATABASE_URL;
const host = process.env.DEV_HOST ?? '127.0.0.1';
const publicUrl = `http://${process.env.DEV_HOST ?? 'localhost'}:${DEV_PORT}`;

const apiServer: FastifyInstance = databaseUrl
  ? await createDevServer(databaseUrl, publicUrl)
  : Fastify();
const status: DevStatus = { hasServer: Boolean(databaseUrl) };
apiServer.get(DEV_STATUS_PATH, async () => status);
registerDevMediaRoutes(apiServer);
await apiServer.ready();

const viteServer = await createViteServer({
  configFile: 'vite.config.mts',
  root: 'dev/web',
  logLevel: 'warn',
  plugins: [createApiPlugin(apiServer)],
  server: { host, port: DEV_PORT, strictPort: true },
});
await viteServer.listen();
if (!['127.0.0.1', 'localhost'].includes(host)) {
  forwardToLoopback(host, IDENTITY_PORT);
  forwardToLoopback(host, STREAMING_PORT);
}
startMetro();

console.log(`Web client: ${publicUrl}`);
console.log(
  `Metro:      http://localhost:${METRO_PORT} (then npm run ios, or npm run android)`,
);
if (databaseUrl) {
  console.log('Sign in:    use any email address. The code is printed here.');
} else {
  console.log(
    `Sign in:    use any email address and the code ${FAKE_SIGN_IN_CODE}.`,
  );
  console.log(
    'DATABASE_URL is not set, so the app uses FakeApiClient and its fictional songs.',
  );
}

/** Serves the routes of `server` on Vite's port, so that the web client and the API share an origin. */
function createApiPlugin(server: FastifyInstance): Plugin {
  return {
    name: 'api',
    configureServer({ middlewares }) {
      middlewares.use((request, response, next) => {
        if (
          server.findRoute({
            method: request.method as HTTPMethods,
            url: request.url!,
          })
        ) {
          server.routing(request, response);
        } else {
          next();
        }
      });
    },
  };
}

function startMetro(): void {
  // Standard output has only Metro's banner and progress bars.
  const metro = spawn(
    'react-native',
    ['start', '--no-interactive', '--port', String(METRO_PORT)],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      shell: process.platform === 'win32',
    },
  );
  process.once('exit', () => metro.kill());
  process.once('SIGINT', () => process.exit());
}
