import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { SIGN_IN_REQUIRED_MESSAGE } from '../../model/auth';
import { ApiError } from '../../model/errors';
import type { ServerContext } from '../ServerContext';
import type { Secrets } from './secrets';
import { findSessionUserId } from './sessionRepository';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const ACCESS_TOKEN_AUDIENCE = 'api';

export function signAccessToken(
  { signingKey }: Secrets,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(ACCESS_TOKEN_AUDIENCE)
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(signingKey);
}

/**
 * Returns the id of the signed-in user, or throws `unauthorized`. The session is read on every
 * request, so that sign-out and account deletion take effect at once.
 */
export async function requireUserId(
  { database, secrets }: ServerContext,
  request: FastifyRequest,
): Promise<string> {
  const sessionId = await readSessionId(
    secrets,
    request.headers.authorization ?? '',
  );
  const userId = sessionId && (await findSessionUserId(database, sessionId));
  if (!userId) {
    throw new ApiError('unauthorized', SIGN_IN_REQUIRED_MESSAGE);
  }
  return userId;
}

/** Returns null without an Authorization header. An invalid header throws, so that the client refreshes. */
export async function getOptionalUserId(
  context: ServerContext,
  request: FastifyRequest,
): Promise<string | null> {
  return request.headers.authorization ? requireUserId(context, request) : null;
}

async function readSessionId(
  { signingKey }: Secrets,
  authorization: string,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(
      authorization.replace(/^Bearer /i, ''),
      signingKey,
      {
        algorithms: ['HS256'],
        audience: ACCESS_TOKEN_AUDIENCE,
      },
    );
    return payload.sid;
  } catch {
    return null;
  }
}
