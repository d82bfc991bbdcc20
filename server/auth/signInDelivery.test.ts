import { startLocalSmtpServer } from '../../test/server/localSmtpServer';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { startTestServer } from '../../test/server/testServer';
import { createSmtpMailer } from './Mailer';

const firstInstance = setUpTestServer(() => ({
  config: { rateLimitMultiplier: 1 },
}));

async function startInstance(options) {
  const instance = await startTestServer(firstInstance.databaseUrl, options);
  onTestFinished(instance.stop);
  return instance;
}

async function startInstanceWithoutSmtp() {
  const { url, stop } = await startLocalSmtpServer();
  await stop();
  return startInstance({ mailer: createSmtpMailer(url, 'mail@instep.test') });
}

function requestCode({ server }, email, remoteAddress = '127.0.0.1') {
  return server.inject({
    method: 'POST',
    url: '/auth/code',
    body: { email },
    remoteAddress,
  });
}

describe('SMTP', () => {
  it('delivers the code as text and HTML', async () => {
    const { url, mailbox, stop } = await startLocalSmtpServer();
    onTestFinished(stop);
    const instance = await startInstance({
      mailer: createSmtpMailer(url, 'mail@instep.test'),
    });

    await requestCode(instance, 'smtp@example.com');

    expect(mailbox.messages[0].html).toContain(
      `>${mailbox.getLatestCode('smtp@example.com')}<`,
    );
  });

  it('reports a stopped mail server', async () => {
    const instance = await startInstanceWithoutSmtp();

    const response = await requestCode(instance, 'smtp@example.com');

    expect(response.json().message).toMatch("We couldn't send the email");
  });

  it('keeps the delivered code when a later delivery fails', async () => {
    const email = 'delivered@example.com';
    await requestCode(firstInstance, email);
    await requestCode(await startInstanceWithoutSmtp(), email);

    const response = await firstInstance.server.inject({
      method: 'POST',
      url: '/auth/verify',
      body: { email, code: firstInstance.mailer.getLatestCode(email) },
    });

    expect(response.statusCode).toBe(200);
  });

  it('does not count failed deliveries against the address', async () => {
    const instance = await startInstanceWithoutSmtp();
    for (let index = 0; index < 5; index += 1) {
      await requestCode(instance, 'outage@example.com');
    }

    const response = await requestCode(firstInstance, 'outage@example.com');

    expect(response.statusCode).toBe(204);
  });
});

describe('rate limits', () => {
  it('rejects the sixth code for one address, across clients and instances', async () => {
    const secondInstance = await startInstance({
      config: { rateLimitMultiplier: 1 },
    });
    for (let index = 0; index < 5; index += 1) {
      await requestCode(
        firstInstance,
        'limited@example.com',
        `127.0.1.${index}`,
      );
    }

    const response = await requestCode(secondInstance, 'limited@example.com');

    expect(response.json()).toEqual({
      code: 'rate_limited',
      message: 'Too many tries. Try again in 15 minutes.',
    });
  });

  it('rejects the 31st code for one client, with Retry-After', async () => {
    for (let index = 0; index < 30; index += 1) {
      await requestCode(firstInstance, `user${index}@example.com`, '127.0.2.1');
    }

    const response = await requestCode(
      firstInstance,
      'next@example.com',
      '127.0.2.1',
    );

    expect(response).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('allows requests again in the next window', async () => {
    for (let index = 0; index < 6; index += 1) {
      await requestCode(firstInstance, 'window@example.com');
    }
    await firstInstance.database
      .updateTable('rateLimits')
      .set({ expiresAt: new Date(0) })
      .execute();

    const response = await requestCode(firstInstance, 'window@example.com');

    expect(response.statusCode).toBe(204);
  });
});
