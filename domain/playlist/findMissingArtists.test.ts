import { createSongs } from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import { generateFromSongs } from '../../test/playlist/generateFromSongs';

/** The target is 160 ± 2. */
async function findMissingArtists(favouredBpms: number[], overrides = {}) {
  const favoured = favouredBpms.map(bpm =>
    createSong({ bpm, artistIds: ['favoured'], ...overrides }),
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
  it('omits an artist that has a track', async () => {
    expect(await findMissingArtists([161, 165])).toEqual([]);
  });

  it('names an artist whose songs are all far from the target', async () => {
    expect(await findMissingArtists([120])).toEqual([
      { id: 'favoured', name: 'Favoured', nearMisses: [] },
    ]);
  });

  it('names an artist whose only fitting song is a ballad', async () => {
    expect(
      await findMissingArtists([160], { energy: 0.1, acousticness: 0.9 }),
    ).toMatchObject([{ id: 'favoured', nearMisses: [{ distanceBpm: 0 }] }]);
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
