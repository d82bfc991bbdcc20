import { MAX_SEARCH_RESULT_COUNT } from '../../../model/catalog';
import type { Database } from '../../database/Database';
import {
  ALL_TIERS,
  findByNamePrefix,
  findByWords,
  POPULAR_TIERS,
  type SearchCandidate,
  type SearchTable,
  type WordQuery,
} from './searchRepository';
import type { SearchTerm } from './SearchTerm';

/** GIN reads every row of every word that has a prefix, and a shorter prefix has too many. */
const MIN_INDEXED_PREFIX_LENGTH = 4;

/** Returns a bounded set of shared rows that match `terms`. It may contain duplicates. */
export async function findCandidates(
  database: Database,
  table: SearchTable,
  terms: SearchTerm[],
): Promise<SearchCandidate[]> {
  const namePrefix = terms.map(term => term.word).join(' ');
  const candidates = await findByNamePrefix(database, table, namePrefix);
  const hasEnoughNames = candidates.length >= MAX_SEARCH_RESULT_COUNT;

  let matchCount = 0;
  for (const tier of ALL_TIERS) {
    const queries = POPULAR_TIERS.includes(tier)
      ? [{ terms }]
      : planLargeTierQueries(terms, hasEnoughNames);
    for (const query of queries) {
      const matches = await findByWords(database, table, tier, query);
      candidates.push(...matches);
      matchCount += matches.length;
    }
    if (matchCount >= MAX_SEARCH_RESULT_COUNT) {
      break;
    }
  }
  return candidates;
}

/** The last tier holds most of a large catalogue, so a short prefix is kept out of its index. */
function planLargeTierQueries(
  terms: SearchTerm[],
  hasEnoughNames: boolean,
): WordQuery[] {
  const leadingTerms = terms.slice(0, -1);
  const lastTerm = terms[terms.length - 1];
  if (lastTerm.word.length >= MIN_INDEXED_PREFIX_LENGTH) {
    return [{ terms }];
  }
  const wholeWordQuery = {
    terms: [...leadingTerms, { ...lastTerm, isPrefix: false }],
  };
  if (leadingTerms.length > 0) {
    return [wholeWordQuery, { terms: leadingTerms, filterTerm: lastTerm }];
  }
  // A prefix that starts few names is rare enough for the index.
  return hasEnoughNames ? [wholeWordQuery] : [{ terms }];
}
