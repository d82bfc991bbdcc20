import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Server } from '../ServerContext';

/** The `schema.security` of a route that needs an access token. */
export const BEARER_SECURITY = [{ bearer: [] }];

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
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () =>
    server.swagger(),
  );
}
