import { calculateQuantile } from '../../../domain/math/statistics';
import { mapGenreLabels } from '../../../domain/song/mapGenreLabels';
import { weighLabels } from '../../../domain/song/weighLabels';
import type { Database } from '../../database/Database';
import type { ArtistProfile } from '../CatalogTables';
import { lockSharedSongs } from '../songRepository';
import {
  dequeueStaleArtistIds,
  findArtistSongs,
  updateArtistProfiles,
  type ArtistSong,
} from './artistProfileRepository';

const BATCH_ARTIST_COUNT = 2000;

/** Recomputes the profile of each artist whose songs have changed. Each batch is one transaction. */
export async function refreshArtists(database: Database): Promise<void> {
  let artistCount: number;
  do {
    artistCount = await database.transaction().execute(refreshNextBatch);
  } while (artistCount === BATCH_ARTIST_COUNT);
}

async function refreshNextBatch(transaction: Database): Promise<number> {
  await lockSharedSongs(transaction);
  const artistIds = await dequeueStaleArtistIds(
    transaction,
    BATCH_ARTIST_COUNT,
  );
  const songsByArtistId = new Map<string, ArtistSong[]>(
    artistIds.map(id => [id, []]),
  );
  for (const song of await findArtistSongs(transaction, artistIds)) {
    song.artistIds.forEach(id => songsByArtistId.get(id)?.push(song));
  }
  await updateArtistProfiles(
    transaction,
    [...songsByArtistId].map(([id, songs]) => ({
      id,
      ...createArtistProfile(songs),
    })),
  );
  return artistIds.length;
}

function createArtistProfile(songs: ArtistSong[]): ArtistProfile {
  const labelWeights = weighLabels(songs.map(song => song.labels));
  const years = songs.flatMap(song => song.year ?? []);
  return {
    genres: mapGenreLabels(
      Object.keys(labelWeights).filter(label => labelWeights[label] === 1),
    ),
    labelWeights,
    year: years.length > 0 ? Math.round(calculateQuantile(years, 0.5)) : null,
    songCount: songs.length,
  };
}
