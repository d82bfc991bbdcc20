import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import Fastify from 'fastify';
import { DRAIN_TIMEOUT_MS, registerGracefulShutdown } from './gracefulShutdown';

/** Starts closing a server during a request, whose response ends when `content` does. */
async function closeDuringRequest(url: '/buffered' | '/streamed') {
  const content = new PassThrough();
  content.write('first ');
  const server = Fastify();
  registerGracefulShutdown(server);
  server.get('/buffered', () => text(content));
  server.get('/streamed', async () => content);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  const pendingResponse = fetch(origin + url);
  await (url === '/streamed'
    ? pendingResponse
    : once(server.server, 'request'));
  const pendingClose = server.close();
  await vi.waitUntil(() => !server.server.listening);
  return { content, pendingResponse, pendingClose };
}

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => vi.useRealTimers());

describe('closing the server', () => {
  it.each(['/buffered', '/streamed'] as const)(
    'finishes %s and closes its connection before the drain timeout',
    async url => {
      const { content, pendingResponse, pendingClose } =
        await closeDuringRequest(url);

      content.end('last');
      await pendingClose;

      expect(await (await pendingResponse).text()).toBe('first last');
    },
  );

  it('tells the client not to reuse the connection', async () => {
    const { content, pendingResponse } = await closeDuringRequest('/buffered');

    content.end();

    expect((await pendingResponse).headers.get('connection')).toBe('close');
  });

  it('aborts a response that exceeds the drain timeout', async () => {
    const { pendingResponse, pendingClose } =
      await closeDuringRequest('/streamed');

    vi.advanceTimersByTime(DRAIN_TIMEOUT_MS);
    await pendingClose;

    await expect((await pendingResponse).text()).rejects.toThrow('terminated');
  });
});
