import { setUpTestServer } from '../../test/server/setUpTestServer';
import { createBackup } from '../../test/sync/createBackup';
import { isAccountDeleted } from './signUpPeriodRepository';
import { deleteUser } from './userRepository';

const testServer = setUpTestServer();

/** Creates one account before a backup, one that its restore loses, and one after the restore. */
async function createAccountsAroundRestore() {
  const { database } = testServer;
  const { user: earlierUser } = await testServer.signIn();
  const restoreBackup = await createBackup(database);
  const periods = await database
    .selectFrom('signUpPeriods')
    .selectAll()
    .execute();
  const { user: lostUser } = await testServer.signIn();

  await restoreBackup();
  await deleteUser(database, lostUser.id);
  await database.deleteFrom('signUpPeriods').execute();
  await database.insertInto('signUpPeriods').values(periods).execute();
  await testServer.signIn();
  return { earlierUser, lostUser };
}

describe('isAccountDeleted after a restore', () => {
  it('returns false for an account that the backup lacks', async () => {
    const { lostUser } = await createAccountsAroundRestore();

    expect(await isAccountDeleted(testServer.database, lostUser)).toBe(false);
  });

  it('returns true for a restored account that is then deleted', async () => {
    const { earlierUser } = await createAccountsAroundRestore();

    await deleteUser(testServer.database, earlierUser.id);

    expect(await isAccountDeleted(testServer.database, earlierUser)).toBe(true);
  });
});
