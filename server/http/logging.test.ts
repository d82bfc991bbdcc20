import { setUpTestServer } from '../../test/server/setUpTestServer';

const EMAIL = 'runner@example.com';

let logLines: string[] = [];
const testServer = setUpTestServer(() => ({
  config: { logLevel: 'debug' },
  logStream: { write: line => logLines.push(line) },
  registerRoutes: server =>
    server.get('/defect', async () => {
      throw Object.assign(new Error(`Key ${EMAIL} already exists`), {
        detail: 'row values',
      });
    }),
}));

beforeEach(() => {
  logLines = [];
});

function findLogEntry(message: string) {
  return logLines
    .map(line => JSON.parse(line))
    .find(({ msg }) => msg === message);
}

describe('the log', () => {
  it('has the route, status and duration of a request', async () => {
    await testServer.server.inject('/share/unknown');

    expect(findLogEntry('request completed')).toMatchObject({
      req: { method: 'GET', route: '/share/:shareId' },
      statusCode: 404,
      durationMs: expect.any(Number),
    });
  });

  it('has no email address, code or token of a sign-in', async () => {
    const { accessToken, refreshToken, headers } =
      await testServer.signIn(EMAIL);
    await testServer.server.inject({ url: '/sync', headers });
    const code = testServer.mailer.getLatestCode(EMAIL);

    expect(logLines.join()).not.toMatch(
      new RegExp([EMAIL, `\\b${code}\\b`, accessToken, refreshToken].join('|')),
    );
  });

  it.each([
    '/share/secret',
    '/share/secret%E0%A4%A',
    '/songs/search?q=secret',
    '/auth/providers/google/callback?state=secret&code=secret',
    '/unknown/secret',
  ])('has no parameter of %s', async url => {
    await testServer.server.inject(url);

    expect(logLines.join()).not.toContain('secret');
  });

  it("has an error's message and stack, without addresses or row values", async () => {
    await testServer.server.inject('/defect');

    expect(findLogEntry('request failed').err).toEqual({
      type: 'Error',
      message: 'Key [email] already exists',
      stack: expect.stringContaining('Key [email] already exists\n'),
    });
  });
});
