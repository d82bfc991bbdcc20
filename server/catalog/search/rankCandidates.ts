import { calculateMean } from '../../../domain/math/statistics';
import { parseTitle } from '../../../domain/song/parseTitle';
import type { SearchCandidate } from './searchRepository';
import type { SearchTerm } from './SearchTerm';

/** Scores are on the scale of popularity, which contributes 0 to 1. */
const WHOLE_WORD_SCORE = 1;
const PREFIX_SCORE = 0.9;
const CORRECTION_SCORE = 0.6;
/** For the title or the main artist, whichever the query covers more. */
const BEST_COVERAGE_WEIGHT = 0.6;
const OTHER_COVERAGE_WEIGHT = 0.4;
/** For a query that is the whole title or artist, so that an obscure song is found by its name. */
const COMPLETE_NAME_BONUS = 0.3;
const NAME_PREFIX_BONUS = 0.15;
const STUDIO_VERSION_BONUS = 0.15;
/** A shorter query is probably unfinished, so covering a short name counts for less. */
const COMPLETE_QUERY_LENGTH = 4;

/** Returns the candidates that match every term, once each and the best first. */
export function rankCandidates(
  candidates: SearchCandidate[],
  terms: SearchTerm[],
): SearchCandidate[] {
  const candidatesById = new Map(
    candidates.map(candidate => [candidate.id, candidate]),
  );
  return [...candidatesById.values()]
    .filter(({ searchWords }) =>
      terms.every(term => scoreTerm(term, searchWords) > 0),
    )
    .map(candidate => ({ candidate, score: scoreCandidate(candidate, terms) }))
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}

function scoreCandidate(
  candidate: SearchCandidate,
  terms: SearchTerm[],
): number {
  const query = terms.map(term => term.word).join(' ');
  const completeness = Math.min(1, query.length / COMPLETE_QUERY_LENGTH) ** 2;
  const isStudioVersion = parseTitle(candidate.name).version === 'studio';
  return (
    (candidate.popularity ?? 0) / 100 +
    calculateMean(terms.map(term => scoreTerm(term, candidate.searchWords))) +
    completeness * scoreCoverage(candidate, terms) +
    (candidate.searchName.startsWith(query) ? NAME_PREFIX_BONUS : 0) +
    (isStudioVersion ? STUDIO_VERSION_BONUS : 0)
  );
}

function scoreCoverage(
  { searchName, mainArtistId }: SearchCandidate,
  terms: SearchTerm[],
): number {
  const coverages = [searchName, mainArtistId ?? ''].map(name =>
    calculateMean(
      name
        .split(' ')
        .map(word => Math.max(...terms.map(term => scoreWord(term, word)))),
    ),
  );
  return (
    BEST_COVERAGE_WEIGHT * Math.max(...coverages) +
    OTHER_COVERAGE_WEIGHT * Math.min(...coverages) +
    COMPLETE_NAME_BONUS *
      coverages.filter(coverage => coverage === WHOLE_WORD_SCORE).length
  );
}

function scoreTerm(term: SearchTerm, words: string[]): number {
  return Math.max(0, ...words.map(word => scoreWord(term, word)));
}

function scoreWord(term: SearchTerm, word: string): number {
  if (word === term.word) {
    return WHOLE_WORD_SCORE;
  }
  if (term.isPrefix && word.startsWith(term.word)) {
    return PREFIX_SCORE;
  }
  return term.corrections.includes(word) ? CORRECTION_SCORE : 0;
}
