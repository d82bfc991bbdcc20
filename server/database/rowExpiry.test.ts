import { sql } from 'kysely';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { startTestServer } from '../../test/server/testServer';
import { deleteExpiredRows, EXPIRY_BATCH_SIZE } from './rowExpiry';

const testServer = setUpTestServer();

async function countRows(tableName) {
  const { database } = testServer;
  return (await database.selectFrom(tableName).selectAll().execute()).length;
}

async function expireRows(tableName) {
  await testServer.database
    .updateTable(tableName)
    .set({ expiresAt: new Date(0) })
    .execute();
}

describe('deleteExpiredRows', () => {
  it('keeps a session whose refresh token is valid', async () => {
    const { headers } = await testServer.signIn();

    await deleteExpiredRows(testServer.database);

    const response = await testServer.server.inject({ url: '/sync', headers });
    expect(response.statusCode).toBe(200);
  });

  it('deletes a session in the run after its last refresh token', async () => {
    await testServer.signIn();
    await expireRows('refreshTokens');
    await deleteExpiredRows(testServer.database);

    await deleteExpiredRows(testServer.database);

    expect(await countRows('sessions')).toBe(0);
  });

  it('deletes more rows than one batch holds', async () => {
    await sql`
      INSERT INTO sign_in_codes
      SELECT generate_series(0, ${EXPIRY_BATCH_SIZE})::text, '', 0, now()
    `.execute(testServer.database);

    await deleteExpiredRows(testServer.database);

    expect(await countRows('signInCodes')).toBe(0);
  });

  it('runs when an instance starts', async () => {
    await testServer.signIn();
    await expireRows('rateLimits');

    const instance = await startTestServer(testServer.databaseUrl);
    await instance.stop();

    expect(await countRows('rateLimits')).toBe(0);
  });
});
