import { createIndexedUuid } from '../../../test/factories/song';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { upsertAudioFile } from '../../audio/songs/audioFileRepository';
import { upsertTempoMeasurement } from '../../audio/songs/tempoRepository';
import { refreshArtists } from '../artists/refreshArtists';
import { searchArtists, searchSongs } from '../catalogService';
import { saveSongs } from '../saveSongs';
import { findSharedRow } from '../songRepository';
import { clearSummaries, findGenreIdsWithSongs } from '../summaryRepository';
import { allowSong, correctSong, removeSong } from './correctionService';
import { songCorrectionSchema } from './SongCorrection';

const testServer = setUpTestServer();
const SONG = {
  source: 'import',
  title: 'Harbour',
  artist: 'Tides',
  bpm: 120,
  durationS: 200,
  genres: ['rock'],
};
const mediaStore = { deleteFiles: vi.fn() };

let database;
let songId;

async function importSong(overrides = {}) {
  const result = await saveSongs(database, [{ ...SONG, ...overrides }]);
  await refreshArtists(database);
  return result;
}

beforeEach(async () => {
  ({ database } = testServer);
  await database.deleteFrom('songs').execute();
  await database.deleteFrom('removedSongs').execute();
  await clearSummaries(database);
  [songId] = (await importSong()).songIds;
});

describe('correctSong', () => {
  it.each([
    [{ bpm: 60 }, { bpm: 60, verified: true }],
    [{ genres: ['punk'] }, { genres: ['punk'] }],
    [{ explicit: false }, { explicit: false, isRated: true }],
    [{ excluded: true }, { isPlaylistEligible: false }],
    [{ durationS: 30 }, { isPlaylistEligible: false }],
    [{ title: 'Harbour Lights' }, { workKey: 'tides|harbour lights' }],
    [{ artist: 'Waves;Gulls' }, { artistIds: ['waves', 'gulls'] }],
  ])('keeps %j through a later import', async (correction, expectedFields) => {
    await correctSong(database, songId, correction);

    await importSong({ verified: true, explicit: true, popularity: 50 });

    expect(await findSharedRow(database, songId)).toMatchObject(expectedFields);
  });

  it('keeps an earlier correction of another field', async () => {
    await correctSong(database, songId, { bpm: 60 });
    await correctSong(database, songId, { year: 1999 });

    await importSong({ verified: true });

    expect((await findSharedRow(database, songId)).bpm).toBe(60);
  });

  it('makes the corrected title searchable', async () => {
    await correctSong(database, songId, { title: 'Lighthouse' });

    expect(await searchSongs({ database }, 'lighthouse', null)).toMatchObject([
      { id: songId },
    ]);
  });

  it('keeps the artists when only the title changes', async () => {
    const { songIds } = await importSong({ artist: 'Salt, Sand & Sea;Gulls' });

    const row = await correctSong(database, songIds[0], { title: 'Pier' });

    expect(row.artistIds).toEqual(['salt sand and sea', 'gulls']);
  });

  it("rejects a user's private song", async () => {
    const { user } = await testServer.signIn();
    const { songIds } = await importSong({
      source: 'upload',
      ownerId: user.id,
    });

    await expect(
      correctSong(database, songIds[0], { bpm: 60 }),
    ).rejects.toThrow('No song in the catalogue');
  });
});

describe('a corrected tempo of an ingested song', () => {
  const MEASURED_TEMPO = {
    bpm: 120,
    verified: true,
    beatDivision: 3,
    firstBeatS: 0.25,
    previewFirstBeatS: 0.25,
  };

  async function ingestSong() {
    await importSong({ source: 'ingest', ...MEASURED_TEMPO });
    await upsertTempoMeasurement(database, songId, MEASURED_TEMPO);
  }

  it('has no beat division at another octave', async () => {
    await ingestSong();

    const row = await correctSong(database, songId, { bpm: 60 });

    expect(row).toMatchObject({ beatDivision: null, firstBeatS: 0.25 });
  });

  it('has no beat offset at an unrelated tempo', async () => {
    await ingestSong();

    const row = await correctSong(database, songId, { bpm: 80 });

    expect(row.firstBeatS).toBeNull();
  });

  it('gets no beat division from a later ingest', async () => {
    await correctSong(database, songId, { bpm: 80 });

    await ingestSong();

    expect((await findSharedRow(database, songId)).beatDivision).toBeNull();
  });

  it('restores the measured fields after a mistyped tempo', async () => {
    await ingestSong();
    await correctSong(database, songId, { bpm: 80 });

    const row = await correctSong(database, songId, { bpm: 120 });

    expect(row).toMatchObject(MEASURED_TEMPO);
  });
});

describe('removeSong', () => {
  it('makes a later import skip the song', async () => {
    await removeSong(database, mediaStore, songId);

    expect(await importSong()).toMatchObject({
      addedCount: 0,
      mergedCount: 0,
      removedCount: 1,
    });
  });

  it('drops the genre of its only song', async () => {
    await removeSong(database, mediaStore, songId);

    expect(await findGenreIdsWithSongs(database)).toEqual([]);
  });

  it('drops the artist of its only song', async () => {
    await removeSong(database, mediaStore, songId);
    await refreshArtists(database);

    expect(await searchArtists({ database }, 'tides')).toEqual([]);
  });

  it('deletes the audio of an ingested song', async () => {
    await upsertAudioFile(database, {
      songId,
      contentHash: 'abc',
      sizeBytes: 1,
    });

    await removeSong(database, mediaStore, songId);

    expect(mediaStore.deleteFiles).toHaveBeenCalledWith({
      ownerId: null,
      contentHash: 'abc',
    });
  });
});

describe('allowSong', () => {
  it('lets an import add the removed song', async () => {
    await removeSong(database, mediaStore, songId);

    await allowSong(database, songId);

    expect((await importSong()).addedCount).toBe(1);
  });

  it('rejects an id that was not removed', async () => {
    await expect(allowSong(database, createIndexedUuid(1))).rejects.toThrow(
      'No removed song',
    );
  });
});

describe('songCorrectionSchema', () => {
  it('parses the text of command options', () => {
    expect(
      songCorrectionSchema.parse({
        bpm: '85.5',
        genres: 'rock, punk',
        explicit: 'no',
      }),
    ).toEqual({ bpm: 85.5, genres: ['rock', 'punk'], explicit: false });
  });

  it.each([{}, { bpm: '1000' }, { genres: 'polka' }, { title: ' ' }])(
    'rejects %j',
    options => {
      expect(songCorrectionSchema.safeParse(options).success).toBe(false);
    },
  );
});
