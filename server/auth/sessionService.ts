import {
  ACCOUNT_DELETED_MESSAGE,
  SESSION_EXPIRED_MESSAGE,
  type Session,
  type Tokens,
} from '../../model/auth';
import { ApiError } from '../../model/errors';
import type { User } from '../../model/user';
import type { ServerContext } from '../ServerContext';
import { signAccessToken } from './authentication';
import { createRandomToken } from './secrets';
import {
  deleteRefreshTokensBefore,
  deleteSession,
  insertRefreshToken,
  insertSession,
  lockRefreshToken,
} from './sessionRepository';

export async function createSession(
  { database, secrets }: ServerContext,
  user: User,
): Promise<Session> {
  const refreshToken = createRandomToken();
  const sessionId = await insertSession(
    database,
    user.id,
    secrets.hashValue(refreshToken),
  );
  return {
    accessToken: await signAccessToken(secrets, sessionId),
    refreshToken,
    user,
  };
}

/**
 * Rotates `refreshToken`. The successor is a keyed hash of the token, and a token stays valid until
 * its successor is used. Concurrent calls, and a retry after a lost response, thus get the same one.
 */
export function refreshSession(
  { database, secrets }: ServerContext,
  refreshToken: string,
): Promise<Tokens> {
  return database.transaction().execute(async transaction => {
    const row = await lockRefreshToken(
      transaction,
      secrets.hashValue(refreshToken),
    );
    if (!row) {
      throw new ApiError('session_expired', SESSION_EXPIRED_MESSAGE);
    }
    const { sessionId, generation } = row;
    if (sessionId === null) {
      throw new ApiError('account_deleted', ACCOUNT_DELETED_MESSAGE);
    }

    const successorToken = secrets.hashValue(`successor ${refreshToken}`);
    await insertRefreshToken(transaction, {
      tokenHash: secrets.hashValue(successorToken),
      sessionId,
      generation: generation + 1,
    });
    await deleteRefreshTokensBefore(transaction, sessionId, generation);
    return {
      accessToken: await signAccessToken(secrets, sessionId),
      refreshToken: successorToken,
    };
  });
}

export function endSession(
  { database, secrets }: ServerContext,
  refreshToken: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const row = await lockRefreshToken(
      transaction,
      secrets.hashValue(refreshToken),
    );
    if (row?.sessionId) {
      await deleteSession(transaction, row.sessionId);
    }
  });
}
