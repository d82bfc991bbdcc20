import getPort from 'get-port';
import { requireUserId } from '../../server/auth/authentication';
import { createSecrets } from '../../server/auth/secrets';
import { MemoryTokenStore } from '../../test/fakes/MemoryTokenStore';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { HttpTransport } from './HttpTransport';

const tokenSecret = 'transport-token-secret-of-32-characters';
const testServer = setUpTestServer(() => ({
  config: { tokenSecret },
  registerRoutes(server) {
    server.get('/user-id', request =>
      requireUserId(
        { database: testServer.database, secrets: createSecrets(tokenSecret) },
        request,
      ),
    );
    server.get('/headers', async request => request.headers);
  },
}));

/** Returns a transport whose access token the server rejects. */
async function createStaleTransport(serverUrl = testServer.url) {
  const session = await testServer.signIn();
  const tokenStore = new MemoryTokenStore();
  const transport = new HttpTransport(serverUrl, tokenStore);
  const sessionEndListener = vi.fn();
  transport.tokenManager.sessionEndListeners.subscribe(sessionEndListener);
  await transport.tokenManager.startSession({
    ...session,
    accessToken: 'expired',
  });
  return { transport, tokenStore, session, sessionEndListener };
}

function requestUserId(transport) {
  return transport.sendRequest({ url: '/user-id' }).catch(error => error.code);
}

it('refreshes an expired access token for concurrent requests', async () => {
  const { transport, session } = await createStaleTransport();

  const userIds = await Promise.all(
    [1, 2, 3].map(() => requestUserId(transport)),
  );

  expect(userIds).toEqual(Array(3).fill(session.user.id));
});

it('keeps the session when two browser tabs refresh at once', async () => {
  const { transport, tokenStore, session } = await createStaleTransport();
  const otherTab = new HttpTransport(testServer.url, tokenStore);
  otherTab.tokenManager.resumeSession(session.user.id);

  const userIds = await Promise.all([transport, otherTab].map(requestUserId));

  expect(userIds).toEqual([session.user.id, session.user.id]);
});

it('reports an expired session', async () => {
  const { transport, tokenStore, sessionEndListener } =
    await createStaleTransport();
  tokenStore.tokens.refreshToken = 'unknown';

  await requestUserId(transport);

  expect(sessionEndListener.mock.calls).toEqual([['session_expired']]);
});

it('reports an account that another device deleted', async () => {
  const { transport, session, sessionEndListener } =
    await createStaleTransport();
  await testServer.server.inject({
    method: 'DELETE',
    url: '/me',
    headers: session.headers,
  });

  await requestUserId(transport);

  expect(sessionEndListener.mock.calls).toEqual([['account_deleted']]);
});

it("does not use another user's stored tokens", async () => {
  const { transport, tokenStore } = await createStaleTransport();
  await new HttpTransport(testServer.url, tokenStore).tokenManager.startSession(
    await testServer.signIn(),
  );

  expect(await requestUserId(transport)).toBe('unauthorized');
});

it('sends no access token to another host', async () => {
  const { transport } = await createStaleTransport('https://instep.test');

  const headers = await transport.sendRequest({
    url: `${testServer.url}/headers`,
  });

  expect(headers).not.toHaveProperty('authorization');
});

it('rejects with "Needs connection" when the server is unreachable', async () => {
  const { transport } = await createStaleTransport(
    `http://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`,
  );

  await expect(transport.sendRequest({ url: '/health' })).rejects.toThrow(
    'Needs connection',
  );
});
