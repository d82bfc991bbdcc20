/** Expiry uses PostgreSQL's clock, so that instances with different clocks agree. */
import { sql, type RawBuilder } from 'kysely';

export const NOW = sql<Date>`now()`;

export function getExpiryTime(lifetimeS: number): RawBuilder<Date> {
  return sql<Date>`now() + make_interval(secs => ${lifetimeS})`;
}
