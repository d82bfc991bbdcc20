import { OAuth2Server } from 'oauth2-mock-server';
import type { IdentityProvider } from '../../server/auth/IdentityProvider';
import { createOidcProvider } from '../../server/auth/oidcProvider';

export const LOCAL_IDENTITY_CLAIMS = {
  sub: 'local-runner',
  email: 'runner@example.com',
  email_verified: true,
  name: 'Runner',
};

export interface LocalIssuer {
  issuer: string;
  mockServer: OAuth2Server;
}

/** Starts an OpenID Connect server on loopback that approves every request with `getClaims()`. */
export async function startLocalIssuer(
  getClaims: () => object = () => LOCAL_IDENTITY_CLAIMS,
  port = 0,
): Promise<LocalIssuer> {
  const mockServer = new OAuth2Server();
  await mockServer.issuer.keys.generate('RS256');
  await mockServer.start(port, '127.0.0.1');
  mockServer.issuer.url = `http://127.0.0.1:${mockServer.address().port}`;
  mockServer.service.on('beforeTokenSigning', token =>
    Object.assign(token.payload, getClaims()),
  );
  return { issuer: mockServer.issuer.url, mockServer };
}

export function createLocalIdentityProvider(issuer: string): IdentityProvider {
  return createOidcProvider({
    id: 'local',
    name: 'Test Login',
    issuer,
    clientId: 'instep',
    getClientSecret: async () => 'local-client-secret',
    isMailboxHost: () => true,
  });
}
