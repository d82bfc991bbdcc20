import type { Artist, Song } from '../../model/song';
import { deriveArtistId, deriveSongIdentity } from './deriveSongIdentity';

type Credit = Pick<Song, 'title' | 'artist' | 'artistIds'>;

/** Returns an artist for each of `credit.artistIds` whose name occurs in the credit or the title. */
export function listCreditedArtists(credit: Credit): Artist[] {
  const candidates = listCandidateArtists(credit);
  return credit.artistIds.flatMap(
    artistId => candidates.find(({ id }) => id === artistId) ?? [],
  );
}

/** A track that was stored without `artistIds` is matched by the names in its credit. */
export function creditsArtist(credit: Credit, artistId: string): boolean {
  return credit.artistIds.length > 0
    ? credit.artistIds.includes(artistId)
    : listCandidateArtists(credit).some(({ id }) => id === artistId);
}

/** A comma either separates two artists or is part of a name, so both readings are listed. */
function listCandidateArtists(credit: Credit): Artist[] {
  return deriveSongIdentity(credit)
    .artists.flatMap(({ name }) => [name, ...name.split(', ')])
    .map(name => ({ id: deriveArtistId(name), name }));
}
