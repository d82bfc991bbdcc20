import { ArtistGraphBuilder } from '../../domain/neighbours/ArtistGraphBuilder';
import { lockSharedSongs } from '../catalog/songRepository';
import type { Database } from '../database/Database';
import {
  deleteArtistGraph,
  findListeningNeighbours,
  insertArtistCharts,
  insertArtistNeighbours,
} from './neighbourRepository';
import { readArtistFeatures } from './readArtistFeatures';

const BATCH_ARTIST_COUNT = 1000;

/** Recomputes every artist's neighbours and the charts. Requests read the previous ones until it ends. */
export function refreshArtistGraph(database: Database): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockSharedSongs(transaction);
    const builder = new ArtistGraphBuilder(
      await readArtistFeatures(transaction),
    );
    await deleteArtistGraph(transaction);
    await insertArtistCharts(transaction, builder.createCharts());
    for (
      let start = 0;
      start < builder.artists.length;
      start += BATCH_ARTIST_COUNT
    ) {
      const artists = builder.artists.slice(start, start + BATCH_ARTIST_COUNT);
      const listeningNeighbours = await findListeningNeighbours(
        transaction,
        artists.map(artist => artist.id),
      );
      await insertArtistNeighbours(
        transaction,
        artists.map(artist =>
          builder.createNeighbours(artist, listeningNeighbours.get(artist.id)),
        ),
      );
    }
  });
}
