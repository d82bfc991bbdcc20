import { randomUUID } from 'node:crypto';
import { beforeAll, describe } from 'vitest';
import { seedDevCatalog } from '../../dev/catalog/seedDevCatalog';
import { FAKE_SIGN_IN_CODE } from '../../dev/devSettings';
import { FakeApiClient } from '../../dev/fakeApi/FakeApiClient';
import type { ApiClient } from '../../services/api/ApiClient';
import { HttpApiClient } from '../../services/api/HttpApiClient';
import { HttpTransport } from '../../services/api/HttpTransport';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { MemoryStore } from '../fakes/MemoryStore';
import { MemoryTokenStore } from '../fakes/MemoryTokenStore';
import { setUpTestServer } from '../server/setUpTestServer';

function createContractContext(
  createClient: () => ApiClient,
  getCode: (email: string) => string,
) {
  return {
    /** Returns a signed-out device. */
    createClient,
    getCode,
    /** Returns a signed-in device, by default of a new user. */
    async signIn(email = `${randomUUID()}@example.com`) {
      const api = createClient();
      await api.auth.requestCode(email);
      return {
        api,
        user: await api.auth.verifyCode({ email, code: getCode(email) }),
      };
    },
  };
}

/** Runs the same tests against the real server and against the fake, both with the dev catalogue. */
export function describeApiContract(
  defineTests: (context: ReturnType<typeof createContractContext>) => void,
) {
  describe('HttpApiClient', () => {
    const testServer = setUpTestServer();
    beforeAll(async () => {
      await seedDevCatalog(testServer.database);
    });
    defineTests(
      createContractContext(
        () =>
          new HttpApiClient(
            new HttpTransport(testServer.url, new MemoryTokenStore()),
          ),
        email => testServer.mailer.getLatestCode(email),
      ),
    );
  });

  describe('FakeApiClient', () => {
    const serverStore = new MemoryStore();
    defineTests(
      createContractContext(
        () =>
          new FakeApiClient({
            serverUrl: 'https://instep.test',
            serverStore,
            networkMonitor: new FakeNetworkMonitor(),
          }),
        () => FAKE_SIGN_IN_CODE,
      ),
    );
  });
}
