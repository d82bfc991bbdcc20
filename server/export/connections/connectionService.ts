import type {
  ClientKind,
  FlowRedemption,
  FlowStart,
} from '../../../model/browserFlow';
import type { Connection } from '../../../model/export';
import type { StreamingService } from '../../../model/streamingService';
import {
  completeBrowserFlow,
  redeemBrowserFlow,
  startBrowserFlow,
} from '../../auth/browserFlowService';
import type { ServerContext } from '../../ServerContext';
import { requireProvider } from '../findProvider';
import type {
  AuthorizationChecks,
  Credentials,
} from '../providers/ExportProvider';
import {
  deleteConnection,
  findConnections,
  upsertConnection,
  type ConnectionRow,
} from './connectionRepository';
import { revokeCredentials } from './credentialService';
import { findOrCreateOwner, findOwnerId, type Caller } from './ownerService';

interface FlowChecks extends AuthorizationChecks {
  client: ClientKind;
}

interface Grant {
  client: ClientKind;
  credentials: Credentials;
}

export async function listConnections(
  context: ServerContext,
  caller: Caller,
): Promise<Connection[]> {
  const ownerId = await findOwnerId(context, caller);
  const rows = ownerId ? await findConnections(context.database, ownerId) : [];
  return context.exportProviders.map(({ service }) => ({
    service,
    status: getStatus(rows.find(row => row.service === service)),
  }));
}

export function startConnection(
  context: ServerContext,
  service: StreamingService,
  client: ClientKind,
): Promise<FlowStart> {
  const provider = requireProvider(context, service);
  return startBrowserFlow<FlowChecks>(
    context,
    getFlowPurpose(service),
    client,
    async state => {
      const { authorizationUrl, checks } =
        await provider.createAuthorizationRequest(
          getRedirectUri(context, service),
          state,
        );
      return { authorizationUrl, checks: { ...checks, client } };
    },
  );
}

/** Returns the URL to redirect the browser to. */
export function handleConnectionCallback(
  context: ServerContext,
  service: StreamingService,
  parameters: Record<string, string>,
): Promise<string> {
  const provider = requireProvider(context, service);
  const callbackUrl = new URL(getRedirectUri(context, service));
  callbackUrl.search = new URLSearchParams(parameters).toString();
  return completeBrowserFlow<FlowChecks>(
    context,
    getFlowPurpose(service),
    parameters.state,
    async ({ client, ...checks }): Promise<Grant> => ({
      client,
      credentials: await provider.exchangeGrant(callbackUrl, checks),
    }),
  );
}

/**
 * Attaches the grant to `caller` and returns the guest token, if any. The grant has no owner until now,
 * so a forwarded authorization URL cannot link another person's account.
 */
export async function redeemConnection(
  context: ServerContext,
  caller: Caller,
  service: StreamingService,
  redemption: FlowRedemption,
): Promise<string | null> {
  const { client, credentials } = await redeemBrowserFlow<Grant>(
    context,
    getFlowPurpose(service),
    redemption,
  );
  const { ownerId, guestToken } = await findOrCreateOwner(
    context,
    caller,
    client,
  );
  await upsertConnection(context.database, {
    ownerId,
    service,
    encryptedCredentials: await context.secrets.encryptValue(credentials),
  });
  return guestToken;
}

export async function removeConnection(
  context: ServerContext,
  caller: Caller,
  service: StreamingService,
): Promise<void> {
  const ownerId = await findOwnerId(context, caller);
  const connection =
    ownerId && (await deleteConnection(context.database, { ownerId, service }));
  if (connection) {
    await revokeCredentials(context, connection);
  }
}

function getStatus(row: ConnectionRow | undefined): Connection['status'] {
  if (!row) {
    return 'not_connected';
  }
  return row.encryptedCredentials === null ? 'expired' : 'connected';
}

function getRedirectUri(
  { config }: ServerContext,
  service: StreamingService,
): string {
  return `${config.publicUrl}/export/connections/${service}/callback`;
}

function getFlowPurpose(service: StreamingService): string {
  return `export ${service}`;
}
