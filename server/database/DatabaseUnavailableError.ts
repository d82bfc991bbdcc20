/** PostgreSQL is unreachable, restarting, out of resources or too slow. A retry can succeed. */
export class DatabaseUnavailableError extends Error {
  /** The SQLSTATE or system error code of `cause`. */
  readonly code?: string;

  constructor(cause: Error & { code?: string }) {
    // An AggregateError, such as a refused connection to localhost, has an empty message.
    super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, {
      cause,
    });
    this.name = 'DatabaseUnavailableError';
    this.code = cause.code;
  }
}
