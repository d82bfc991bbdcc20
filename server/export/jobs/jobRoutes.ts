import { z } from 'zod';
import { exportJobSchema, exportRequestSchema } from '../../../model/export';
import { streamingServiceSchema } from '../../../model/streamingService';
import type { Server, ServerContext } from '../../ServerContext';
import { identifyCaller } from '../connections/ownerService';
import type { ExportQueue } from './ExportQueue';
import { cancelJob, getJob, startJob } from './jobService';

const jobParamsSchema = z.object({ jobId: z.uuid() });

export function registerJobRoutes(
  server: Server,
  context: ServerContext,
  queue: ExportQueue,
): void {
  server.post(
    '/export/:service',
    {
      schema: {
        summary: 'Start or resume an export job',
        params: z.object({ service: streamingServiceSchema }),
        body: exportRequestSchema,
        response: { 200: exportJobSchema },
      },
      // Every job spends the operator's quota with the service.
      config: { rateLimit: { max: 60, timeWindow: '1 hour' } },
    },
    async request =>
      startJob(context, queue, await identifyCaller(context, request), {
        ...request.body,
        service: request.params.service,
      }),
  );

  server.get(
    '/export/jobs/:jobId',
    {
      schema: {
        summary: 'Get the progress of an export job',
        params: jobParamsSchema,
        response: { 200: exportJobSchema },
      },
      config: { rateLimit: { max: 1200, timeWindow: '1 minute' } },
    },
    async request =>
      getJob(
        context,
        await identifyCaller(context, request),
        request.params.jobId,
      ),
  );

  server.delete(
    '/export/jobs/:jobId',
    {
      schema: {
        summary: 'Cancel an export job',
        params: jobParamsSchema,
        response: { 200: exportJobSchema },
      },
      config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
    },
    async request =>
      cancelJob(
        context,
        await identifyCaller(context, request),
        request.params.jobId,
      ),
  );
}
