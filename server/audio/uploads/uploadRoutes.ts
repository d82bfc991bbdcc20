import {
  createUploadQuerySchema,
  uploadCorrectionSchema,
  uploadListSchema,
  uploadParamsSchema,
  uploadSchema,
} from '../../../model/upload';
import { requireUserId } from '../../auth/authentication';
import { BEARER_SECURITY } from '../../http/openApi';
import type { Server } from '../../ServerContext';
import type { AudioRouteContext } from '../AudioRouteContext';
import { AUDIO_BODY_SCHEMA, receiveFile } from '../receiveFile';
import {
  correctUpload,
  createUpload,
  deleteUpload,
  listUploads,
} from './uploadService';

export function registerUploadRoutes(
  server: Server,
  context: AudioRouteContext,
): void {
  server.post(
    '/uploads',
    {
      schema: {
        ...AUDIO_BODY_SCHEMA,
        summary: 'Keep an audio file as a private song',
        security: BEARER_SECURITY,
        querystring: createUploadQuerySchema,
        response: { 200: uploadSchema },
      },
      config: { rateLimit: { max: 300, timeWindow: '1 hour' } },
    },
    async (request, reply) => {
      const userId = await requireUserId(context, request);
      const file = await receiveFile(request, reply, context.workerPool);
      return createUpload(context, userId, file, request.query.bpm);
    },
  );

  server.get(
    '/uploads',
    {
      schema: {
        summary: 'List the private songs and the quota that they use',
        security: BEARER_SECURITY,
        response: { 200: uploadListSchema },
      },
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async request =>
      listUploads(context, await requireUserId(context, request)),
  );

  server.patch(
    '/uploads/:songId',
    {
      schema: {
        summary: 'Correct the title, artist or tempo of a private song',
        security: BEARER_SECURITY,
        params: uploadParamsSchema,
        body: uploadCorrectionSchema,
        response: { 200: uploadSchema },
      },
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async request =>
      correctUpload(
        context,
        await requireUserId(context, request),
        request.params.songId,
        request.body,
      ),
  );

  server.delete(
    '/uploads/:songId',
    {
      schema: {
        summary: 'Delete a private song and its audio',
        security: BEARER_SECURITY,
        params: uploadParamsSchema,
      },
      config: { rateLimit: { max: 300, timeWindow: '1 minute' } },
    },
    async (request, reply) => {
      const userId = await requireUserId(context, request);
      await deleteUpload(context, userId, request.params.songId);
      return reply.status(204).send();
    },
  );
}
