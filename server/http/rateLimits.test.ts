import { setUpTestServer } from '../../test/server/setUpTestServer';

const PROXY_ADDRESS = '127.0.0.1';

const testServer = setUpTestServer(() => ({
  config: { rateLimitMultiplier: 1, trustProxy: [PROXY_ADDRESS] },
  registerRoutes: server =>
    server.get(
      '/limited',
      { config: { rateLimit: { max: 1, timeWindow: '1 minute' } } },
      async () => ({}),
    ),
}));

async function getStatus(remoteAddress: string, forwardedFor: string) {
  const response = await testServer.server.inject({
    url: '/limited',
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
  return response.statusCode;
}

describe('a rate limit', () => {
  it('counts the clients of a trusted proxy separately', async () => {
    await getStatus(PROXY_ADDRESS, '127.0.1.1');

    expect(await getStatus(PROXY_ADDRESS, '127.0.1.2')).toBe(200);
  });

  it('ignores X-Forwarded-For from any other address', async () => {
    await getStatus('127.0.2.1', '127.0.2.2');

    expect(await getStatus('127.0.2.1', '127.0.2.3')).toBe(429);
  });
});
