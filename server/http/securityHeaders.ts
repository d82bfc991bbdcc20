import helmet from '@fastify/helmet';
import type { Server, ServerConfig } from '../ServerContext';

export async function registerSecurityHeaders(
  server: Server,
  { publicUrl }: ServerConfig,
): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Imported song tables refer to artwork and previews on other hosts.
        'img-src': ["'self'", 'data:', 'https:'],
        'media-src': ["'self'", 'blob:', 'https:'],
        'connect-src': ["'self'", 'https:'],
        // The time stretcher of Lock to target is WebAssembly.
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'font-src': ["'self'"],
        // react-native-web inserts its style sheet at run time.
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': publicUrl.startsWith('https:') ? [] : null,
      },
    },
    // Third-party sign-in opens a pop-up window and then navigates it.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });
  // Responses hold tokens, private data and Apple's URLs, which must not be stored.
  // The routes of static files replace this header.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
