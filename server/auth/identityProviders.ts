import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import {
  parseOptionalEnvironment,
  privateKeySchema,
  type Environment,
} from '../environment';
import type { IdentityProvider } from './IdentityProvider';
import { createOidcProvider, type OidcOptions } from './oidcProvider';

const APPLE_ISSUER = 'https://appleid.apple.com';
const APPLE_MAIL_DOMAINS = [
  'icloud.com',
  'mac.com',
  'me.com',
  'private.icloud.com',
  'privaterelay.appleid.com',
];

const appleEnvironmentSchema = z.object({
  APPLE_SIGN_IN_CLIENT_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
});

const googleEnvironmentSchema = z.object({
  GOOGLE_SIGN_IN_CLIENT_ID: z.string(),
  GOOGLE_SIGN_IN_CLIENT_SECRET: z.string(),
});

const genericEnvironmentSchema = z.object({
  OIDC_NAME: z.string(),
  OIDC_ISSUER: z.url(),
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
});

/** Returns the providers whose variables are set. An incomplete set of variables throws. */
export function createIdentityProviders(
  environment: Environment,
): IdentityProvider[] {
  const apple = parseOptionalEnvironment(appleEnvironmentSchema, environment);
  const google = parseOptionalEnvironment(googleEnvironmentSchema, environment);
  const generic = parseOptionalEnvironment(
    genericEnvironmentSchema,
    environment,
  );
  return [
    apple && getAppleOptions(apple),
    google && getGoogleOptions(google),
    generic && getGenericOptions(generic),
  ]
    .filter(options => options !== null)
    .map(createOidcProvider);
}

export function getAppleOptions(
  variables: z.infer<typeof appleEnvironmentSchema>,
): OidcOptions {
  const privateKey = createPrivateKey(variables.APPLE_SIGN_IN_PRIVATE_KEY);
  return {
    id: 'apple',
    name: 'Apple',
    issuer: APPLE_ISSUER,
    clientId: variables.APPLE_SIGN_IN_CLIENT_ID,
    getClientSecret: () =>
      new SignJWT()
        .setProtectedHeader({
          alg: 'ES256',
          kid: variables.APPLE_SIGN_IN_KEY_ID,
        })
        .setIssuer(variables.APPLE_SIGN_IN_TEAM_ID)
        .setSubject(variables.APPLE_SIGN_IN_CLIENT_ID)
        .setAudience(APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(privateKey),
    authorizationParameters: {
      scope: 'openid email name',
      response_mode: 'form_post',
    },
    isMailboxHost: email =>
      APPLE_MAIL_DOMAINS.some(domain => email.endsWith(`@${domain}`)),
    readDisplayName(callbackParameters) {
      // Apple sends `user` on the first authorization only.
      const { name }: { name?: { firstName?: string; lastName?: string } } =
        JSON.parse(callbackParameters.get('user') ?? '{}');
      return [name?.firstName, name?.lastName].filter(Boolean).join(' ');
    },
    // App Store Review Guideline 5.1.1(v).
    requiresRevocation: true,
  };
}

export function getGoogleOptions(
  variables: z.infer<typeof googleEnvironmentSchema>,
): OidcOptions {
  return {
    id: 'google',
    name: 'Google',
    issuer: 'https://accounts.google.com',
    clientId: variables.GOOGLE_SIGN_IN_CLIENT_ID,
    getClientSecret: async () => variables.GOOGLE_SIGN_IN_CLIENT_SECRET,
    // `hd` is the domain of a Google Workspace account.
    isMailboxHost: (email, claims) =>
      email.endsWith('@gmail.com') || claims.hd !== undefined,
  };
}

function getGenericOptions(
  variables: z.infer<typeof genericEnvironmentSchema>,
): OidcOptions {
  return {
    id: 'oidc',
    name: variables.OIDC_NAME,
    issuer: variables.OIDC_ISSUER,
    clientId: variables.OIDC_CLIENT_ID,
    getClientSecret: async () => variables.OIDC_CLIENT_SECRET,
    isMailboxHost: () => false,
  };
}
