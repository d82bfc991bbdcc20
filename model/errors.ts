import { z } from 'zod';

/** The HTTP status of each error that the server returns. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  session_expired: 401,
  account_deleted: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  not_connected: 409,
  quota_exceeded: 409,
  payload_too_large: 413,
  unsupported_media: 415,
  no_steady_beat: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `network_unavailable` and `cancelled` originate in the client. */
export type ErrorCode = ServerErrorCode | 'network_unavailable' | 'cancelled';

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ServerErrorCode[]),
  message: z.string(),
});

export const NEEDS_CONNECTION_MESSAGE = 'Needs connection';
export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** An expected failure of an API call. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  /** The value of the Retry-After header, in seconds. */
  readonly retryAfterS?: number;

  constructor(code: ErrorCode, message: string, retryAfterS?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterS = retryAfterS;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the text to show for `error`. Only an ApiError carries text for the user. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

/** The error of a request that did not reach the server. */
export function createNetworkError(): ApiError {
  return new ApiError('network_unavailable', NEEDS_CONNECTION_MESSAGE);
}

export function createCancellationError(): ApiError {
  return new ApiError('cancelled', 'Cancelled');
}

/** React Native's AbortSignal lacks `throwIfAborted`. */
export function throwIfAborted(signal?: Pick<AbortSignal, 'aborted'>): void {
  if (signal?.aborted) {
    throw createCancellationError();
  }
}
