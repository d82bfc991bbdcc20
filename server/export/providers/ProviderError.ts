export type ProviderErrorKind =
  /** The access token needs a refresh. */
  | 'token_rejected'
  /** The user must authorize again. */
  | 'expired'
  | 'refused'
  | 'rate_limited'
  | 'quota_exceeded'
  | 'song_unavailable'
  | 'not_found'
  /** The only kind after which a write may have been applied. */
  | 'unavailable';

export class ProviderError extends Error {
  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
    readonly retryAfterS: number | null = null,
  ) {
    super(message);
    this.name = 'ProviderError';
  }
}

/** A timeout, a lost connection and an unreadable response are all `unavailable`. */
export function getErrorKind(error: unknown): ProviderErrorKind {
  return error instanceof ProviderError ? error.kind : 'unavailable';
}
