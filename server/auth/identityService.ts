import {
  SIGN_IN_CODE_LIFETIME_MIN,
  type IdentityResult,
  type Session,
} from '../../model/auth';
import type {
  ClientKind,
  FlowRedemption,
  FlowStart,
} from '../../model/browserFlow';
import { ApiError } from '../../model/errors';
import type { User } from '../../model/user';
import type { ServerContext } from '../ServerContext';
import {
  completeBrowserFlow,
  redeemBrowserFlow,
  startBrowserFlow,
} from './browserFlowService';
import type {
  Identity,
  IdentityProvider,
  OidcChecks,
} from './IdentityProvider';
import { saveIdentity } from './identityRepository';
import { createSession } from './sessionService';
import { sendSignInCode } from './signInCodeService';
import { findOrCreateUser, findUserByIdentity } from './userRepository';

/** Long enough to ask for a second and a third code. */
const IDENTITY_TOKEN_LIFETIME_MS = 3 * SIGN_IN_CODE_LIFETIME_MIN * 60_000;

interface IdentityTokenPayload {
  identity?: Identity;
  expiresAtMs: number;
}

export function startIdentitySignIn(
  context: ServerContext,
  providerId: string,
  client: ClientKind,
): Promise<FlowStart> {
  const provider = getProvider(context, providerId);
  return startBrowserFlow(
    context,
    getFlowPurpose(providerId),
    client,
    async state => {
      try {
        return await provider.createAuthorizationRequest(
          getRedirectUri(context, providerId),
          state,
        );
      } catch (error) {
        context.logger.error(
          { err: error, providerId },
          'createAuthorizationRequest failed',
        );
        throw new ApiError(
          'service_unavailable',
          `${provider.name} isn't answering. Try again, or use your email.`,
        );
      }
    },
  );
}

/** Returns the URL to redirect the browser to. */
export function handleIdentityCallback(
  context: ServerContext,
  providerId: string,
  parameters: Record<string, string>,
): Promise<string> {
  const provider = getProvider(context, providerId);
  const callbackUrl = new URL(
    `${getRedirectUri(context, providerId)}?${new URLSearchParams(parameters)}`,
  );
  return completeBrowserFlow<OidcChecks>(
    context,
    getFlowPurpose(providerId),
    parameters.state,
    checks => provider.exchangeGrant(callbackUrl, checks),
  );
}

/**
 * A new identity needs the emailed code unless its provider hosts the mailbox, even when no account
 * has that email yet. Otherwise its holder could open an account that the mailbox's owner later uses.
 */
export async function redeemIdentity(
  context: ServerContext,
  providerId: string,
  redemption: FlowRedemption,
): Promise<IdentityResult> {
  const { database, secrets } = context;
  const identity = await redeemBrowserFlow<Identity>(
    context,
    getFlowPurpose(providerId),
    redemption,
  );
  const linkedUser = await findUserByIdentity(
    database,
    identity.issuer,
    identity.subject,
  );
  if (linkedUser) {
    return signInWithIdentity(context, identity, linkedUser);
  }
  if (identity.isEmailAuthoritative) {
    return signInWithIdentity(
      context,
      identity,
      await findOrCreateUser(database, identity.email, identity.displayName),
    );
  }

  await sendSignInCode(context, identity.email);
  const payload: IdentityTokenPayload = {
    identity,
    expiresAtMs: Date.now() + IDENTITY_TOKEN_LIFETIME_MS,
  };
  return {
    email: identity.email,
    identityToken: await secrets.encryptValue(payload),
  };
}

/** Links the identity in `identityToken` to the account of `verifiedEmail`. */
export async function linkPendingIdentity(
  context: ServerContext,
  identityToken: string,
  verifiedEmail: string,
): Promise<Session> {
  const payload = await context.secrets
    .decryptValue<IdentityTokenPayload>(identityToken)
    .catch(() => null);
  if (
    payload?.identity?.email !== verifiedEmail ||
    payload.expiresAtMs < Date.now()
  ) {
    throw new ApiError(
      'invalid_code',
      'That took too long. Start signing in again.',
    );
  }
  const user = await findOrCreateUser(
    context.database,
    verifiedEmail,
    payload.identity.displayName,
  );
  return signInWithIdentity(context, payload.identity, user);
}

async function signInWithIdentity(
  context: ServerContext,
  { issuer, subject, revocationToken }: Identity,
  user: User,
): Promise<Session> {
  await saveIdentity(context.database, {
    issuer,
    subject,
    userId: user.id,
    encryptedRevocationToken:
      revocationToken && (await context.secrets.encryptValue(revocationToken)),
  });
  return createSession(context, user);
}

function getProvider(
  { identityProviders }: ServerContext,
  providerId: string,
): IdentityProvider {
  const provider = identityProviders.find(({ id }) => id === providerId);
  if (!provider) {
    throw new ApiError('not_found', "That way to sign in isn't available.");
  }
  return provider;
}

function getRedirectUri({ config }: ServerContext, providerId: string): string {
  return `${config.publicUrl}/auth/providers/${providerId}/callback`;
}

function getFlowPurpose(providerId: string): string {
  return `sign-in ${providerId}`;
}
