import { setUpTestServer } from '../../test/server/setUpTestServer';

const testServer = setUpTestServer(() => ({
  registerRoutes: server =>
    server.get('/defect', async () => {
      throw new TypeError('internal detail');
    }),
}));

function postCodeRequest(body: string, contentType = 'application/json') {
  return testServer.server.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': contentType },
    body,
  });
}

describe('handleError', () => {
  it('hides the message of an unexpected error', async () => {
    const response = await testServer.server.inject('/defect');

    expect([response.statusCode, response.json()]).toEqual([
      500,
      { code: 'internal_error', message: 'Something went wrong. Try again.' },
    ]);
  });

  it("sends a schema's message for the user as it is", async () => {
    const response = await postCodeRequest('{"email": "runner"}');

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: 'Enter an email address like name@example.com.',
    });
  });

  it('names the invalid field where the schema has no message', async () => {
    const response = await postCodeRequest('{"email": 1}');

    expect(response.json().message).toMatch(/^email: .*expected string/);
  });

  it.each([
    ['malformed JSON', '{"email":', 'application/json'],
    ['an empty body', '', 'application/json'],
    ['an unsupported content type', '<email/>', 'application/xml'],
  ])(
    'responds with invalid_request to %s',
    async (_name, body, contentType) => {
      const response = await postCodeRequest(body, contentType);

      expect(response.json().code).toBe('invalid_request');
    },
  );

  it('responds with payload_too_large to a body over 1 MiB', async () => {
    const response = await postCodeRequest(' '.repeat(2 ** 20 + 1));

    expect(response.json().code).toBe('payload_too_large');
  });

  it.each([
    ['malformed', '/share/%E0%A4%A'],
    ['overlong', `/share/${'a'.repeat(101)}`],
  ])(
    'responds with invalid_request to a %s path parameter',
    async (_name, url) => {
      const response = await testServer.server.inject(url);

      expect(response.json().code).toBe('invalid_request');
    },
  );

  it('responds with not_found to an unknown route', async () => {
    const response = await testServer.server.inject('/unknown');

    expect(response.json().code).toBe('not_found');
  });
});

describe('a route without a body', () => {
  it('accepts a JSON content type', async () => {
    const { headers } = await testServer.signIn();

    const response = await testServer.server.inject({
      method: 'DELETE',
      url: '/me',
      headers: { ...headers, 'content-type': 'application/json' },
    });

    expect(response.statusCode).toBe(204);
  });
});
