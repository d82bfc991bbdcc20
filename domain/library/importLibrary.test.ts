import { createMemoryLibraryCatalog } from '../../dev/fakeApi/createMemoryLibraryCatalog';
import { MAX_LIBRARY_SONG_COUNT } from '../../model/library';
import { createMemoryFile } from '../../model/readableFile';
import { createSong } from '../../test/factories/song';
import type { ImportOptions } from '../files/progressReporter';
import { importLibrary } from './importLibrary';
import { matchSongNames } from './matchSongNames';

const STUDIO_SONG = createSong({
  artist: 'Mona Vale',
  title: 'Overpass',
  popularity: 10,
});
const LIVE_SONG = createSong({
  artist: 'Mona Vale',
  title: 'Overpass - Live',
  popularity: 90,
});
const CATALOG = createMemoryLibraryCatalog([
  STUDIO_SONG,
  LIVE_SONG,
  createSong({ artist: 'Tides', title: 'First Light' }),
]);

function importLines(lines: string[], options?: ImportOptions) {
  const file = createMemoryFile('list', Buffer.from(lines.join('\n')));
  return importLibrary(file, songs => matchSongNames(CATALOG, songs), options);
}

it.each([
  ['MONA VALE - Overpass (2011 Remaster)', STUDIO_SONG],
  ['Mona Vale - Overpass (Live)', LIVE_SONG],
  ['Mona Vale - Overpass (Acoustic)', STUDIO_SONG],
  ['Mona Vale & Kite Season - Overpass', STUDIO_SONG],
  ['Overpass - Live - Mona Vale', LIVE_SONG],
  ['Overpass by Mona Vale', STUDIO_SONG],
])('matches “%s”', async (line, expectedSong) => {
  const { content } = await importLines([line]);

  expect(content.songs).toMatchObject([{ id: expectedSong.id }]);
});

it('matches both orders of title and artist in one list', async () => {
  const { content } = await importLines([
    'Mona Vale - Overpass',
    'First Light - Tides',
  ]);

  expect(content.songs).toHaveLength(2);
});

it("counts an artist's songs that the catalogue lacks", async () => {
  const { content } = await importLines([
    'Mona Vale - Slow Comet',
    'Mona Vale - Paper Boats',
  ]);

  expect(content.artists).toEqual([
    { id: 'mona vale', name: 'Mona Vale', songCount: 2 },
  ]);
});

it('does not match a title to the artist of the same name', async () => {
  const { content } = await importLines([
    'Overpass - Mona Vale',
    'Slow Comet - Mona Vale',
    'Paper Boats - Mona Vale',
    'Tides - Kite Season',
  ]);

  expect(content.artists).toMatchObject([{ id: 'mona vale' }]);
});

it('counts the versions of a song once', async () => {
  const result = await importLines([
    'Mona Vale - Overpass',
    'Mona Vale - Overpass (Live)',
  ]);

  expect(result.songCount).toBe(1);
});

it('counts the entries without an artist as skipped', async () => {
  const result = await importLines([
    'Mona Vale - Overpass',
    'Unknown Artist - Track 1',
    'Voice memo',
  ]);

  expect(result.skippedCount).toBe(2);
});

it('rejects a list of which the catalogue has nothing', async () => {
  await expect(importLines(['Tides & Ash - Slow Comet'])).rejects.toMatchObject(
    { reason: 'noMatches' },
  );
});

it('rejects more than MAX_LIBRARY_SONG_COUNT songs', async () => {
  const lines = Array.from(
    { length: MAX_LIBRARY_SONG_COUNT + 1 },
    (_, index) => `Tides - Song ${index}`,
  );

  await expect(importLines(lines)).rejects.toMatchObject({
    reason: 'tooManySongs',
  });
});

it('reports progress that rises to 1', async () => {
  const fractions: number[] = [];

  await importLines(['Mona Vale - Overpass'], {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
});

it('rejects when it is cancelled', async () => {
  const controller = new AbortController();

  const result = importLines(['Mona Vale - Overpass'], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});
