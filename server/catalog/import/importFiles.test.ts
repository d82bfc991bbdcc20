import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { writeTemporaryFile } from '../../../test/server/writeTemporaryFile';
import { importFiles } from './importFiles';

const testServer = setUpTestServer();
const TABLE = `title,artist,bpm,duration
Harbour,Tides,120,200
Harbour - 2011 Remaster,The Tides,120.4,201
Harbour (feat. Gull),Tides,120,200
Harbour - Live,Tides,126,260
Broken,Tides,,200
`;

function readSongs() {
  return testServer.database
    .selectFrom('songs')
    .selectAll()
    .orderBy('title')
    .execute();
}

beforeEach(async () => {
  await testServer.database.deleteFrom('songs').execute();
});

describe('importFiles', () => {
  it('merges remasters and feat. rows but keeps a live version', async () => {
    await importFiles(testServer.database, [
      await writeTemporaryFile('a.csv', TABLE),
    ]);

    expect((await readSongs()).map(song => song.title)).toEqual([
      'Harbour',
      'Harbour - Live',
    ]);
  });

  it('changes nothing when repeated', async () => {
    const filePaths = [await writeTemporaryFile('a.csv', TABLE)];
    await importFiles(testServer.database, filePaths);
    const expectedSongs = await readSongs();

    await importFiles(testServer.database, filePaths);

    expect(await readSongs()).toEqual(expectedSongs);
  });

  it('rolls back a file that fails after its first batch', async () => {
    const filler = `,,,${'x'.repeat(100)}\n`.repeat(8000);
    const filePath = await writeTemporaryFile(
      'a.csv',
      `${TABLE}${filler}"Unclosed`,
    );
    const onProgress = vi.fn();

    await expect(
      importFiles(testServer.database, [filePath], { onProgress }),
    ).rejects.toThrow('Quote Not Closed');

    expect(onProgress).toHaveBeenCalled();
    expect(await readSongs()).toEqual([]);
  });
});

describe('the import command', { timeout: 60_000 }, () => {
  function runImport(...commandArguments) {
    return spawnSync(
      process.execPath,
      [
        '--import',
        'tsx',
        'server/catalogCommand.ts',
        'import',
        '--json',
        ...commandArguments,
      ],
      {
        env: { ...process.env, DATABASE_URL: testServer.databaseUrl },
        encoding: 'utf8',
      },
    );
  }

  it('marks the songs of a directory as verified with --verified', async () => {
    runImport(
      '--verified',
      path.dirname(await writeTemporaryFile('a.csv', TABLE)),
    );

    expect((await readSongs()).map(song => song.verified)).toEqual([
      true,
      true,
    ]);
  });

  it('prints the totals of the other files when a file fails', async () => {
    const { stdout } = runImport(
      await writeTemporaryFile('empty.csv', ''),
      await writeTemporaryFile('a.csv', TABLE),
      await writeTemporaryFile('corrupt.zip', 'not an archive'),
    );

    expect(JSON.parse(stdout)).toEqual({
      addedCount: 2,
      mergedCount: 2,
      skippedCount: 1,
    });
  });

  it('exits with 1 when a file fails', async () => {
    const { status } = runImport(await writeTemporaryFile('empty.csv', ''));

    expect(status).toBe(1);
  });
});
