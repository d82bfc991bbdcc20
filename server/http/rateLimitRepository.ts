import { sql } from 'kysely';
import type { Database } from '../database/Database';
import { getExpiryTime } from '../database/timestamps';

export interface RateLimitWindow {
  requestCount: number;
  remainingS: number;
}

/** Counts one request in the fixed window of `key`, and starts a new window if that one has expired. */
export function incrementRequestCount(
  database: Database,
  key: string,
  windowS: number,
): Promise<RateLimitWindow> {
  const isExpired = sql`rate_limits.expires_at <= now()`;
  return database
    .insertInto('rateLimits')
    .values({ key, requestCount: 1, expiresAt: getExpiryTime(windowS) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.request_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning([
      'requestCount',
      sql<number>`ceil(extract(epoch FROM expires_at - now()))::integer`.as(
        'remainingS',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function decrementRequestCount(
  database: Database,
  key: string,
): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ requestCount: sql`greatest(request_count - 1, 0)` })
    .where('key', '=', key)
    .execute();
}
