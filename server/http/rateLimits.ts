import rateLimit, {
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import { ApiError } from '../../model/errors';
import type { Secrets } from '../auth/secrets';
import type { Server, ServerContext } from '../ServerContext';
import {
  decrementRequestCount,
  incrementRequestCount,
  type RateLimitWindow,
} from './rateLimitRepository';

export interface RateLimit {
  maxRequestCount: number;
  windowS: number;
}

/** Enables `config: {rateLimit: {max, timeWindow}}` on routes, counted per route and client address. */
export async function registerRateLimits(
  server: Server,
  context: ServerContext,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    store: createStoreClass(context),
    errorResponseBuilder: (_request, { ttl }) =>
      createRateLimitError(Math.ceil(ttl / 1000)),
  });
}

/** Counts one request against `key`, for limits on something other than the client address. */
export async function enforceRateLimit(
  context: ServerContext,
  key: string,
  { maxRequestCount, windowS }: RateLimit,
): Promise<void> {
  const { requestCount, remainingS } = await countRequest(
    context,
    key,
    windowS,
  );
  if (requestCount > maxRequestCount) {
    throw createRateLimitError(remainingS);
  }
}

/** Reverts the count of one `enforceRateLimit` call. */
export function decrementRateLimitCount(
  { database, secrets }: ServerContext,
  key: string,
  { windowS }: RateLimit,
): Promise<void> {
  return decrementRequestCount(database, hashKey(secrets, key, windowS));
}

/** `key` contains a client address or an email address, so only its hash is stored. */
function hashKey(secrets: Secrets, key: string, windowS: number): string {
  return secrets.hashValue(`${key} ${windowS}`);
}

/** Divides the count by `rateLimitMultiplier`, which is the same as multiplying every limit. */
async function countRequest(
  { config, database, secrets }: ServerContext,
  key: string,
  windowS: number,
): Promise<RateLimitWindow> {
  const { requestCount, remainingS } = await incrementRequestCount(
    database,
    hashKey(secrets, key, windowS),
    windowS,
  );
  return {
    requestCount: Math.ceil(requestCount / config.rateLimitMultiplier),
    remainingS,
  };
}

function createRateLimitError(retryAfterS: number): ApiError {
  return new ApiError(
    'rate_limited',
    `Too many tries. Try again in ${formatDelay(retryAfterS)}.`,
    retryAfterS,
  );
}

function formatDelay(delayS: number): string {
  const minuteCount = Math.ceil(delayS / 60);
  if (minuteCount > 60) {
    return `${Math.ceil(minuteCount / 60)} hours`;
  }
  return minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
}

/** @fastify/rate-limit takes a class and constructs it, so `context` reaches the store by closure. */
function createStoreClass(context: ServerContext): FastifyRateLimitStoreCtor {
  return class PostgresRateLimitStore implements FastifyRateLimitStore {
    private routeName = '';

    incr(
      ...[clientKey, callback, timeWindowMs]: Parameters<
        FastifyRateLimitStore['incr']
      >
    ): void {
      countRequest(
        context,
        `${this.routeName} ${clientKey}`,
        timeWindowMs / 1000,
      ).then(
        ({ requestCount, remainingS }) =>
          callback(null, { current: requestCount, ttl: remainingS * 1000 }),
        callback,
      );
    }

    child(options: unknown): FastifyRateLimitStore {
      const { method, url } = (
        options as { routeInfo: { method: string; url: string } }
      ).routeInfo;
      const store = new PostgresRateLimitStore();
      store.routeName = `${method} ${url}`;
      return store;
    }
  };
}
