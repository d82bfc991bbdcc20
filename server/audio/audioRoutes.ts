import multipart from '@fastify/multipart';
import { z } from 'zod';
import { songBeatsSchema } from '../../model/beats';
import { identificationSchema, tempoAnalysisSchema } from '../../model/bpm';
import { getOptionalUserId } from '../auth/authentication';
import { registerMediaRoutes } from '../media/mediaRoutes';
import type { Server, ServerContext } from '../ServerContext';
import type { AudioRouteContext } from './AudioRouteContext';
import { AudioWorkerPool } from './AudioWorkerPool';
import { identifyClip } from './identifyClip';
import {
  AUDIO_BODY_SCHEMA,
  MULTIPART_LIMITS,
  receiveFile,
} from './receiveFile';
import { registerTransferLimit } from './registerTransferLimit';
import { findSongBeats } from './songs/tempoRepository';
import { registerUploadRoutes } from './uploads/uploadRoutes';

export async function registerAudioRoutes(
  server: Server,
  serverContext: ServerContext,
): Promise<void> {
  const context = { ...serverContext, workerPool: new AudioWorkerPool() };
  server.addHook('onClose', () => context.workerPool.close());

  // The scope keeps the multipart parser and `sendFile` from the other routes.
  await server.register(async (scope: Server) => {
    await scope.register(multipart, { limits: MULTIPART_LIMITS });
    registerTransferLimit(scope);
    registerBpmRoutes(scope, context);
    registerUploadRoutes(scope, context);
    await registerMediaRoutes(scope, context);
  });
}

function registerBpmRoutes(server: Server, context: AudioRouteContext): void {
  const { workerPool } = context;

  server.post(
    '/bpm/analyse',
    {
      schema: {
        ...AUDIO_BODY_SCHEMA,
        summary: 'Measure the tempo of an audio file, and discard the file',
        response: { 200: tempoAnalysisSchema },
      },
      config: { rateLimit: { max: 300, timeWindow: '15 minutes' } },
    },
    async (request, reply) => {
      const file = await receiveFile(request, reply, workerPool);
      return workerPool.runJob(
        { name: 'analyzeTrack', input: file.filePath },
        file.cancelSignal,
      );
    },
  );

  server.post(
    '/bpm/identify',
    {
      schema: {
        ...AUDIO_BODY_SCHEMA,
        summary: 'Identify the song and tempo of a short recording',
        response: { 200: identificationSchema },
      },
      config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
    },
    async (request, reply) => {
      const userId = await getOptionalUserId(context, request);
      const file = await receiveFile(request, reply, workerPool);
      return identifyClip(context, userId, file);
    },
  );

  server.get(
    '/songs/:songId/beats',
    {
      schema: {
        summary:
          "Get the measured beats of a song's full recording and preview",
        params: z.object({ songId: z.uuid() }),
        response: { 200: songBeatsSchema },
      },
      config: { rateLimit: { max: 1200, timeWindow: '1 minute' } },
    },
    async request =>
      findSongBeats(
        context.database,
        request.params.songId,
        await getOptionalUserId(context, request),
      ),
  );
}
