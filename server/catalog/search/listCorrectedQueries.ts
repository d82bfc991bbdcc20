import type { Database } from '../../database/Database';
import {
  addCloseCorrections,
  addDistantCorrections,
  isKnownTerm,
} from './correctSpelling';
import { findKnownWords } from './searchRepository';
import type { SearchTerm } from './SearchTerm';

/** Words that users add around a title and an artist: "yesterday by the beatles". */
const STOP_WORDS = ['by', 'the', 'and', 'feat', 'ft', 'featuring'];

export function removeStopWords(terms: SearchTerm[]): SearchTerm[] {
  return terms.filter(({ word }) => !STOP_WORDS.includes(word));
}

/** Yields increasingly loose readings of a query. Each is computed only when the caller asks for it. */
export async function* listCorrectedQueries(
  database: Database,
  typedTerms: SearchTerm[],
  privateWords: Set<string>,
): AsyncGenerator<SearchTerm[]> {
  const terms = removeStopWords(typedTerms);
  if (terms.length === 0) {
    return;
  }
  const knownIndexes: number[] = [];
  const unknownIndexes: number[] = [];
  for (const [index, term] of terms.entries()) {
    const indexes = (await isKnownTerm(database, term))
      ? knownIndexes
      : unknownIndexes;
    indexes.push(index);
  }

  async function correctTerms(
    indexes: number[],
    addCorrections: typeof addCloseCorrections,
  ): Promise<SearchTerm[]> {
    for (const index of indexes) {
      terms[index] = await addCorrections(database, terms[index], privateWords);
    }
    return [...terms];
  }

  if (knownIndexes.length < typedTerms.length) {
    yield await correctTerms(unknownIndexes, addCloseCorrections);
  }
  yield* await joinAdjacentWords(database, terms);
  if (knownIndexes.length > 0) {
    yield await correctTerms(knownIndexes, addCloseCorrections);
  }
  if (unknownIndexes.length > 0) {
    yield await correctTerms(unknownIndexes, addDistantCorrections);
  }
}

/** Returns one query for each pair of adjacent words that is a known word: "cold play". */
async function joinAdjacentWords(
  database: Database,
  terms: SearchTerm[],
): Promise<SearchTerm[][]> {
  const joinedWords = terms
    .slice(1)
    .map((term, index) => terms[index].word + term.word);
  const knownWords = await findKnownWords(database, joinedWords);
  return knownWords.map(word =>
    terms.toSpliced(joinedWords.indexOf(word), 2, {
      word,
      corrections: [],
      isPrefix: false,
    }),
  );
}
