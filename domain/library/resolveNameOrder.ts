import type { SongMatch, SongName } from '../../model/library';
import { calculateSum } from '../math/statistics';
import { truncateSongName } from './collectSongs';
import type { LibraryEntry } from './LibraryEntry';

/** A list that a person typed, and that may therefore mix both orders, is shorter than this. */
const SAMPLE_SIZE = 200;
/** Many titles are also the name of an artist, so an artist alone does not decide its line. */
const ARTIST_SCORE = 1;
const SONG_SCORE = 2;

export type MatchSongs = (songs: SongName[]) => Promise<SongMatch[]>;

/**
 * Decides between "Artist - Title" and "Title - Artist" by looking up the first lines both ways. A line
 * takes the order in which the catalogue has its song, or else the order of the majority.
 */
export async function resolveNameOrder(
  entries: LibraryEntry[],
  matchSongs: MatchSongs,
): Promise<SongName[]> {
  const sample = entries
    .filter(({ reversed }) => reversed)
    .slice(0, SAMPLE_SIZE);
  if (sample.length === 0) {
    return entries;
  }
  const matches = await matchSongs(sample.map(truncateSongName));
  const reversedMatches = await matchSongs(
    sample.map(getReversedName).map(truncateSongName),
  );
  // A positive vote is for the reversed order.
  const votesByEntry = new Map(
    sample.map((entry, index) => [
      entry,
      scoreMatch(reversedMatches[index]) - scoreMatch(matches[index]),
    ]),
  );
  const majorityVote = calculateSum([...votesByEntry.values()]);
  return entries.map(entry => {
    const ownVote = votesByEntry.get(entry) ?? 0;
    const vote = Math.abs(ownVote) >= SONG_SCORE ? ownVote : majorityVote;
    return vote > 0 ? getReversedName(entry) : entry;
  });
}

function getReversedName(entry: LibraryEntry): SongName {
  return entry.reversed ?? entry;
}

function scoreMatch({ song, artist }: SongMatch): number {
  return (song ? SONG_SCORE : 0) + (artist ? ARTIST_SCORE : 0);
}
