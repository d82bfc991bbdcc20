import { sql } from 'kysely';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { startDatabaseProxy } from '../../test/server/startDatabaseProxy';
import { startTestServer } from '../../test/server/testServer';
import { createDatabase } from './Database';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';

const QUERY_TIMEOUT_MS = 500;

const testServer = setUpTestServer();

async function connectThroughProxy(queryTimeoutMs?: number) {
  const proxy = await startDatabaseProxy(testServer.databaseUrl);
  const database = createDatabase(proxy.url, queryTimeoutMs);
  onTestFinished(proxy.stop);
  onTestFinished(() => database.destroy());
  await sql`SELECT 1`.execute(database);
  return { proxy, database };
}

describe('a query', () => {
  it('keeps an SQL error distinct from an outage', async () => {
    await expect(
      sql`SELECT 1 / 0`.execute(testServer.database),
    ).rejects.not.toBeInstanceOf(DatabaseUnavailableError);
  });

  it('is cancelled after queryTimeoutMs', async () => {
    const { database } = await connectThroughProxy(QUERY_TIMEOUT_MS);

    await expect(
      sql`SELECT pg_sleep(30)`.execute(database),
    ).rejects.toBeInstanceOf(DatabaseUnavailableError);
  });

  it('does not reuse a connection that stopped responding', async () => {
    const { proxy, database } = await connectThroughProxy(QUERY_TIMEOUT_MS);
    proxy.setMode('discard');
    await Promise.allSettled([sql`SELECT 1`.execute(database)]);
    proxy.setMode('forward');

    const { rows } = await sql`SELECT 2 AS value`.execute(database);

    expect(rows).toEqual([{ value: 2 }]);
  });

  it('rejects a transaction that loses its connection before the commit', async () => {
    const { proxy, database } = await connectThroughProxy();

    await expect(
      database.transaction().execute(async () => proxy.setMode('refuse')),
    ).rejects.toBeInstanceOf(DatabaseUnavailableError);
  });
});

describe('a server whose database is unreachable', () => {
  async function startDisconnectedInstance() {
    const { proxy, database } = await connectThroughProxy();
    const { server, stop } = await startTestServer(proxy.url, { database });
    onTestFinished(stop);
    proxy.setMode('refuse');
    return { proxy, server };
  }

  it.each(['/health', '/genres'])('responds to %s with 503', async url => {
    const { server } = await startDisconnectedInstance();

    expect(await server.inject(url)).toMatchObject({
      statusCode: 503,
      headers: { 'retry-after': '5' },
      body: expect.stringContaining("Instep isn't available right now"),
    });
  });

  it('recovers when the database returns', async () => {
    const { proxy, server } = await startDisconnectedInstance();
    await server.inject('/genres');

    proxy.setMode('forward');

    expect((await server.inject('/genres')).statusCode).toBe(200);
  });
});
