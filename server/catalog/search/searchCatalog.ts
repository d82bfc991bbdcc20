import { splitWords } from '../../../domain/song/extractSearchWords';
import { MAX_SEARCH_RESULT_COUNT } from '../../../model/catalog';
import type { Database } from '../../database/Database';
import { findCandidates } from './findCandidates';
import { listCorrectedQueries, removeStopWords } from './listCorrectedQueries';
import { rankCandidates } from './rankCandidates';
import type { SearchCandidate, SearchTable } from './searchRepository';
import type { SearchTerm } from './SearchTerm';
import { isWellKnown, mergeSuggestions, suggestSongs } from './suggestSongs';

const MAX_TERM_COUNT = 12;
const MIN_SINGLE_WORD_MATCH_COUNT = 10;

/** Returns the best matches for `query` among the shared rows of `table` and `privateCandidates`. */
export function searchCatalog(
  database: Database,
  table: SearchTable,
  query: string,
  privateCandidates: SearchCandidate[] = [],
): Promise<SearchCandidate[]> {
  // A search runs many short queries in sequence, and under load each would wait for the pool again.
  return database
    .connection()
    .execute(connection =>
      findBestMatches(connection, table, query, privateCandidates),
    );
}

async function findBestMatches(
  database: Database,
  table: SearchTable,
  query: string,
  privateCandidates: SearchCandidate[],
): Promise<SearchCandidate[]> {
  const privateWords = new Set(
    privateCandidates.flatMap(candidate => candidate.searchWords),
  );

  async function findMatches(terms: SearchTerm[]): Promise<SearchCandidate[]> {
    const candidates = await findCandidates(database, table, terms);
    return rankCandidates([...privateCandidates, ...candidates], terms).slice(
      0,
      MAX_SEARCH_RESULT_COUNT,
    );
  }

  async function findCorrectedMatches(
    terms: SearchTerm[],
  ): Promise<SearchCandidate[] | null> {
    for await (const correctedTerms of listCorrectedQueries(
      database,
      terms,
      privateWords,
    )) {
      const matches = await findMatches(correctedTerms);
      if (matches.length > 0) {
        return matches;
      }
    }
    return null;
  }

  const typedTerms = parseQuery(query);
  if (typedTerms.length === 0) {
    return [];
  }
  const typedText = typedTerms.map(term => term.word).join(' ');
  const exactMatches = await findMatches(typedTerms);
  const suggestions =
    table === 'songs' && !hasWellKnownPrefixMatch(exactMatches, typedText)
      ? await suggestSongs(database, typedText)
      : [];
  const correctedMatches = isPossiblyMisspelled(typedTerms, exactMatches.length)
    ? await findCorrectedMatches(typedTerms)
    : null;
  return mergeSuggestions(
    typedText,
    correctedMatches ?? exactMatches,
    suggestions,
  ).slice(0, MAX_SEARCH_RESULT_COUNT);
}

/** Returns true when `typedText` starts the title or the artist of a well-known match, and continues with the other. */
function hasWellKnownPrefixMatch(
  matches: SearchCandidate[],
  typedText: string,
): boolean {
  return matches
    .filter(isWellKnown)
    .flatMap(({ searchName, mainArtistId }) => [
      `${searchName} ${mainArtistId}`,
      `${mainArtistId} ${searchName}`,
    ])
    .some(
      fullName =>
        fullName.startsWith(typedText) ||
        `the ${fullName}`.startsWith(typedText),
    );
}

function parseQuery(query: string): SearchTerm[] {
  const words = splitWords(query).slice(0, MAX_TERM_COUNT);
  return words.map((word, index) => ({
    word,
    corrections: [],
    isPrefix: index === words.length - 1,
  }));
}

/** A misspelled single word often matches a few obscure rows: "eminen" starts "Eminence". */
function isPossiblyMisspelled(
  terms: SearchTerm[],
  matchCount: number,
): boolean {
  const isSingleWord = removeStopWords(terms).length === 1;
  return matchCount < (isSingleWord ? MIN_SINGLE_WORD_MATCH_COUNT : 1);
}
