import { readFile } from 'node:fs/promises';
import { setUpTestServer } from '../../test/server/setUpTestServer';

const testServer = setUpTestServer();

async function listOperations() {
  const { paths } = (await testServer.server.inject('/openapi.json')).json();
  return Object.keys(paths).flatMap(path =>
    Object.keys(paths[path]).map(method => ({
      route: `${method.toUpperCase()} ${path}`,
      ...paths[path][method],
    })),
  );
}

async function findRoutes(predicate) {
  return (await listOperations()).filter(predicate).map(({ route }) => route);
}

async function getOperation(route: string) {
  return (await listOperations()).find(operation => operation.route === route);
}

describe('GET /openapi.json', () => {
  it('describes a request body from its schema', async () => {
    const { requestBody } = await getOperation('POST /auth/verify');

    expect(requestBody.content['application/json'].schema.required).toEqual([
      'email',
      'code',
    ]);
  });

  it('describes a route without content as 204 or an error', async () => {
    const { responses } = await getOperation('DELETE /me');

    expect(Object.keys(responses)).toEqual(['204', 'default']);
  });

  it('has a summary for every route', async () => {
    expect(await findRoutes(({ summary }) => !summary)).toEqual([]);
  });

  it('has a rate limit for every route except the health check', async () => {
    expect(await findRoutes(operation => !operation['x-rate-limit'])).toEqual([
      'GET /health',
    ]);
  });

  it('has no route that docs/api.md omits', async () => {
    const page = await readFile('docs/api.md', 'utf8');

    expect(
      await findRoutes(({ route }) => !page.includes(`\`${route}\``)),
    ).toEqual([]);
  });

  it('is compressed, like every large JSON response', async () => {
    const { headers } = await testServer.server.inject({
      url: '/openapi.json',
      headers: { 'accept-encoding': 'gzip' },
    });

    expect(headers['content-encoding']).toBe('gzip');
  });
});
