import { z } from 'zod';
import {
  flowRedemptionSchema,
  flowStartRequestSchema,
  flowStartSchema,
} from '../../../model/browserFlow';
import {
  connectionsResponseSchema,
  connectResponseSchema,
} from '../../../model/export';
import { streamingServiceSchema } from '../../../model/streamingService';
import type { Server, ServerContext } from '../../ServerContext';
import {
  handleConnectionCallback,
  listConnections,
  redeemConnection,
  removeConnection,
  startConnection,
} from './connectionService';
import { identifyCaller } from './ownerService';

const serviceParamsSchema = z.object({ service: streamingServiceSchema });
const RATE_LIMIT = { max: 60, timeWindow: '1 minute' };

export function registerConnectionRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.get(
    '/export/connections',
    {
      schema: {
        summary:
          'List the configured streaming services and their connection status',
        response: { 200: connectionsResponseSchema },
      },
      config: { rateLimit: { max: 300, timeWindow: '1 minute' } },
    },
    async request => ({
      connections: await listConnections(
        context,
        await identifyCaller(context, request),
      ),
    }),
  );

  server.post(
    '/export/connections/:service/start',
    {
      schema: {
        summary: 'Start connecting a streaming service',
        params: serviceParamsSchema,
        body: flowStartRequestSchema,
        response: { 200: flowStartSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request =>
      startConnection(context, request.params.service, request.body.client),
  );

  server.get(
    '/export/connections/:service/callback',
    {
      schema: {
        hide: true,
        // Apple Music's token must not be sent in a URL, so its page posts it to another route.
        params: z.object({
          service: streamingServiceSchema.exclude(['appleMusic']),
        }),
        querystring: z.object({ state: z.string() }).catchall(z.string()),
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async (request, reply) =>
      reply.redirect(
        await handleConnectionCallback(
          context,
          request.params.service,
          request.query,
        ),
        303,
      ),
  );

  server.post(
    '/export/connections/:service/redeem',
    {
      schema: {
        summary: 'Redeem the one-time code of a streaming connection',
        params: serviceParamsSchema,
        body: flowRedemptionSchema,
        response: { 200: connectResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request => ({
      guestToken: await redeemConnection(
        context,
        await identifyCaller(context, request),
        request.params.service,
        request.body,
      ),
    }),
  );

  server.delete(
    '/export/connections/:service',
    {
      schema: {
        summary: 'Disconnect a streaming service and delete its jobs',
        params: serviceParamsSchema,
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async (request, reply) => {
      await removeConnection(
        context,
        await identifyCaller(context, request),
        request.params.service,
      );
      return reply.status(204).send();
    },
  );
}
