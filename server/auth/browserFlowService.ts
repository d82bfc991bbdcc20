/**
 * Returns the result of an authorization in the system browser to the client that started it
 * (RFC 8252, sections 7 and 8.1). The redirect carries only a one-time code, which is useless without
 * the verifier. `purpose` names the flow, so that a state or code of one flow is invalid in another.
 */
import {
  APP_REDIRECT_URL,
  WEB_REDIRECT_PATH,
  type ClientKind,
  type FlowRedemption,
  type FlowStart,
} from '../../model/browserFlow';
import { ApiError } from '../../model/errors';
import type { ServerContext } from '../ServerContext';
import type { AuthorizationRequest } from './AuthorizationRequest';
import { consumeFlow, insertFlow } from './browserFlowRepository';
import { createRandomToken, type Secrets } from './secrets';

const STATE_LIFETIME_S = 600;
const CODE_LIFETIME_S = 60;

export async function startBrowserFlow<Checks>(
  { database, secrets }: ServerContext,
  purpose: string,
  client: ClientKind,
  createRequest: (state: string) => Promise<AuthorizationRequest<Checks>>,
): Promise<FlowStart> {
  const state = createRandomToken();
  const verifier = createRandomToken();
  const { authorizationUrl, checks } = await createRequest(state);
  await insertFlow(
    database,
    {
      keyHash: hashState(secrets, purpose, state),
      client,
      verifierHash: secrets.hashValue(verifier),
      encryptedPayload: await secrets.encryptValue(checks),
    },
    STATE_LIFETIME_S,
  );
  return { authorizationUrl, verifier };
}

/**
 * Handles the provider's callback and returns the URL to redirect the browser to. That URL has a
 * `code` parameter, or an `error` parameter when `state` is unknown or `exchangeGrant` rejects.
 */
export async function completeBrowserFlow<Checks>(
  { config, database, logger, secrets }: ServerContext,
  purpose: string,
  state: string,
  exchangeGrant: (checks: Checks) => Promise<unknown>,
): Promise<string> {
  const flow = await consumeFlow(database, hashState(secrets, purpose, state));
  const redirectUrl =
    flow?.client === 'app'
      ? APP_REDIRECT_URL
      : config.publicUrl + WEB_REDIRECT_PATH;
  if (!flow) {
    return `${redirectUrl}?error=expired`;
  }

  let result: unknown;
  try {
    result = await exchangeGrant(
      await secrets.decryptValue<Checks>(flow.encryptedPayload),
    );
  } catch (error) {
    logger.warn({ err: error, purpose }, 'exchangeGrant failed');
    return `${redirectUrl}?error=refused`;
  }

  const code = createRandomToken();
  await insertFlow(
    database,
    {
      ...flow,
      keyHash: hashCode(secrets, purpose, code, flow.verifierHash),
      encryptedPayload: await secrets.encryptValue(result),
    },
    CODE_LIFETIME_S,
  );
  return `${redirectUrl}?code=${code}`;
}

/** Returns, once, the value that `exchangeGrant` resolved to. */
export async function redeemBrowserFlow<Result>(
  { database, secrets }: ServerContext,
  purpose: string,
  { code, verifier }: FlowRedemption,
): Promise<Result> {
  const flow = await consumeFlow(
    database,
    hashCode(secrets, purpose, code, secrets.hashValue(verifier)),
  );
  if (!flow) {
    throw new ApiError('invalid_code', 'That took too long. Try again.');
  }
  return secrets.decryptValue<Result>(flow.encryptedPayload);
}

function hashState(secrets: Secrets, purpose: string, state: string): string {
  return secrets.hashValue(`${purpose} state ${state}`);
}

/** The key includes `verifierHash`, so a wrong verifier finds no flow. */
function hashCode(
  secrets: Secrets,
  purpose: string,
  code: string,
  verifierHash: string,
): string {
  return secrets.hashValue(`${purpose} code ${code} ${verifierHash}`);
}
