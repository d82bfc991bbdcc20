import type { FastifyRequest } from 'fastify';
import type { ClientKind } from '../../../model/browserFlow';
import { GUEST_TOKEN_HEADER } from '../../../model/export';
import { getOptionalUserId } from '../../auth/authentication';
import { createRandomToken } from '../../auth/secrets';
import type { ServerContext } from '../../ServerContext';
import {
  findGuestOwnerId,
  findUserOwnerId,
  upsertGuestOwner,
  upsertUserOwner,
} from './ownerRepository';
import { transferGuestRows } from './transferGuestRows';

/** A browser may be on a shared computer. */
const GUEST_LIFETIMES_S: Record<ClientKind, number> = {
  web: 24 * 3600,
  app: 30 * 24 * 3600,
};

/** The sender of a request. `guestToken` counts only while `userId` is null. */
export interface Caller {
  userId: string | null;
  guestToken: string | null;
}

/** A request with both tokens is from a guest who has signed in, and moves the guest's data to the user. */
export async function identifyCaller(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Caller> {
  const header = request.headers[GUEST_TOKEN_HEADER];
  const guestToken = typeof header === 'string' ? header : null;
  const userId = await getOptionalUserId(context, request);
  if (userId !== null && guestToken !== null) {
    const { database, secrets } = context;
    await transferGuestRows(database, secrets.hashValue(guestToken), userId);
  }
  return { userId, guestToken };
}

/** Returns null for a caller who has never connected a service, and for an expired guest. */
export async function findOwnerId(
  { database, secrets }: ServerContext,
  { userId, guestToken }: Caller,
): Promise<string | null> {
  if (userId !== null) {
    return findUserOwnerId(database, userId);
  }
  return guestToken === null
    ? null
    : findGuestOwnerId(database, secrets.hashValue(guestToken));
}

/** An unknown `caller.guestToken` is replaced, so that a client cannot choose its own. */
export async function findOrCreateOwner(
  context: ServerContext,
  caller: Caller,
  client: ClientKind,
): Promise<{ ownerId: string; guestToken: string | null }> {
  const { database, secrets } = context;
  if (caller.userId !== null) {
    return {
      ownerId: await upsertUserOwner(database, caller.userId),
      guestToken: null,
    };
  }
  const guestToken =
    caller.guestToken !== null && (await findOwnerId(context, caller))
      ? caller.guestToken
      : createRandomToken();
  const ownerId = await upsertGuestOwner(
    database,
    secrets.hashValue(guestToken),
    GUEST_LIFETIMES_S[client],
  );
  return { ownerId, guestToken };
}
