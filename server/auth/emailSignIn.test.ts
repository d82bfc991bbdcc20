import { sql } from 'kysely';
import { setUpTestServer } from '../../test/server/setUpTestServer';

const testServer = setUpTestServer();

async function requestCode(email) {
  await testServer.server.inject({
    method: 'POST',
    url: '/auth/code',
    body: { email },
  });
  return testServer.mailer.getLatestCode(email);
}

function verifyCode(email, code) {
  return testServer.server.inject({
    method: 'POST',
    url: '/auth/verify',
    body: { email, code },
  });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/code', () => {
  it('responds identically for an existing and an unknown address', async () => {
    await testServer.signIn('existing@example.com');

    const responses = await Promise.all(
      ['existing@example.com', 'unknown@example.com'].map(email =>
        testServer.server.inject({
          method: 'POST',
          url: '/auth/code',
          body: { email },
        }),
      ),
    );

    expect(responses.map(({ statusCode, body }) => [statusCode, body])).toEqual(
      [
        [204, ''],
        [204, ''],
      ],
    );
  });

  it('stores neither the code nor the address', async () => {
    const code = await requestCode('hashed@example.com');

    const rows = await testServer.database
      .selectFrom('signInCodes')
      .select(['emailHash', 'codeHash'])
      .execute();

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|hashed@`));
  });

  it('rejects an address that contains a mail header', async () => {
    const response = await testServer.server.inject({
      method: 'POST',
      url: '/auth/code',
      body: { email: 'a@example.com\r\nBcc: b@example.com' },
    });

    expect(response.json().code).toBe('invalid_request');
  });
});

describe('POST /auth/verify', () => {
  it('creates the account on the first sign-in', async () => {
    const response = await verifyCode(
      'new@example.com',
      await requestCode('new@example.com'),
    );

    expect(response.json().user).toMatchObject({
      email: 'new@example.com',
      units: 'metric',
    });
  });

  it('ignores the case of the address and spaces around it', async () => {
    const { user } = await testServer.signIn('case@example.com');

    const response = await verifyCode(
      ' Case@Example.com ',
      await requestCode('case@example.com'),
    );

    expect(response.json().user.id).toBe(user.id);
  });

  it('accepts a code once, even in concurrent requests', async () => {
    const code = await requestCode('once@example.com');

    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCode('once@example.com', code)),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it.each([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 400 },
  ])(
    'responds with $expectedStatus to the right code after $wrongAttemptCount wrong ones',
    async ({ wrongAttemptCount, expectedStatus }) => {
      const code = await requestCode('attempts@example.com');
      await Promise.all(
        Array.from({ length: wrongAttemptCount }, () =>
          verifyCode('attempts@example.com', getWrongCode(code)),
        ),
      );

      const response = await verifyCode('attempts@example.com', code);

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  it.each([
    { ageMin: 9, expectedStatus: 200 },
    { ageMin: 10, expectedStatus: 400 },
  ])(
    'responds with $expectedStatus to a code that is $ageMin minutes old',
    async ({ ageMin, expectedStatus }) => {
      const code = await requestCode('age@example.com');
      await sql`UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => ${ageMin})`.execute(
        testServer.database,
      );

      const response = await verifyCode('age@example.com', code);

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  it('rejects the code of another address', async () => {
    const code = await requestCode('first@example.com');

    const response = await verifyCode('second@example.com', code);

    expect(response.json().code).toBe('invalid_code');
  });
});
