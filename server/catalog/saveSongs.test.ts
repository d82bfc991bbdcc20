import { createSong } from '../../test/factories/song';
import { insertSongs } from '../../test/server/insertSongs';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { saveSongs } from './saveSongs';
import { findSongsByIds } from './songRepository';
import { clearSummaries, findGenreIdsWithSongs } from './summaryRepository';

const testServer = setUpTestServer();
const SONG = { source: 'import', title: 'Harbour', artist: 'Tides', bpm: 120 };

async function saveSong(overrides = {}) {
  const { database } = testServer;
  const { songIds } = await saveSongs(database, [{ ...SONG, ...overrides }]);
  const [song] = await findSongsByIds(
    database,
    songIds,
    overrides.ownerId ?? null,
  );
  return song;
}

beforeEach(async () => {
  await testServer.database.deleteFrom('songs').execute();
  await clearSummaries(testServer.database);
});

describe('saveSongs', () => {
  it('merges duplicates within one call', async () => {
    const result = await saveSongs(testServer.database, [SONG, SONG]);

    expect(result).toMatchObject({ addedCount: 1, mergedCount: 1 });
  });

  it('keeps the id and the plain title when a remaster merges', async () => {
    const { id } = await saveSong();

    const merged = await saveSong({ title: 'Harbour - 2011 Remaster' });

    expect(merged).toMatchObject({ id, title: 'Harbour' });
  });

  it('merges concurrent saves of one song', async () => {
    const [first, second] = await Promise.all([saveSong(), saveSong()]);

    expect(second.id).toBe(first.id);
  });

  it('keeps a verified tempo when an unverified one arrives', async () => {
    await saveSong({ verified: true });

    const merged = await saveSong({ source: 'ingest', bpm: 60 });

    expect(merged).toMatchObject({ bpm: 120, verified: true });
  });

  it('replaces a verified tempo with a later verified one', async () => {
    await saveSong({ source: 'ingest', verified: true });

    expect((await saveSong({ bpm: 60, verified: true })).bpm).toBe(60);
  });

  it('replaces a tempo from the open dumps with an imported one', async () => {
    await saveSong({ source: 'dump', bpm: 90 });

    expect((await saveSong()).bpm).toBe(120);
  });

  it('keeps an imported tempo when the open dumps load later', async () => {
    await saveSong();

    expect((await saveSong({ source: 'dump', bpm: 90 })).bpm).toBe(120);
  });

  it('keeps the tempo of the more popular release', async () => {
    await saveSong({ popularity: 70 });

    expect((await saveSong({ popularity: 5, bpm: 90 })).bpm).toBe(120);
  });

  it('takes the later tempo of two equally reliable rows', async () => {
    await saveSong();

    expect((await saveSong({ bpm: 125 })).bpm).toBe(125);
  });

  it('keeps the fields that a later source lacks', async () => {
    const fields = { durationS: 200, energy: 0.8, genres: ['rock'] };
    await saveSong(fields);

    expect(await saveSong({ source: 'ingest' })).toMatchObject(fields);
  });

  it('makes a song eligible once its duration is known', async () => {
    await saveSong();

    expect((await saveSong({ durationS: 200 })).isPlaylistEligible).toBe(true);
  });

  it('drops a genre whose only song becomes ineligible', async () => {
    await saveSong({ durationS: 200, genres: ['rock'] });

    await saveSong({ genres: ['comedy'] });

    expect(await findGenreIdsWithSongs(testServer.database)).toEqual([]);
  });

  it('stores a song without a rating as unrated', async () => {
    expect((await saveSong()).isRated).toBe(false);
  });

  it('keeps an explicit rating when another source rates the song clean', async () => {
    await saveSong({ explicit: true, isRated: true });

    expect((await saveSong({ explicit: false, isRated: true })).explicit).toBe(
      true,
    );
  });

  it('lets an explicit title override a clean rating', async () => {
    const song = await saveSong({
      title: 'Fuck It',
      explicit: false,
      isRated: true,
    });

    expect(song.explicit).toBe(true);
  });

  it('keeps the year of the first release when a reissue merges', async () => {
    await saveSong({ year: 1984 });

    expect((await saveSong({ year: 2011 })).year).toBe(1984);
  });

  it('makes one work of two credits that start with the same name', async () => {
    const { workKey } = await saveSong();

    expect((await saveSong({ artist: 'Tides y Gulls' })).workKey).toBe(workKey);
  });

  it('never merges a private song', async () => {
    const { user } = await testServer.signIn();
    const shared = await saveSong();

    const upload = await saveSong({ source: 'upload', ownerId: user.id });

    expect(upload.id).not.toBe(shared.id);
  });

  it('removes seeded songs on the first import', async () => {
    const { id } = await saveSong({ source: 'seed', title: 'Seeded' });

    await saveSong();

    expect(await findSongsByIds(testServer.database, [id], null)).toEqual([]);
  });

  it('keeps seeded songs when a user uploads', async () => {
    const { user } = await testServer.signIn();
    const { id } = await saveSong({ source: 'seed' });

    await saveSong({ source: 'upload', ownerId: user.id });

    expect(await findSongsByIds(testServer.database, [id], null)).toHaveLength(
      1,
    );
  });
});

describe('songs from films', () => {
  const STORM_THEME = {
    title: 'Main Theme (From "Storm")',
    bpm: 112,
    durationS: 138,
  };
  const DESERT_THEME = {
    title: 'Main Theme - From "Desert"',
    bpm: 66,
    durationS: 255,
  };

  it('keeps the themes of two films apart', async () => {
    const { id } = await saveSong(STORM_THEME);

    expect((await saveSong(DESERT_THEME)).id).not.toBe(id);
  });

  it('merges the second theme with itself when it is imported again', async () => {
    await saveSong(STORM_THEME);
    const { id } = await saveSong(DESERT_THEME);

    expect((await saveSong(DESERT_THEME)).id).toBe(id);
  });

  it('merges a row that omits the film', async () => {
    const { id } = await saveSong({ ...STORM_THEME, title: 'Main Theme' });

    expect((await saveSong(STORM_THEME)).id).toBe(id);
  });
});

describe('findSongsByIds', () => {
  it('returns songs in the order of the ids', async () => {
    const [first, second] = [createSong(), createSong()];
    await insertSongs(testServer.database, [first, second]);

    const songs = await findSongsByIds(
      testServer.database,
      [second.id, first.id],
      null,
    );

    expect(songs).toEqual([second, first]);
  });
});
