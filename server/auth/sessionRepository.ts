import type { Database } from '../database/Database';
import { getExpiryTime, NOW } from '../database/timestamps';
import type { AuthTables } from './AuthTables';

const REFRESH_TOKEN_LIFETIME_S = 180 * 24 * 3600;

type RefreshTokenRow = Omit<AuthTables['refreshTokens'], 'expiresAt'>;

/** Creates a session with its first refresh token, and returns the session's id. */
export function insertSession(
  database: Database,
  userId: string,
  tokenHash: string,
): Promise<string> {
  return database.transaction().execute(async transaction => {
    const { id } = await transaction
      .insertInto('sessions')
      .values({ userId })
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertRefreshToken(transaction, {
      tokenHash,
      sessionId: id,
      generation: 0,
    });
    return id;
  });
}

export async function findSessionUserId(
  database: Database,
  sessionId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('sessions')
    .select('userId')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return row?.userId ?? null;
}

/** Locks the token's session first, so that the result holds until `transaction` ends. */
export async function lockRefreshToken(
  transaction: Database,
  tokenHash: string,
): Promise<RefreshTokenRow | undefined> {
  await transaction
    .selectFrom('sessions')
    .innerJoin('refreshTokens', 'sessionId', 'sessions.id')
    .select('sessions.id')
    .where('tokenHash', '=', tokenHash)
    .forUpdate('sessions')
    .execute();
  return transaction
    .selectFrom('refreshTokens')
    .select(['tokenHash', 'sessionId', 'generation'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
}

export async function insertRefreshToken(
  database: Database,
  row: RefreshTokenRow,
): Promise<void> {
  await database
    .insertInto('refreshTokens')
    .values({ ...row, expiresAt: getExpiryTime(REFRESH_TOKEN_LIFETIME_S) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteRefreshTokensBefore(
  database: Database,
  sessionId: string,
  generation: number,
): Promise<void> {
  await database
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', sessionId)
    .where('generation', '<', generation)
    .execute();
}

/** Deletes the tokens too, because a token that outlives its session means a deleted account. */
export async function deleteSession(
  transaction: Database,
  sessionId: string,
): Promise<void> {
  await transaction
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', sessionId)
    .execute();
  await transaction
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSessionsWithoutTokens(
  database: Database,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('refreshTokens')
            .select('tokenHash')
            .whereRef('sessionId', '=', 'sessions.id'),
        ),
      ),
    )
    .execute();
}
