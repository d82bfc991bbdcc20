import { z } from 'zod';
import {
  applePreviewsResponseSchema,
  MAX_APPLE_PREVIEW_COUNT,
} from '../../../model/export';
import type { Server, ServerContext } from '../../ServerContext';
import { findApplePreviews } from './applePreviewService';

export function registerApplePreviewRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/songs/apple-previews',
    {
      schema: {
        summary:
          "Get Apple Music's previews and artwork of songs without audio",
        querystring: z.object({
          ids: z
            .string()
            .transform(ids => ids.split(','))
            .pipe(z.array(z.uuid()).max(MAX_APPLE_PREVIEW_COUNT)),
        }),
        response: { 200: applePreviewsResponseSchema },
      },
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async request => ({
      previews: await findApplePreviews(context, request.query.ids),
    }),
  );
}
