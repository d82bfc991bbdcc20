import formBody from '@fastify/formbody';
import { z } from 'zod';
import {
  identityProvidersResponseSchema,
  identityResultSchema,
} from '../../model/auth';
import {
  flowRedemptionSchema,
  flowStartRequestSchema,
  flowStartSchema,
} from '../../model/browserFlow';
import type { Server, ServerContext } from '../ServerContext';
import {
  handleIdentityCallback,
  redeemIdentity,
  startIdentitySignIn,
} from './identityService';

const providerParamsSchema = z.object({ providerId: z.string() });
const callbackParametersSchema = z
  .object({ state: z.string() })
  .catchall(z.string());
const RATE_LIMIT = { max: 60, timeWindow: '1 minute' };

export async function registerIdentityRoutes(
  server: Server,
  context: ServerContext,
): Promise<void> {
  server.get(
    '/auth/providers',
    {
      schema: {
        summary: 'List the configured sign-in providers',
        response: { 200: identityProvidersResponseSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async () => ({
      providers: context.identityProviders.map(({ id, name }) => ({
        id,
        name,
      })),
    }),
  );

  server.post(
    '/auth/providers/:providerId/start',
    {
      schema: {
        summary: 'Start a third-party sign-in',
        params: providerParamsSchema,
        body: flowStartRequestSchema,
        response: { 200: flowStartSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async request =>
      startIdentitySignIn(
        context,
        request.params.providerId,
        request.body.client,
      ),
  );

  server.get(
    '/auth/providers/:providerId/callback',
    {
      schema: {
        hide: true,
        params: providerParamsSchema,
        querystring: callbackParametersSchema,
      },
      config: { rateLimit: RATE_LIMIT },
    },
    async (request, reply) =>
      reply.redirect(
        await handleIdentityCallback(
          context,
          request.params.providerId,
          request.query,
        ),
        303,
      ),
  );

  // Apple posts its callback as a form. The scope keeps form bodies away from the other routes.
  await server.register(async (scope: Server) => {
    await scope.register(formBody);
    scope.post(
      '/auth/providers/:providerId/callback',
      {
        schema: {
          hide: true,
          params: providerParamsSchema,
          body: callbackParametersSchema,
        },
        config: { rateLimit: RATE_LIMIT },
      },
      async (request, reply) =>
        reply.redirect(
          await handleIdentityCallback(
            context,
            request.params.providerId,
            request.body,
          ),
          303,
        ),
    );
  });

  server.post(
    '/auth/providers/:providerId/redeem',
    {
      schema: {
        summary: 'Redeem the one-time code of a third-party sign-in',
        params: providerParamsSchema,
        body: flowRedemptionSchema,
        response: { 200: identityResultSchema },
      },
      config: { rateLimit: RATE_LIMIT },
    },
    request => redeemIdentity(context, request.params.providerId, request.body),
  );
}
