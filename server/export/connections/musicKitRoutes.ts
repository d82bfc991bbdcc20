import { z } from 'zod';
import { createRandomToken } from '../../auth/secrets';
import type { Server, ServerContext } from '../../ServerContext';
import { findProvider } from '../findProvider';
import { MUSIC_KIT_PAGE_PATH } from '../providers/appleMusicProvider';
import { handleConnectionCallback } from './connectionService';
import { renderMusicKitPage } from './musicKitPage';

const APPLE_HOSTS = 'https://*.apple.com';
const config = { rateLimit: { max: 30, timeWindow: '1 minute' } };

export function registerMusicKitRoutes(
  server: Server,
  context: ServerContext,
): void {
  const musicKit = findProvider(context, 'appleMusic')?.musicKit;
  if (!musicKit) {
    return;
  }

  server.get(
    MUSIC_KIT_PAGE_PATH,
    { schema: { hide: true }, config },
    async (_request, reply) => {
      const { scriptUrl } = musicKit;
      const scriptNonce = createRandomToken();
      const developerToken = await musicKit.createPageToken(
        context.config.publicUrl,
      );
      reply.helmet({
        contentSecurityPolicy: {
          useDefaults: false,
          directives: {
            'default-src': ["'self'", APPLE_HOSTS],
            'script-src': [`'nonce-${scriptNonce}'`, new URL(scriptUrl).origin],
            'style-src': ["'self'", "'unsafe-inline'"],
            'base-uri': ["'none'"],
            'frame-ancestors': ["'none'"],
          },
        },
        // Apple's pop-up window reads this page's origin from the Referer header.
        referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
      });
      return reply
        .type('text/html; charset=utf-8')
        .send(renderMusicKitPage({ developerToken, scriptUrl, scriptNonce }));
    },
  );

  server.post(
    MUSIC_KIT_PAGE_PATH,
    {
      schema: {
        hide: true,
        body: z.object({
          state: z.string().max(200),
          // The token becomes a header value. It is empty when the user cancels.
          musicUserToken: z
            .string()
            .max(4000)
            .regex(/^[!-~]*$/),
        }),
      },
      config,
    },
    async request => ({
      redirectUrl: await handleConnectionCallback(
        context,
        'appleMusic',
        request.body,
      ),
    }),
  );
}
