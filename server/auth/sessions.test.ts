import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { createPutRequest } from '../../test/factories/mutations';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { deleteUser } from './userRepository';

const testServer = setUpTestServer();

async function refreshTokens(refreshToken) {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/auth/refresh',
    body: { refreshToken },
  });
  return response.json();
}

function signOut(refreshToken) {
  return testServer.server.inject({
    method: 'POST',
    url: '/auth/sign-out',
    body: { refreshToken },
  });
}

function deleteAccount(headers) {
  return testServer.server.inject({ method: 'DELETE', url: '/me', headers });
}

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const { refreshToken } = await testServer.signIn();

    const tokens = await refreshTokens(refreshToken);

    expect(tokens).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.not.stringMatching(refreshToken),
    });
  });

  it('stores only the hash of a refresh token', async () => {
    const { refreshToken } = await testServer.signIn();

    const rows = await testServer.database
      .selectFrom('refreshTokens')
      .selectAll()
      .execute();

    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  it('gives concurrent requests the same successor', async () => {
    const { refreshToken } = await testServer.signIn();

    const results = await Promise.all(
      [1, 2, 3].map(() => refreshTokens(refreshToken)),
    );

    expect([...new Set(results.map(tokens => tokens.refreshToken))]).toEqual([
      expect.any(String),
    ]);
  });

  it('accepts a retry after a lost response', async () => {
    const { refreshToken } = await testServer.signIn();
    await refreshTokens(refreshToken);

    expect(await refreshTokens(refreshToken)).toHaveProperty('accessToken');
  });

  it('rejects a token once its successor has been used', async () => {
    const { refreshToken } = await testServer.signIn();
    await refreshTokens((await refreshTokens(refreshToken)).refreshToken);

    expect(await refreshTokens(refreshToken)).toMatchObject({
      code: 'session_expired',
    });
  });

  it('rejects an expired token', async () => {
    const { refreshToken } = await testServer.signIn();
    await testServer.database
      .updateTable('refreshTokens')
      .set({ expiresAt: new Date(0) })
      .execute();

    expect(await refreshTokens(refreshToken)).toMatchObject({
      code: 'session_expired',
    });
  });
});

describe('POST /auth/sign-out', () => {
  it('invalidates the access token at once', async () => {
    const { refreshToken, headers } = await testServer.signIn();

    await signOut(refreshToken);

    expect((await deleteAccount(headers)).statusCode).toBe(401);
  });

  it('does not report the account as deleted', async () => {
    const { refreshToken } = await testServer.signIn();

    await signOut(refreshToken);

    expect(await refreshTokens(refreshToken)).toMatchObject({
      code: 'session_expired',
    });
  });

  it("keeps the user's other sessions", async () => {
    const phone = await testServer.signIn();
    const tablet = await testServer.signIn(phone.user.email);

    await signOut(phone.refreshToken);

    expect(await refreshTokens(tablet.refreshToken)).toHaveProperty(
      'accessToken',
    );
  });
});

describe('DELETE /me', () => {
  it.each([{}, { authorization: 'Bearer invalid' }])(
    'responds with 401 to the headers %j',
    async headers => {
      expect((await deleteAccount(headers)).statusCode).toBe(401);
    },
  );

  it('invalidates the access token at once', async () => {
    const { headers } = await testServer.signIn();

    await deleteAccount(headers);

    expect((await deleteAccount(headers)).statusCode).toBe(401);
  });

  it("responds with account_deleted to the user's other devices", async () => {
    const phone = await testServer.signIn();
    const tablet = await testServer.signIn(phone.user.email);

    await deleteAccount(phone.headers);

    expect(await refreshTokens(tablet.refreshToken)).toMatchObject({
      code: 'account_deleted',
    });
  });

  it("deletes the user's files", async () => {
    const { user, headers } = await testServer.signIn();
    const userDirectory = path.join(
      testServer.mediaDirectory,
      'users',
      user.id,
    );
    await mkdir(userDirectory, { recursive: true });

    await deleteAccount(headers);

    expect(existsSync(userDirectory)).toBe(false);
  });

  it("keeps another user's account", async () => {
    const otherUser = await testServer.signIn();

    await deleteAccount((await testServer.signIn()).headers);

    expect(await refreshTokens(otherUser.refreshToken)).toHaveProperty(
      'accessToken',
    );
  });
});

describe('a request during account deletion', () => {
  /** Commits the deletion of `userId` once the request waits for one of its locks. */
  async function sendDuringDeletion(userId, sendRequest) {
    const { database } = testServer;
    let result;
    await database.transaction().execute(async transaction => {
      await deleteUser(transaction, userId);
      result = sendRequest();
      await vi.waitUntil(
        async () => {
          const { rows } = await sql`
            SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'
          `.execute(database);
          return rows.length > 0;
        },
        { timeout: 10_000 },
      );
    });
    return result;
  }

  it('responds with account_deleted to a refresh', async () => {
    const { user, refreshToken } = await testServer.signIn();

    const body = await sendDuringDeletion(user.id, () =>
      refreshTokens(refreshToken),
    );

    expect(body.code).toBe('account_deleted');
  });

  it('responds with unauthorized to a write', async () => {
    const { user, headers } = await testServer.signIn();

    const response = await sendDuringDeletion(user.id, async () =>
      testServer.server.inject({
        method: 'PUT',
        url: '/playlists',
        headers,
        body: createPutRequest(),
      }),
    );

    expect(response.json().code).toBe('unauthorized');
  });
});
