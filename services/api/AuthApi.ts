import {
  accountStatusSchema,
  identityProvidersResponseSchema,
  identityResultSchema,
  sessionSchema,
  type AccountReference,
  type IdentityProviderSummary,
  type PendingIdentity,
  type VerifyRequest,
} from '../../model/auth';
import {
  flowStartSchema,
  type ClientKind,
  type FlowRedemption,
  type FlowStart,
} from '../../model/browserFlow';
import type { User } from '../../model/user';
import type { Unsubscribe } from '../ListenerSet';
import type { HttpTransport } from './HttpTransport';
import type { SessionEndReason } from './TokenManager';

/** Sign-in and the current session. Tokens never leave the implementation. */
export interface AuthApi {
  requestCode(email: string): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<User>;
  listProviders(): Promise<IdentityProviderSummary[]>;
  startProviderSignIn(
    providerId: string,
    client: ClientKind,
  ): Promise<FlowStart>;
  /** Returns a PendingIdentity when the server has emailed a code that the user must enter first. */
  redeemProviderSignIn(
    providerId: string,
    redemption: FlowRedemption,
  ): Promise<User | PendingIdentity>;
  /** Continues the session that `userId` had when the app last ran. */
  resumeSession(userId: string): void;
  subscribeToSessionEnd(
    listener: (reason: SessionEndReason) => void,
  ): Unsubscribe;
  /** Works offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Needs no session. */
  isAccountDeleted(account: AccountReference): Promise<boolean>;
}

export function createHttpAuthApi(transport: HttpTransport): AuthApi {
  return {
    requestCode: email =>
      transport.sendRequest({
        method: 'POST',
        url: '/auth/code',
        data: { email },
      }),

    async verifyCode(request) {
      const session = await transport.requestJson(sessionSchema, {
        method: 'POST',
        url: '/auth/verify',
        data: request,
      });
      await transport.tokenManager.startSession(session);
      return session.user;
    },

    async listProviders() {
      const { providers } = await transport.requestJson(
        identityProvidersResponseSchema,
        { url: '/auth/providers' },
      );
      return providers;
    },

    startProviderSignIn: (providerId, client) =>
      transport.requestJson(flowStartSchema, {
        method: 'POST',
        url: `/auth/providers/${providerId}/start`,
        data: { client },
      }),

    async redeemProviderSignIn(providerId, redemption) {
      const result = await transport.requestJson(identityResultSchema, {
        method: 'POST',
        url: `/auth/providers/${providerId}/redeem`,
        data: redemption,
      });
      if ('identityToken' in result) {
        return result;
      }
      await transport.tokenManager.startSession(result);
      return result.user;
    },

    resumeSession: userId => transport.tokenManager.resumeSession(userId),

    subscribeToSessionEnd: transport.tokenManager.sessionEndListeners.subscribe,

    async signOut() {
      const tokens = await transport.tokenManager.clearSession();
      if (tokens) {
        // Not awaited: the tokens are already erased, and a session that is not ended expires.
        transport
          .sendRequest({
            method: 'POST',
            url: '/auth/sign-out',
            data: { refreshToken: tokens.refreshToken },
          })
          .catch(() => undefined);
      }
    },

    async deleteAccount() {
      await transport.sendRequest({ method: 'DELETE', url: '/me' });
      await transport.tokenManager.clearSession();
    },

    async isAccountDeleted({ id, createdAt }) {
      const { isDeleted } = await transport.requestJson(accountStatusSchema, {
        method: 'POST',
        url: '/auth/account-status',
        data: { id, createdAt },
      });
      return isDeleted;
    },
  };
}
