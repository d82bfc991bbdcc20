/** The fixture is one upload at 120 BPM, as release 0.1.0 stored it. */
import { cp } from 'node:fs/promises';
import { startUpgradedServer } from '../../../test/upgrade/startUpgradedServer';
import { createDirectoryMediaStore } from '../../media/MediaStore';
import { AudioWorkerPool } from '../AudioWorkerPool';
import { findMeasuredTempo, findSongBeats } from '../songs/tempoRepository';
import { findSongsWithoutBeats } from './reanalysisRepository';
import { reanalyzeSong } from './reanalyzeSong';

const workerPool = new AudioWorkerPool(1);
let audio, context, database;

afterAll(() => workerPool.close());

beforeEach(async () => {
  const testServer = await startUpgradedServer({});
  database = testServer.database;
  const mediaStore = createDirectoryMediaStore(testServer.mediaDirectory);
  context = { database, mediaStore, workerPool };
  [audio] = await findSongsWithoutBeats(database);
  return testServer.stop;
});

function updateSong(columns) {
  return database
    .updateTable('songs')
    .set(columns)
    .where('id', '=', audio.id)
    .execute();
}

/** Turns the upload into a song that was ingested without its full recording. */
async function shareSong() {
  const { getDirectory } = context.mediaStore;
  const changes = { ownerId: null, audioUrl: null };
  await cp(getDirectory(audio), getDirectory({ ...audio, ...changes }), {
    recursive: true,
  });
  await updateSong(changes);
  audio = { ...audio, ...changes };
}

it('has the beat offset of the release before any analysis', async () => {
  const { firstBeatS } = await findMeasuredTempo(database, audio.id);

  expect(firstBeatS).toBeCloseTo(0.16);
});

it('stores the beats', async () => {
  await reanalyzeSong(context, audio, false);

  const { fullBeats } = await findSongBeats(database, audio.id, audio.ownerId);
  expect(fullBeats.beatTimesS).toHaveLength(16);
});

it('does not find the song again', async () => {
  await reanalyzeSong(context, audio, false);

  expect(await findSongsWithoutBeats(database)).toEqual([]);
});

it('replaces an unverified tempo', async () => {
  await updateSong({ bpm: 80, verified: false });

  expect(await reanalyzeSong(context, audio, false)).toBeCloseTo(120, 0);
});

it("never replaces an upload's verified tempo", async () => {
  await updateSong({ bpm: 60 });

  expect(await reanalyzeSong(context, audio, true)).toBe(60);
});

describe('a shared song with only a preview', () => {
  beforeEach(shareSong);

  it('gets the beats of the preview alone', async () => {
    await reanalyzeSong(context, audio, false);

    expect(await findSongBeats(database, audio.id, null)).toMatchObject({
      fullBeats: null,
      previewBeats: { bpm: expect.closeTo(120, 0) },
    });
  });

  it.each([
    [false, 60],
    [true, 120],
  ])(
    'with replacesVerified %s, has %i BPM after a verified 60',
    async (replacesVerified, expectedBpm) => {
      await updateSong({ bpm: 60 });

      expect(await reanalyzeSong(context, audio, replacesVerified)).toBeCloseTo(
        expectedBpm,
        0,
      );
    },
  );
});
