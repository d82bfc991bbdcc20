import { findSongsByIds } from '../../server/catalog/songRepository';
import {
  deleteArtistGraph,
  findArtistNeighbours,
} from '../../server/neighbours/neighbourRepository';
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

  it('adds the neighbours to dev songs that were stored without them', async () => {
    const { database } = testServer;
    await seedDevCatalog(database);
    await deleteArtistGraph(database);

    await seedDevCatalog(database);

    expect(
      await findArtistNeighbours(database, DEV_SONGS[0].artistIds),
    ).not.toEqual([]);
  });

  it('leaves the dev songs unchanged when it runs again', async () => {
    const { database } = testServer;
    await seedDevCatalog(database);

    await seedDevCatalog(database);

    expect(await findSongsByIds(database, DEV_SONG_IDS, null)).toEqual(
      DEV_SONGS,
    );
  });

  it('adds nothing to a database that has a real song', async () => {
    const { database } = testServer;
    await insertSongs(database, [createSong()]);

    await seedDevCatalog(database);

    expect(await findSongsByIds(database, DEV_SONG_IDS, null)).toEqual([]);
  });
});
