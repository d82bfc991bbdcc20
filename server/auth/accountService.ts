import type { Session, VerifyRequest } from '../../model/auth';
import { revokeUserCredentials } from '../export/connections/credentialService';
import type { ServerContext } from '../ServerContext';
import { findIdentities } from './identityRepository';
import { linkPendingIdentity } from './identityService';
import { createSession } from './sessionService';
import { verifySignInCode } from './signInCodeService';
import { deleteUser, findOrCreateUser } from './userRepository';

/** Signs in with an emailed code. The first sign-in of an address creates its account. */
export async function signInWithCode(
  context: ServerContext,
  { email, code, identityToken }: VerifyRequest,
): Promise<Session> {
  await verifySignInCode(context, email, code);
  return identityToken
    ? linkPendingIdentity(context, identityToken, email)
    : createSession(context, await findOrCreateUser(context.database, email));
}

export async function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  await Promise.all([
    revokeIdentities(context, userId),
    revokeUserCredentials(context, userId),
  ]);
  // If deleteUserFiles fails, the rollback keeps the account, so that the user can retry.
  await context.database.transaction().execute(async transaction => {
    await deleteUser(transaction, userId);
    await context.mediaStore.deleteUserFiles(userId);
  });
}

/** A provider that does not respond must not prevent the deletion. */
async function revokeIdentities(
  { database, identityProviders, logger, secrets }: ServerContext,
  userId: string,
): Promise<void> {
  const identities = await findIdentities(database, userId);
  for (const { issuer, encryptedRevocationToken } of identities) {
    const provider = identityProviders.find(
      candidate => candidate.issuer === issuer,
    );
    if (provider && encryptedRevocationToken) {
      try {
        await provider.revokeToken(
          await secrets.decryptValue<string>(encryptedRevocationToken),
        );
      } catch (error) {
        logger.warn({ err: error, issuer }, 'revokeToken failed');
      }
    }
  }
}
