export interface AuthorizationRequest<Checks> {
  authorizationUrl: string;
  /** The JSON values that the callback needs, such as a nonce or a PKCE verifier. */
  checks: Checks;
}
