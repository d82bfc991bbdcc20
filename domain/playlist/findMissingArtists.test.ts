import { createSongs } from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import { generateFromSongs } from '../../test/playlist/generateFromSongs';

/** The target is 160 ± 2. */
async function findMissingArtists(favouredBpms: number[]) {
  const favoured = favouredBpms.map(bpm =>
    createSong({ bpm, artistIds: ['favoured'] }),
  );
  const { missingArtists } = await generateFromSongs(
    [...favoured, ...createSongs(20)],
    {
      tuning: { artists: [{ id: 'favoured', name: 'Favoured', weight: 1 }] },
    },
  );
  return missingArtists;
}

describe('missingArtists', () => {
  it('omits an artist that has a fitting song', async () => {
    expect(await findMissingArtists([161, 165])).toEqual([]);
  });

  it('names an artist whose songs are all far from the target', async () => {
    expect(await findMissingArtists([120])).toEqual([
      { id: 'favoured', name: 'Favoured', nearMisses: [] },
    ]);
  });

  it('lists the three nearest misses, half time included', async () => {
    const [{ nearMisses }] = await findMissingArtists([169, 165, 78, 157]);

    expect(nearMisses).toMatchObject([
      { matchedBpm: 157, distanceBpm: 3 },
      { matchedBpm: 156, distanceBpm: 4 },
      { matchedBpm: 165, distanceBpm: 5 },
    ]);
  });
});
