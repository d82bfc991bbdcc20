import { setUpTestServer } from '../../test/server/setUpTestServer';
import { startTestServer } from '../../test/server/testServer';

const testServer = setUpTestServer();

async function getPolicyDirectives({ server }) {
  const { headers } = await server.inject('/health');
  return headers['content-security-policy'].split(';');
}

describe('security headers', () => {
  it.each(['/genres', '/sync', '/unknown'])('are sent for %s', async url => {
    const { headers } = await testServer.server.inject(url);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
  });

  it('allow no inline script and no script from another origin', async () => {
    expect(await getPolicyDirectives(testServer)).toContain(
      "script-src 'self' 'wasm-unsafe-eval'",
    );
  });

  it('let no other origin read a response', async () => {
    const { headers } = await testServer.server.inject({
      url: '/genres',
      headers: { origin: 'https://other.test' },
    });

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('upgrade insecure requests when publicUrl uses HTTPS', async () => {
    expect(await getPolicyDirectives(testServer)).toContain(
      'upgrade-insecure-requests',
    );
  });

  it('do not upgrade requests when publicUrl uses HTTP', async () => {
    const instance = await startTestServer(testServer.databaseUrl, {
      config: { publicUrl: 'http://instep.test' },
    });
    onTestFinished(instance.stop);

    expect(await getPolicyDirectives(instance)).not.toContain(
      'upgrade-insecure-requests',
    );
  });
});
