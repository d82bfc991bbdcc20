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

/** Stores the dev songs if the database has no song. Returns whether it did. */
export async function seedDevCatalog(database: Database): Promise<boolean> {
  const storedSong = await database
    .selectFrom('songs')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (storedSong) {
    return false;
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
  return true;
}

function listBandLabels(name: string): string[] {
  return DEV_BANDS.filter(band => band.name === name).map(band => band.label);
}
