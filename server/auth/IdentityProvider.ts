import type { IdentityProviderSummary } from '../../model/auth';
import type { AuthorizationRequest } from './AuthorizationRequest';

/** A user as a third party identifies them. */
export interface Identity {
  issuer: string;
  subject: string;
  email: string;
  /** True when the provider hosts the mailbox, so that its claim proves current ownership. */
  isEmailAuthoritative: boolean;
  displayName: string;
  /** The token to revoke on account deletion, for a provider that requires it. */
  revocationToken: string | null;
}

export interface OidcChecks {
  expectedState: string;
  expectedNonce: string;
  pkceCodeVerifier?: string;
}

export interface IdentityProvider extends IdentityProviderSummary {
  issuer: string;
  createAuthorizationRequest(
    redirectUri: string,
    state: string,
  ): Promise<AuthorizationRequest<OidcChecks>>;
  /** `callbackUrl` is the redirect URI with every parameter of the callback as its query. */
  exchangeGrant(callbackUrl: URL, checks: OidcChecks): Promise<Identity>;
  revokeToken(token: string): Promise<void>;
}
