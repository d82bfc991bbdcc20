/** Finds the well-known songs that a user who misremembers a title or an artist may mean. */
import { parseTitle } from '../../../domain/song/parseTitle';
import type { Database } from '../../database/Database';
import { calculateCoverage, createPhrase, type Phrase } from './compareWords';
import {
  findWellKnownSongs,
  MIN_WELL_KNOWN_POPULARITY,
  type SearchCandidate,
} from './searchRepository';
import { abbreviateWords, expandWords } from './spellWords';

/** A shorter query resembles too many titles. */
const MIN_QUERY_LENGTH = 6;
/** Weights are relative to the coverage of the query, which contributes 0 to 1. */
const TITLE_COVERAGE_WEIGHT = 0.5;
const ARTIST_COVERAGE_WEIGHT = 0.2;
const POPULARITY_WEIGHT = 0.4;
const STUDIO_VERSION_BONUS = 0.05;
const MIN_SCORE = 1.2;
/** A well-known song that matches literally is probably the one meant, even by an unfinished query. */
const WELL_KNOWN_MATCH_BONUS = 0.2;
/** Leaves the best literal match among the first three results. */
const MAX_PROMOTED_SONG_COUNT = 2;

export interface Suggestion {
  song: SearchCandidate;
  score: number;
}

/** Returns the suggestions for the normalized `query`, the best first. */
export async function suggestSongs(
  database: Database,
  query: string,
): Promise<Suggestion[]> {
  if (query.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const spellings = new Set([expandWords(query), abbreviateWords(query)]);
  const songs = await findWellKnownSongs(database, [...spellings]);
  const phrase = createPhrase(query);
  return songs
    .map(song => scoreSong(song, phrase))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score);
}

/** Puts the suggestions that fit `query` better than the first match before `matches`, and the others after. */
export function mergeSuggestions(
  query: string,
  matches: SearchCandidate[],
  suggestions: Suggestion[],
): SearchCandidate[] {
  const matchScore = matches.length > 0 ? scoreMatch(matches[0], query) : 0;
  const promotedSuggestions = suggestions
    .filter(({ score }) => score > matchScore)
    .slice(0, MAX_PROMOTED_SONG_COUNT);
  const songs = [
    ...promotedSuggestions.map(({ song }) => song),
    ...matches,
    ...suggestions.map(({ song }) => song),
  ];
  return [...new Map(songs.map(song => [song.id, song])).values()];
}

export function isWellKnown({ popularity }: SearchCandidate): boolean {
  return (popularity ?? 0) >= MIN_WELL_KNOWN_POPULARITY;
}

function scoreMatch(match: SearchCandidate, query: string): number {
  const { score } = scoreSong(match, createPhrase(query));
  return isWellKnown(match) ? score + WELL_KNOWN_MATCH_BONUS : score;
}

function scoreSong(song: SearchCandidate, query: Phrase): Suggestion {
  const title = createPhrase(song.searchName);
  const artist = createPhrase(song.mainArtistId ?? '');
  const queryCoverage = calculateCoverage(
    query,
    createPhrase(song.searchWords.join(' ')),
  );
  const score =
    queryCoverage +
    TITLE_COVERAGE_WEIGHT * calculateCoverage(title, query) +
    ARTIST_COVERAGE_WEIGHT * calculateCoverage(artist, query) +
    (POPULARITY_WEIGHT * (song.popularity ?? 0)) / 100 +
    (parseTitle(song.name).version === 'studio' ? STUDIO_VERSION_BONUS : 0);
  return { song, score };
}
