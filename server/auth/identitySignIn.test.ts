import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { startLocalIssuer } from '../../dev/server/localIdentityProvider';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import {
  createIdentityProviders,
  getAppleOptions,
  getGoogleOptions,
} from './identityProviders';
import { createOidcProvider } from './oidcProvider';

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_VARIABLES = {
  APPLE_SIGN_IN_CLIENT_ID: 'app.instep.web',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_PRIVATE_KEY: appleKeys.privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
};
const GOOGLE_VARIABLES = {
  GOOGLE_SIGN_IN_CLIENT_ID: 'id',
  GOOGLE_SIGN_IN_CLIENT_SECRET: 'secret',
};

let nextClaims = {};
const { issuer, mockServer } = await startLocalIssuer(() => nextClaims);
afterAll(() => mockServer.stop());

const testServer = setUpTestServer(() => ({
  identityProviders: [
    getAppleOptions(APPLE_VARIABLES),
    getGoogleOptions(GOOGLE_VARIABLES),
  ].map(options => createOidcProvider({ ...options, issuer })),
}));

async function postJson(url, body) {
  return (await testServer.server.inject({ method: 'POST', url, body })).json();
}

/** Acts as the browser, from the start of the flow to the redirect into the app. */
async function authorizeUser(providerId, claims, formFields = {}) {
  nextClaims = { sub: randomUUID(), email_verified: true, ...claims };
  const { authorizationUrl, verifier } = await postJson(
    `/auth/providers/${providerId}/start`,
    { client: 'app' },
  );
  const providerResponse = await fetch(authorizationUrl, {
    redirect: 'manual',
  });
  const { pathname, search, searchParams } = new URL(
    providerResponse.headers.get('location'),
  );
  const callback = authorizationUrl.includes('response_mode=form_post')
    ? {
        method: 'POST',
        url: pathname,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: `${searchParams}&${new URLSearchParams(formFields)}`,
      }
    : { url: pathname + search };
  const redirectUrl = (await testServer.server.inject(callback)).headers
    .location;
  return {
    callback,
    redirectUrl,
    verifier,
    code: new URL(redirectUrl).searchParams.get('code'),
  };
}

function redeemCode(providerId, { code, verifier }) {
  return postJson(`/auth/providers/${providerId}/redeem`, { code, verifier });
}

async function signInWith(providerId, claims, formFields) {
  return redeemCode(
    providerId,
    await authorizeUser(providerId, claims, formFields),
  );
}

function verifyEmail(email, identityToken) {
  return postJson('/auth/verify', {
    email,
    identityToken,
    code: testServer.mailer.getLatestCode(email),
  });
}

describe('configuration', () => {
  it('creates only the providers whose variables are set', () => {
    expect(
      createIdentityProviders(GOOGLE_VARIABLES).map(({ id }) => id),
    ).toEqual(['google']);
  });

  it('names the missing variable of an incomplete provider', () => {
    expect(() =>
      createIdentityProviders({ GOOGLE_SIGN_IN_CLIENT_ID: 'id' }),
    ).toThrow('GOOGLE_SIGN_IN_CLIENT_SECRET: is required');
  });
});

describe('the redirect into the app', () => {
  it('carries only a one-time code', async () => {
    const { redirectUrl } = await authorizeUser('google', {
      email: 'a@gmail.com',
    });

    expect(redirectUrl).toMatch(/^app\.instep:\/\/authorized\?code=[\w-]{43}$/);
  });

  it('cannot be redeemed with the verifier of another app instance', async () => {
    const { code } = await authorizeUser('google', { email: 'a@gmail.com' });
    const { verifier } = await postJson('/auth/providers/google/start', {
      client: 'app',
    });

    expect(await redeemCode('google', { code, verifier })).toMatchObject({
      code: 'invalid_code',
    });
  });

  it('cannot be redeemed twice', async () => {
    const authorization = await authorizeUser('google', {
      email: 'a@gmail.com',
    });
    await redeemCode('google', authorization);

    expect(await redeemCode('google', authorization)).toMatchObject({
      code: 'invalid_code',
    });
  });

  it('has no code for a repeated callback', async () => {
    const { callback } = await authorizeUser('google', {
      email: 'a@gmail.com',
    });

    const response = await testServer.server.inject(callback);

    expect(response.headers.location).toMatch(/\?error=expired$/);
  });

  it('has no code for an ID token with another nonce', async () => {
    const { redirectUrl } = await authorizeUser('google', {
      email: 'a@gmail.com',
      nonce: 'other',
    });

    expect(redirectUrl).toMatch(/\?error=refused$/);
  });
});

