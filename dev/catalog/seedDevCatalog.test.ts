import { findSongsByIds } from '../../server/catalog/songRepository';
import { createSong } from '../../test/factories/song';
import { insertSongs } from '../../test/server/insertSongs';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { DEV_SONGS } from './devSongs';
import { seedDevCatalog } from './seedDevCatalog';

const DEV_SONG_IDS = DEV_SONGS.map(song => song.id);

describe('seedDevCatalog', () => {
  const testServer = setUpTestServer();
  beforeEach(async () => {
    await testServer.database.deleteFrom('songs').execute();
  });

  it('stores the dev songs unchanged in an empty database', async () => {
    const { database } = testServer;

    await seedDevCatalog(database);

    expect(await findSongsByIds(database, DEV_SONG_IDS, null)).toEqual(
      DEV_SONGS,
    );
  });

  it('adds nothing to a database that has a song', async () => {
    const { database } = testServer;
    await insertSongs(database, [createSong()]);

    await seedDevCatalog(database);

    expect(await findSongsByIds(database, DEV_SONG_IDS, null)).toEqual([]);
  });
});
