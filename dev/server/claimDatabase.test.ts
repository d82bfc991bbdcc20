import { setUpTestServer } from '../../test/server/setUpTestServer';
import { claimDatabase } from './claimDatabase';

describe('an unmarked database with users', () => {
  const testServer = setUpTestServer();

  it('is rejected', async () => {
    await testServer.signIn();

    await expect(claimDatabase(testServer.database)).rejects.toThrow(
      'did not create',
    );
  });
});

describe('a database that was claimed while empty', () => {
  const testServer = setUpTestServer();

  it('is accepted after users sign in', async () => {
    await claimDatabase(testServer.database);
    await testServer.signIn();

    await expect(claimDatabase(testServer.database)).resolves.toBeUndefined();
  });
});
