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

const params = z.object({ service: streamingServiceSchema });
const config = { rateLimit: { max: 60, timeWindow: '1 minute' } };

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
        params,
        body: flowStartRequestSchema,
        response: { 200: flowStartSchema },
      },
      config,
    },
    async request =>
      startConnection(context, request.params.service, request.body.client),
  );

  server.get(
    '/export/connections/:service/callback',
    {
      schema: {
        hide: true,
        // Apple Music's token must not travel in a URL, so its page posts it to another route.
        params: z.object({
          service: streamingServiceSchema.exclude(['appleMusic']),
        }),
        querystring: z.object({ state: z.string() }).catchall(z.string()),
      },
      config,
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
        params,
        body: flowRedemptionSchema,
        response: { 200: connectResponseSchema },
      },
      config,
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
        params,
      },
      config,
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
