import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  ApiError,
  STATUS_BY_ERROR_CODE,
  UNEXPECTED_ERROR_MESSAGE,
  type ServerErrorCode,
} from '../../model/errors';
import { DatabaseUnavailableError } from '../database/DatabaseUnavailableError';

const OUTAGE_RETRY_AFTER_S = 5;

/** The SQLSTATEs that PostgreSQL reports for U+0000 in text and in JSON. */
const INVALID_CHARACTER_SQLSTATES = ['22021', '22P05'];

/** Maps every error to `{code, message}`. The text of an unexpected error is logged, not sent. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, retryAfterS } = convertToApiError(error);
  const status = STATUS_BY_ERROR_CODE[code as ServerErrorCode];
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (retryAfterS !== undefined) {
    reply.header('retry-after', retryAfterS);
  }
  return reply.status(status).send({ code, message });
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(
      'service_unavailable',
      "Instep isn't available right now. Try again in a moment.",
      OUTAGE_RETRY_AFTER_S,
    );
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', 'That is too large to send.');
  }
  if (INVALID_CHARACTER_SQLSTATES.includes(error.code)) {
    return new ApiError(
      'invalid_request',
      "That text has a character that can't be stored.",
    );
  }
  const isClientError =
    error.statusCode !== undefined && error.statusCode < 500;
  return isClientError
    ? new ApiError('invalid_request', "That request couldn't be read.")
    : new ApiError('internal_error', UNEXPECTED_ERROR_MESSAGE);
}
