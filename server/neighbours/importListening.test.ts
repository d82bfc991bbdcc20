import { gzipSync } from 'node:zlib';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { writeTemporaryFile } from '../../test/server/writeTemporaryFile';
import { refreshArtists } from '../catalog/artists/refreshArtists';
import { saveSongs } from '../catalog/saveSongs';
import { importListening } from './importListening';
import {
  deleteListeningNeighbours,
  findArtistNeighbours,
} from './neighbourRepository';
import { refreshArtistGraph } from './refreshArtistGraph';

const TABLE =
  'listId,artist\n1,The Gears\n1,Kites feat. Guest\n1,Absent\n2,GEARS\n2,Kites\n';

const testServer = setUpTestServer();
beforeAll(async () => {
  await saveSongs(
    testServer.database,
    ['Gears', 'Kites', 'Foxes', 'Tides feat. Lanterns'].map(artist => ({
      source: 'import',
      title: `Song by ${artist[0]}`,
      artist,
      bpm: 160,
      durationS: 200,
    })),
  );
  await refreshArtists(testServer.database);
});
beforeEach(() => deleteListeningNeighbours(testServer.database));

async function importFile(
  fileName: string,
  content: string | Uint8Array,
  maxEntryCount?: number,
) {
  const filePath = await writeTemporaryFile(fileName, content);
  return importListening(testServer.database, [filePath], maxEntryCount);
}

async function listNeighbourIds(artistId: string) {
  await refreshArtistGraph(testServer.database);
  const [{ neighbours }] = await findArtistNeighbours(testServer.database, [
    artistId,
  ]);
  return neighbours.map(neighbour => neighbour.artistId);
}

function createStatistics(userCount: number, artistNames: string[]) {
  const data = artistNames.map(name => ({
    listen_count: 9,
    artist_name: name,
    artist_mbid: null,
  }));
  return Array.from(
    { length: userCount },
    (_value, index) => `${JSON.stringify({ user_id: index, data })}\n`,
  ).join('');
}

describe('refreshArtistGraph', () => {
  it('finds neighbours without listening data', async () => {
    expect(await listNeighbourIds('tides')).toEqual(['lanterns']);
  });
});

describe('importListening', () => {
  it.each([
    ['lists.csv', TABLE],
    ['lists.csv.gz', gzipSync(TABLE)],
    ['saved-on-windows.csv', `\ufeff${TABLE.replaceAll('\n', '\r\n')}`],
    ['artists_all_time.jsonl', createStatistics(2, ['The Gears', 'Kites'])],
  ])('stores the neighbours in %s', async (fileName, content) => {
    await importFile(fileName, content);

    expect(await listNeighbourIds('gears')).toEqual(['kites']);
  });

  it('replaces the previous import', async () => {
    await importFile('lists.csv', TABLE);

    await importFile('users.jsonl', createStatistics(2, ['Gears', 'Foxes']));

    expect(await listNeighbourIds('gears')).toEqual(['foxes']);
  });

  it.each([
    ['empty.jsonl', '', 'No list has two artists'],
    [
      'songs.csv',
      'title,artist\nOverpass,Gears\n',
      'columns listId and artist',
    ],
    ['song.mp3', 'ID3\0"\0', 'Line 1 is not valid CSV'],
    ['activity.jsonl', '{"user_id":1,"data":[{"hour":3}]}\n', 'artist_name'],
    [
      'truncated.jsonl.gz',
      gzipSync(createStatistics(9, ['Gears', 'Kites'])).subarray(0, -4),
      'unexpected end of file',
    ],
    [
      'truncated.csv.gz',
      gzipSync(TABLE).subarray(0, -4),
      'unexpected end of file',
    ],
  ])('rejects %s and names the cause', async (fileName, content, cause) => {
    await expect(importFile(fileName, content)).rejects.toThrow(cause);
  });

  it('keeps the previous import when a file is rejected', async () => {
    await importFile('lists.csv', TABLE);

    await importFile('empty.jsonl', '').catch(() => {});

    expect(await listNeighbourIds('gears')).toEqual(['kites']);
  });

  it('keeps a sample of the lists that fits maxEntryCount', async () => {
    const { listCount } = await importFile(
      'users.jsonl',
      createStatistics(1000, ['Gears', 'Kites']),
      200,
    );

    expect(listCount).toBeGreaterThan(25);
    expect(listCount).toBeLessThanOrEqual(100);
  });
});
