import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerIdentityRoutes } from './auth/identityRoutes';
import { createSecrets } from './auth/secrets';
import { registerCatalogRoutes } from './catalog/catalogRoutes';
import { registerExportRoutes } from './export/exportRoutes';
import { registerGenerationRoutes } from './generation/generationRoutes';
import { registerAudioRoutes } from './audio/audioRoutes';
import { handleError } from './http/errorHandler';
import { registerHealthRoute } from './http/healthRoute';
import { LOG_SERIALIZERS } from './http/logSerializers';
import { registerOpenApi } from './http/openApi';
import { registerRateLimits } from './http/rateLimits';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerWebClient } from './http/webClient';
import { registerPlaylistRoutes } from './playlists/playlistRoutes';
import type { Server, ServerContext, ServerOptions } from './ServerContext';
import { registerShareRoutes } from './share/shareRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';

export async function createServer(options: ServerOptions): Promise<Server> {
  const { config } = options;
  const server: Server = Fastify({
    logger: { level: config.logLevel, serializers: LOG_SERIALIZERS },
    trustProxy: config.trustProxy ?? false,
  }).withTypeProvider<ZodTypeProvider>();
  const context: ServerContext = {
    ...options,
    secrets: createSecrets(config.tokenSecret),
    logger: server.log,
  };

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  await registerSecurityHeaders(server, config);
  await registerRateLimits(server, context);
  await registerOpenApi(server);

  registerHealthRoute(server, context);
  registerAuthRoutes(server, context);
  await registerIdentityRoutes(server, context);
  registerCatalogRoutes(server, context);
  registerGenerationRoutes(server, context);
  registerPlaylistRoutes(server, context);
  registerSyncRoutes(server, context);
  registerShareRoutes(server, context);
  await registerAudioRoutes(server, context);
  await registerExportRoutes(server, context);
  await registerWebClient(server, config);
  return server;
}
