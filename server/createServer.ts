import compress from '@fastify/compress';
import Fastify from 'fastify';
import {
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAudioRoutes } from './audio/audioRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerIdentityRoutes } from './auth/identityRoutes';
import { createSecrets } from './auth/secrets';
import { registerCatalogRoutes } from './catalog/catalogRoutes';
import { scheduleRowExpiry } from './database/rowExpiry';
import { registerExportRoutes } from './export/exportRoutes';
import { registerGenerationRoutes } from './generation/generationRoutes';
import { compileValidator } from './http/compileValidator';
import { handleError } from './http/errorHandler';
import { registerGracefulShutdown } from './http/gracefulShutdown';
import { registerHealthRoute } from './http/healthRoute';
import { registerJsonParser } from './http/jsonParser';
import { LOG_SERIALIZERS, RequestLogController } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerRateLimits } from './http/rateLimits';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerWebClient } from './http/webClient';
import { registerPlaylistRoutes } from './playlists/playlistRoutes';
import type { Server, ServerContext, ServerOptions } from './ServerContext';
import { registerShareRoutes } from './share/shareRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerTasteRoutes } from './taste/tasteRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 1024 * 1024;
/** A playlist of this size compresses in less time than a stream takes to set up. */
const MAX_SYNC_COMPRESSION_BYTES = 32 * 1024;
/** The time to receive a request: enough for a 50 MB upload at 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 480_000;
/** Closes a socket without traffic. Longer than an audio job, during which the socket is idle. */
const SOCKET_TIMEOUT_MS = 200_000;

export async function createServer(options: ServerOptions): Promise<Server> {
  const { config } = options;
  const server: Server = Fastify({
    logger: {
      level: config.logLevel,
      serializers: LOG_SERIALIZERS,
      stream: options.logStream,
    },
    logController: new RequestLogController(),
    trustProxy: config.trustProxy ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  const context: ServerContext = {
    ...options,
    secrets: createSecrets(config.tokenSecret),
    logger: server.log,
  };

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  registerJsonParser(server);
  registerGracefulShutdown(server);
  scheduleRowExpiry(server, context);
  await server.register(compress, {
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await registerSecurityHeaders(server, config);
  await registerRateLimits(server, context);
  await registerOpenApi(server);

  registerHealthRoute(server, context);
  registerAuthRoutes(server, context);
  await registerIdentityRoutes(server, context);
  registerCatalogRoutes(server, context);
  registerGenerationRoutes(server, context);
  registerTasteRoutes(server, context);
  registerPlaylistRoutes(server, context);
  registerSyncRoutes(server, context);
  registerShareRoutes(server, context);
  await registerAudioRoutes(server, context);
  await registerExportRoutes(server, context);
  await registerWebClient(server, config);
  return server;
}
