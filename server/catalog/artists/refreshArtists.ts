import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/Database';
import { lockSharedSongs } from '../songRepository';
import { updateGenreCounts } from '../summaryRepository';
import {
  dequeueStaleArtistIds,
  findCreditedSongs,
  updateArtistProfiles,
  updateArtistSongs,
} from './artistProfileRepository';
import { calculateArtistProfiles } from './calculateArtistProfiles';

const BATCH_ARTIST_COUNT = 2000;

/**
 * Recomputes the profile of each artist whose songs have changed, and the fields that those songs
 * take from the artist's other songs. Each batch is one transaction.
 */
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
  const storedSongs = await findCreditedSongs(transaction, artistIds);
  const { profiles, songs } = calculateArtistProfiles(artistIds, storedSongs);
  await updateArtistProfiles(transaction, profiles);
  await updateArtistSongs(
    transaction,
    songs.filter((song, index) => !isDeepStrictEqual(song, storedSongs[index])),
  );
  await updateGenreCounts(
    transaction,
    songs.flatMap(song => song.genres),
    storedSongs.flatMap(song => song.genres),
  );
  return artistIds.length;
}
