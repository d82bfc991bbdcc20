import { createPutRequest } from '../factories/mutations';
import { setUpTestServer } from '../server/setUpTestServer';
import { startTestServer } from '../server/testServer';

const testServer = setUpTestServer();

/** Saves a playlist through a second instance on the same database, stops it, and returns the request. */
async function saveBeforeRestart() {
  const instance = await startTestServer(testServer.databaseUrl);
  const { headers } = await instance.signIn();
  const body = createPutRequest();
  const request = { method: 'PUT', url: '/playlists', headers, body } as const;
  await instance.server.inject(request);
  await instance.stop();
  return request;
}

it('serves a playlist that a stopped instance acknowledged', async () => {
  const request = await saveBeforeRestart();

  const response = await testServer.server.inject({
    url: '/sync',
    headers: request.headers,
  });

  expect(response.json().playlists).toMatchObject([
    { id: request.body.playlist.id },
  ]);
});

it('does not apply a mutation again after its instance has stopped', async () => {
  const request = await saveBeforeRestart();

  const retry = await testServer.server.inject(request);

  const response = await testServer.server.inject({
    url: '/sync',
    headers: request.headers,
  });
  expect(retry.statusCode).toBe(200);
  expect(response.json().playlists).toMatchObject([{ revision: 1 }]);
});
