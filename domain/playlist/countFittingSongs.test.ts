import type { z } from 'zod';
import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import { songCountRequestSchema } from '../../model/generation';
import type { Song } from '../../model/song';
import { createRequest, createSongs } from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import { countFittingSongs } from './countFittingSongs';

const songs = [80, 100, 130, 162, 162.5].map(bpm => createSong({ bpm }));

function countSongs(
  catalog: Song[],
  input: z.input<typeof songCountRequestSchema> = {},
) {
  return countFittingSongs(
    createMemorySongSource(catalog),
    songCountRequestSchema.parse(input),
  );
}

describe('countFittingSongs', () => {
  it('counts the songs within the tolerance of the target', async () => {
    expect(
      (await countSongs(songs, { target: createRequest() })).songCount,
    ).toBe(2);
  });

  it('counts the songs along a shape', async () => {
    const target = createRequest({
      shape: { curve: 'rise', startBpm: 100, endBpm: 140 },
    });

    expect((await countSongs(songs, { target })).songCount).toBe(2);
  });

  it('counts every tempo without a target', async () => {
    expect((await countSongs(songs)).songCount).toBe(5);
  });

  it('applies the genre filter', async () => {
    const catalog = [...songs, createSong({ genres: ['jazz'] })];

    expect(
      (await countSongs(catalog, { tuning: { genres: ['jazz'] } })).songCount,
    ).toBe(1);
  });

  it('counts the fitting songs of each favoured artist', async () => {
    const catalog = [160, 161, 130].map(bpm =>
      createSong({ bpm, artistIds: ['first'] }),
    );
    const artists = ['first', 'second'].map(id => ({ id, weight: 1 }));

    const response = await countSongs(catalog, {
      target: createRequest(),
      tuning: { artists },
    });

    expect(response.artists).toEqual([
      { id: 'first', songCount: 2 },
      { id: 'second', songCount: 0 },
    ]);
  });

  it('counts the versions of a song once', async () => {
    expect(
      (await countSongs(createSongs(3, { workKey: 'one' }))).songCount,
    ).toBe(1);
  });

  it.each([
    [1000, false],
    [1001, true],
  ])(
    'for %d songs returns 1,000 with isCapped %s',
    async (songCount, isCapped) => {
      expect(await countSongs(createSongs(songCount))).toEqual({
        songCount: 1000,
        isCapped,
        artists: [],
      });
    },
  );
});
