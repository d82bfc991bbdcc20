import { refreshArtists } from '../../server/catalog/artists/refreshArtists';
import { saveSongs } from '../../server/catalog/saveSongs';
import type { Database } from '../../server/database/Database';
import {
  deleteArtistGraph,
  insertArtistCharts,
  insertArtistNeighbours,
} from '../../server/neighbours/neighbourRepository';
import { createArtistGraph } from './createArtistGraph';
import { DEV_BANDS } from './devBands';
import { DEV_SONGS } from './devSongs';

/** Stores or updates the dev songs and their neighbours, unless the catalogue has a real song. */
export async function seedDevCatalog(database: Database): Promise<void> {
  const realSong = await database
    .selectFrom('songs')
    .select('id')
    .where('source', '<>', 'seed')
    .where('ownerId', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (realSong) {
    return;
  }
  await saveSongs(
    database,
    DEV_SONGS.map(song => ({
      ...song,
      source: 'seed',
      labels: { artist: listBandLabels(song.artist) },
    })),
  );
  await refreshArtists(database);
  const { neighbours, charts } = createArtistGraph(DEV_SONGS);
  await deleteArtistGraph(database);
  await insertArtistNeighbours(database, neighbours);
  await insertArtistCharts(database, charts);
}

function listBandLabels(name: string): string[] {
  return DEV_BANDS.filter(band => band.name === name).map(band => band.label);
}
