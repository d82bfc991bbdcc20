import path from 'node:path';
import staticFiles from '@fastify/static';
import { ApiError } from '../../model/errors';
import { NOT_AVAILABLE_MESSAGE } from '../../model/share';
import type { Server, ServerConfig } from '../ServerContext';

/** Serves the built web client. A page request for an unknown path gets the app, which routes it. */
export async function registerWebClient(
  server: Server,
  { webDirectory }: ServerConfig,
): Promise<void> {
  if (webDirectory) {
    await server.register(staticFiles, {
      root: webDirectory,
      wildcard: false,
      globIgnore: ['assets/**'],
    });
    // The name of each asset contains its content hash.
    await server.register(staticFiles, {
      root: path.join(webDirectory, 'assets'),
      prefix: '/assets/',
      decorateReply: false,
      preCompressed: true,
      immutable: true,
      maxAge: '1y',
    });
  }

  server.setNotFoundHandler(async (request, reply) => {
    const isPageRequest =
      request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDirectory && isPageRequest) {
      return reply.sendFile('index.html');
    }
    throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
  });
}
