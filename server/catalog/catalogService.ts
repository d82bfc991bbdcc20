import { getGenres, type Genre } from '../../model/genre';
import type { Artist, Song } from '../../model/song';
import type { ServerContext } from '../ServerContext';
import { searchCatalog } from './search/searchCatalog';
import { findPrivateCandidates } from './search/searchRepository';
import { findSongsByIds } from './songRepository';
import { findGenreIdsWithSongs } from './summaryRepository';

/** A user's own songs rank like the most popular ones. */
const PRIVATE_SONG_POPULARITY = 100;

export async function searchSongs(
  { database }: Pick<ServerContext, 'database'>,
  query: string,
  userId: string | null,
): Promise<Song[]> {
  const privateCandidates = userId
    ? await findPrivateCandidates(database, userId)
    : [];
  const matches = await searchCatalog(
    database,
    'songs',
    query,
    privateCandidates.map(candidate => ({
      ...candidate,
      popularity: PRIVATE_SONG_POPULARITY,
    })),
  );
  return findSongsByIds(
    database,
    matches.map(match => match.id),
    userId,
  );
}

export async function searchArtists(
  { database }: ServerContext,
  query: string,
): Promise<Artist[]> {
  const matches = await searchCatalog(database, 'artists', query);
  return matches.map(({ id, name }) => ({ id, name }));
}

export async function listGenres({
  database,
}: ServerContext): Promise<Genre[]> {
  return getGenres(await findGenreIdsWithSongs(database));
}
