import swagger from '@fastify/swagger';
import type { FastifySchema, RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorResponseSchema } from '../../model/errors';
import type { Server } from '../ServerContext';

/** The `schema.security` of a route that needs an access token. */
export const BEARER_SECURITY = [{ bearer: [] }];

const FILE_RESPONSE = { content: { '*/*': { schema: z.file() } } };

/** Serves /openapi.json, generated from the schemas of the routes registered after this call. */
export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Instep API', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: input =>
      jsonSchemaTransform({ ...input, schema: describeRoute(input.route) }),
  });
  server.get(
    '/openapi.json',
    {
      schema: { hide: true },
      config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
    },
    async () => server.swagger(),
  );
}

/** Adds the rate limit and the error response to the route's schema. */
function describeRoute({
  config,
  method,
  schema,
}: RouteOptions): FastifySchema & { 'x-rate-limit': unknown } {
  // Without a response schema, a GET route sends a file, and any other route sends no content.
  const implicitResponse =
    method === 'GET' ? { 200: FILE_RESPONSE } : { 204: z.undefined() };
  return {
    ...schema,
    response: {
      ...(schema?.response ?? implicitResponse),
      default: errorResponseSchema,
    },
    'x-rate-limit': config?.rateLimit,
  };
}
