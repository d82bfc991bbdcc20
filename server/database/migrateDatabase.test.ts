import { createEmptyDatabase } from '../../test/server/temporaryDatabase';
import { createDatabase } from './Database';
import { migrateDatabase } from './migrateDatabase';

describe('migrateDatabase', () => {
  it('succeeds in each of two instances that start at once', async () => {
    const { url, drop } = await createEmptyDatabase();
    const databases = [createDatabase(url), createDatabase(url)];
    onTestFinished(drop);

    const results = await Promise.allSettled(
      databases.map(database =>
        migrateDatabase(database).finally(() => database.destroy()),
      ),
    );

    expect(results).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });
});
