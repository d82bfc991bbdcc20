import staticFiles from '@fastify/static';
import { z } from 'zod';
import { ApiError } from '../../model/errors';
import { NOT_AVAILABLE_MESSAGE } from '../../model/share';
import { getOptionalUserId } from '../auth/authentication';
import { BEARER_SECURITY } from '../http/openApi';
import type { Server, ServerContext } from '../ServerContext';
import type { MediaLocation } from './MediaStore';

const mediaParamsSchema = z.object({
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
  fileName: z.string().regex(/^[a-z]+\.[a-z0-9]+$/),
});

export function createMediaUrl(
  { ownerId, contentHash }: MediaLocation,
  fileName: string,
): string {
  return `/media/${ownerId ? 'uploads' : 'songs'}/${contentHash}/${fileName}`;
}

/** Serves the URLs of `createMediaUrl`, with Range and conditional requests. */
export async function registerMediaRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  const { mediaStore } = context;
  await server.register(staticFiles, { serve: false });

  server.get(
    '/media/songs/:contentHash/:fileName',
    {
      schema: {
        summary: 'Get the audio or cover of a shared song',
        params: mediaParamsSchema,
      },
      config: { rateLimit: { max: 1200, timeWindow: '1 minute' } },
    },
    async (request, reply) => {
      const { contentHash, fileName } = request.params;
      const directory = mediaStore.getDirectory({ ownerId: null, contentHash });
      return reply.sendFile(fileName, directory, {
        immutable: true,
        maxAge: '1y',
      });
    },
  );

  server.get(
    '/media/uploads/:contentHash/:fileName',
    {
      schema: {
        summary: 'Get the audio of a private song',
        security: BEARER_SECURITY,
        params: mediaParamsSchema,
      },
      config: { rateLimit: { max: 300, timeWindow: '1 minute' } },
    },
    async (request, reply) => {
      const ownerId = await getOptionalUserId(context, request);
      if (!ownerId) {
        throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
      }
      // The directory is the requester's own, so another user's file is not found.
      const { contentHash, fileName } = request.params;
      const directory = mediaStore.getDirectory({ ownerId, contentHash });
      return reply
        .header('cache-control', 'private, no-store')
        .sendFile(fileName, directory, { cacheControl: false });
    },
  );
}
