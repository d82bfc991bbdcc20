import { COVER_PNG, createId3Tag } from '../../../test/audio/createId3Tag';
import { encodeMonoMp3 } from '../../../test/audio/encodeLossy';
import { synthesizeMusic } from '../../../test/audio/synthesizeMusic';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { writeTemporaryFile } from '../../../test/server/writeTemporaryFile';
import { saveSongs } from '../../catalog/saveSongs';
import { createDirectoryMediaStore } from '../../media/MediaStore';
import { AudioWorkerPool } from '../AudioWorkerPool';
import { ingestFiles } from './ingestFiles';

const testServer = setUpTestServer();
const workerPool = new AudioWorkerPool(1);
const musicMp3 = await encodeMonoMp3(
  synthesizeMusic({ durationS: 8, sampleRateHz: 16_000 }),
  16_000,
);

afterAll(() => workerPool.close());

function writeSong(tags: Parameters<typeof createId3Tag>[0]) {
  return writeTemporaryFile(
    '01.mp3',
    Buffer.concat([createId3Tag(tags), musicMp3]),
  );
}

/** Returns the status of each file. */
async function runIngest(
  filePaths: string[],
  {
    includesFullLength = false,
    mediaDirectory = testServer.mediaDirectory,
  } = {},
) {
  const statuses: string[] = [];
  const mediaStore = createDirectoryMediaStore(mediaDirectory);
  await ingestFiles(
    { database: testServer.database, mediaStore, workerPool },
    filePaths,
    {
      includesFullLength,
      onResult(filePath, { status }) {
        statuses[filePaths.indexOf(filePath)] = status;
      },
    },
  );
  return statuses;
}

function findSongs(title: string) {
  return testServer.database
    .selectFrom('songs')
    .selectAll()
    .where('title', '=', title)
    .execute();
}

describe('ingestFiles', () => {
  it('adds a verified shared song without full-length audio', async () => {
    await runIngest([await writeSong({ title: 'Verified', artist: 'Zoë' })]);

    expect(await findSongs('Verified')).toMatchObject([
      {
        artist: 'Zoë',
        ownerId: null,
        bpm: expect.closeTo(120, 0),
        verified: true,
        energy: expect.any(Number),
        firstBeatS: expect.any(Number),
        audioUrl: null,
      },
    ]);
  });

  it('serves a byte range of the preview to anyone', async () => {
    await runIngest([await writeSong({ title: 'Range' })]);
    const [{ previewUrl }] = await findSongs('Range');

    const response = await fetch(testServer.url + previewUrl, {
      headers: { range: 'bytes=100-199' },
    });

    expect(response.status).toBe(206);
    expect((await response.arrayBuffer()).byteLength).toBe(100);
  });

  it('serves the cover', async () => {
    await runIngest([await writeSong({ title: 'Cover' })]);
    const [{ artUrl }] = await findSongs('Cover');

    expect((await testServer.server.inject(artUrl!)).rawPayload).toEqual(
      COVER_PNG,
    );
  });

  it('ignores a cover that is not a raster image', async () => {
    await runIngest([
      await writeSong({ title: 'Vector', cover: Buffer.from('<svg></svg>') }),
    ]);

    expect(await findSongs('Vector')).toMatchObject([{ artUrl: null }]);
  });

  it('skips bad files and continues', async () => {
    const badPath = await writeTemporaryFile('bad.mp3', 'Not audio');

    const statuses = await runIngest([
      badPath,
      `${badPath}.missing`,
      await writeSong({ title: 'Good' }),
    ]);

    expect(statuses).toEqual(['skipped', 'skipped', 'added']);
  });

  it('does not analyze a file again on a later run', async () => {
    const filePath = await writeSong({ title: 'Resumed' });
    await runIngest([filePath]);

    expect(await runIngest([filePath])).toEqual(['unchanged']);
  });

  it('adds full-length audio to a song that was ingested without it', async () => {
    const filePath = await writeSong({ title: 'Full' });
    await runIngest([filePath]);

    await runIngest([filePath], { includesFullLength: true });

    const [{ audioUrl }] = await findSongs('Full');
    expect(
      (await testServer.server.inject(audioUrl!)).rawPayload.equals(musicMp3),
    ).toBe(true);
  });

  it('verifies the tempo of an imported song', async () => {
    await saveSongs(testServer.database, [
      { source: 'import', title: 'Imported', artist: 'Artist', bpm: 99 },
    ]);

    await runIngest([await writeSong({ title: 'Imported' })]);

    expect(await findSongs('Imported')).toMatchObject([
      { bpm: expect.closeTo(120, 0), verified: true },
    ]);
  });

  it('skips another file with the title and artist of an ingested song', async () => {
    await runIngest([await writeSong({ title: 'Duplicate', genre: 'Rock' })]);

    expect(
      await runIngest([await writeSong({ title: 'Duplicate', genre: 'Jazz' })]),
    ).toEqual(['skipped']);
    expect(await findSongs('Duplicate')).toMatchObject([{ genres: ['rock'] }]);
  });

  it('stops, and stores no song, when the media directory cannot be written', async () => {
    const filePath = await writeSong({ title: 'Unwritable' });

    await expect(
      runIngest([filePath], { mediaDirectory: filePath }),
    ).rejects.toThrow('ENOTDIR');
    expect(await findSongs('Unwritable')).toEqual([]);
  });
});
