import { splitWords } from '../../../domain/song/extractSearchWords';
import { MAX_SEARCH_RESULT_COUNT } from '../../../model/catalog';
import type { Database } from '../../database/Database';
import { findCandidates } from './findCandidates';
import { listCorrectedQueries, removeStopWords } from './listCorrectedQueries';
import { rankCandidates } from './rankCandidates';
import type { Candidate, SearchTable } from './searchRepository';
import type { SearchTerm } from './SearchTerm';

const MAX_TERM_COUNT = 12;
const MIN_SINGLE_WORD_MATCH_COUNT = 10;

/** Returns the best matches for `query` among the shared rows of `table` and `privateCandidates`. */
export function searchCatalog(
  database: Database,
  table: SearchTable,
  query: string,
  privateCandidates: Candidate[] = [],
): Promise<Candidate[]> {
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
  privateCandidates: Candidate[],
): Promise<Candidate[]> {
  const privateWords = new Set(
    privateCandidates.flatMap(candidate => candidate.searchWords),
  );

  async function findMatches(terms: SearchTerm[]): Promise<Candidate[]> {
    const candidates = await findCandidates(database, table, terms);
    return rankCandidates([...privateCandidates, ...candidates], terms).slice(
      0,
      MAX_SEARCH_RESULT_COUNT,
    );
  }

  const typedTerms = parseQuery(query);
  if (typedTerms.length === 0) {
    return [];
  }
  const exactMatches = await findMatches(typedTerms);
  if (!isPossiblyMisspelled(typedTerms, exactMatches.length)) {
    return exactMatches;
  }
  for await (const terms of listCorrectedQueries(
    database,
    typedTerms,
    privateWords,
  )) {
    const matches = await findMatches(terms);
    if (matches.length > 0) {
      return matches;
    }
  }
  return exactMatches;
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
