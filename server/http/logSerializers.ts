import type { FastifyError, FastifyRequest } from 'fastify';

/** Logs contain no sign-in code, token, share id, search text or email address. */
export const LOG_SERIALIZERS = {
  // The route pattern replaces the URL, whose path and query can hold secrets.
  req: (request: FastifyRequest) => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  // The other properties of a pg or axios error hold row values and request headers.
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