describe('account linking', () => {
  it.each([
    { email: 'hosted@gmail.com' },
    { email: 'hosted@example.org', hd: 'example.org' },
  ])('joins the existing account when Google hosts $email', async claims => {
    const { user } = await testServer.signIn(claims.email);

    expect((await signInWith('google', claims)).user.id).toBe(user.id);
  });

  it.each([
    ['google', { email: 'external@example.com' }],
    ['google', { email: 'unverified@gmail.com', email_verified: false }],
    ['apple', { email: 'unverified@icloud.com', email_verified: 'false' }],
  ])(
    'issues no tokens before the emailed code for %s with %j',
    async (providerId, claims) => {
      expect(await signInWith(providerId, claims)).toEqual({
        email: claims.email,
        identityToken: expect.any(String),
      });
    },
  );

  it('links the identity after the emailed code', async () => {
    const claims = { sub: randomUUID(), email: 'linked@example.com' };
    const { user } = await testServer.signIn(claims.email);
    await verifyEmail(
      claims.email,
      (await signInWith('google', claims)).identityToken,
    );

    expect((await signInWith('google', claims)).user.id).toBe(user.id);
  });

  it('does not link an identity with the code of another address', async () => {
    const { identityToken } = await signInWith('google', {
      email: 'claimed@example.com',
    });
    await testServer.server.inject({
      method: 'POST',
      url: '/auth/code',
      body: { email: 'other@example.com' },
    });

    expect(await verifyEmail('other@example.com', identityToken)).toMatchObject(
      { code: 'invalid_code' },
    );
  });

  it('keeps the account of a subject whose email changes', async () => {
    const sub = randomUUID();
    const { user } = await signInWith('google', {
      sub,
      email: 'before@gmail.com',
    });

    expect(
      (await signInWith('google', { sub, email: 'after@gmail.com' })).user.id,
    ).toBe(user.id);
  });
});

describe('Apple', () => {
  it('separates the scopes with %20', async () => {
    const { authorizationUrl } = await postJson('/auth/providers/apple/start', {
      client: 'app',
    });

    expect(authorizationUrl).toContain('scope=openid%20email%20name');
  });

  it('reads the name from the posted form', async () => {
    const { user } = await signInWith(
      'apple',
      { email: 'relay@privaterelay.appleid.com', email_verified: 'true' },
      {
        user: JSON.stringify({
          name: { firstName: 'Trail', lastName: 'Runner' },
        }),
      },
    );

    expect(user.displayName).toBe('Trail Runner');
  });

  it('signs the client secret with the private key', async () => {
    let clientSecret;
    mockServer.service.once(
      'beforeResponse',
      (_response, request) => (clientSecret = request.body.client_secret),
    );

    await signInWith('apple', { email: 'secret@icloud.com' });

    expect(await jwtVerify(clientSecret, appleKeys.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: {
        iss: 'TEAM',
        sub: 'app.instep.web',
        aud: 'https://appleid.apple.com',
      },
    });
  });

  it('revokes the token when the account is deleted', async () => {
    const revocationListener = vi.fn();
    mockServer.service.once('beforeRevoke', revocationListener);
    const { accessToken } = await signInWith('apple', {
      email: 'deleted@icloud.com',
    });

    await testServer.server.inject({
      method: 'DELETE',
      url: '/me',
      headers: { authorization: `Bearer ${accessToken}` },
    });

    expect(revocationListener).toHaveBeenCalledOnce();
  });
});
