/** Logs contain no sign-in code, token, share id, search text, email address or client address. */
import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

const EMAIL_PATTERN = /[\w.'+-]{1,64}@[\w-]+(\.[\w-]+)+/g;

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
    message: redactEmails(error.message),
    stack: redactEmails(error.stack),
    cause:
      error.cause instanceof Error
        ? redactEmails(error.cause.message)
        : undefined,
  }),
};

/** Logs one line for each request, with its route, status and duration. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    // A load balancer polls /health. Its failures reach the log through the error handler.
    const level = request.routeOptions.url === '/health' ? 'debug' : 'info';
    request.log[level](
      {
        req: request,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'request completed',
    );
  }
}

function redactEmails(text = ''): string {
  return text.replaceAll(EMAIL_PATTERN, '[email]');
}
