import type { ServerContext } from '../../ServerContext';
import { findProvider } from '../findProvider';
import type { Credentials } from '../providers/ExportProvider';
import {
  findConnections,
  lockConnection,
  upsertConnection,
  type ConnectionKey,
  type ConnectionRow,
} from './connectionRepository';
import { findUserOwnerId } from './ownerRepository';

/** Returns null when the user must authorize again. */
export async function loadCredentials(
  context: ServerContext,
  key: ConnectionKey,
): Promise<Credentials | null> {
  return decryptCredentials(
    context,
    await lockConnection(context.database, key),
  );
}

/**
 * Stores the result of `getReplacement` in place of `rejectedCredentials`, and returns the stored
 * credentials. If another job has refreshed them, or the user has reconnected, those are kept:
 * a rotating refresh token is valid only once.
 */
export function replaceCredentials(
  context: ServerContext,
  key: ConnectionKey,
  rejectedCredentials: Credentials,
  getReplacement: () => Promise<Credentials | null>,
): Promise<Credentials | null> {
  return context.database.transaction().execute(async transaction => {
    const connection = await lockConnection(transaction, key);
    const storedCredentials = await decryptCredentials(context, connection);
    if (
      !connection ||
      storedCredentials?.accessToken !== rejectedCredentials.accessToken
    ) {
      return storedCredentials;
    }
    const credentials = await getReplacement();
    await upsertConnection(transaction, {
      ...connection,
      encryptedCredentials:
        credentials && (await context.secrets.encryptValue(credentials)),
    });
    return credentials;
  });
}

/** A service that does not respond must not prevent a disconnection or an account deletion. */
export async function revokeCredentials(
  context: ServerContext,
  connection: ConnectionRow,
): Promise<void> {
  const { service } = connection;
  const credentials = await decryptCredentials(context, connection);
  try {
    if (credentials) {
      await findProvider(context, service)?.revokeCredentials?.(credentials);
    }
  } catch (error) {
    context.logger.warn({ err: error, service }, 'revokeCredentials failed');
  }
}

/** Call this before deleting the user, which deletes the connections. */
export async function revokeUserCredentials(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const ownerId = await findUserOwnerId(context.database, userId);
  const connections = ownerId
    ? await findConnections(context.database, ownerId)
    : [];
  await Promise.all(
    connections.map(connection => revokeCredentials(context, connection)),
  );
}

/** Credentials that were encrypted with an earlier TOKEN_SECRET count as expired. */
async function decryptCredentials(
  { secrets }: ServerContext,
  connection: ConnectionRow | undefined,
): Promise<Credentials | null> {
  return connection?.encryptedCredentials
    ? secrets
        .decryptValue<Credentials>(connection.encryptedCredentials)
        .catch(() => null)
    : null;
}
