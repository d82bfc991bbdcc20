import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { saveSongs } from '../saveSongs';
import { findSongsByIds } from '../songRepository';
import { clearSummaries, findGenreIdsWithSongs } from '../summaryRepository';
import { refreshArtists } from './refreshArtists';

const testServer = setUpTestServer();
const SONG = { source: 'import', artist: 'Tides', bpm: 120, durationS: 200 };

/** Imports each song as its own command does, and returns the stored songs. */
async function importSongs(...songs) {
  const { database } = testServer;
  const ids = [];
  for (const [index, fields] of songs.entries()) {
    const { songIds } = await saveSongs(database, [
      { ...SONG, title: `Song ${index}`, ...fields },
    ]);
    await refreshArtists(database);
    ids.push(...songIds);
  }
  return findSongsByIds(database, ids, null);
}

beforeEach(async () => {
  await testServer.database.deleteFrom('songs').execute();
  await clearSummaries(testServer.database);
});

describe('refreshArtists', () => {
  it("gives an earlier song the genre of its artist's later song", async () => {
    const [song] = await importSongs({}, { labels: { artist: ['pop punk'] } });

    expect(song.genres).toEqual(['punk']);
  });

  it("gives a song its main artist's genre and not its guest's", async () => {
    const [song] = await importSongs(
      { artist: 'Tides;Gulls', labels: { artist: ['rock', 'rap'] } },
      { artist: 'Tides', labels: { artist: ['rock'] } },
      { artist: 'Gulls', labels: { artist: ['rap'] } },
    );

    expect(song.genres).toEqual(['rock']);
  });

  it('stops listing a genre that better evidence has replaced', async () => {
    await importSongs(
      { labels: { playlist: ['rap', 'trap'] } },
      { labels: { artist: ['heartland rock'] } },
    );

    expect(await findGenreIdsWithSongs(testServer.database)).toEqual(['rock']);
  });

  it('makes one work of a song whose credits are in another order', async () => {
    const [first, second] = await importSongs(
      { title: 'Harbour', artist: 'Tides;Gulls' },
      { title: 'Harbour', artist: 'Gulls;Tides' },
    );

    expect(first.workKey).toBe(second.workKey);
  });

  it("stores the artist's profile", async () => {
    await importSongs(
      { year: 1990, labels: { artist: ['Pop-Punk'] } },
      { year: 1994 },
      { year: 2020 },
    );

    const artists = await testServer.database
      .selectFrom('artists')
      .selectAll()
      .execute();

    expect(artists).toMatchObject([
      {
        genres: ['punk'],
        labelWeights: { 'pop punk': 0.83 },
        year: 1994,
        songCount: 3,
      },
    ]);
  });
});
