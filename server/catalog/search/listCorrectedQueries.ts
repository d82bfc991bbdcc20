import type { Database } from '../../database/Database';
import {
  addCloseCorrections,
  addDistantCorrections,
  partitionTerms,
} from './correctSpelling';
import { findKnownWords } from './searchRepository';
import type { SearchTerm } from './SearchTerm';

/** Words that users add around a title and an artist: "yesterday by the beatles". */
const STOP_WORDS = ['by', 'the', 'and', 'feat', 'ft', 'featuring'];

type CorrectTerm = (term: SearchTerm) => Promise<SearchTerm>;

export function removeStopWords(terms: SearchTerm[]): SearchTerm[] {
  return terms.filter(({ word }) => !STOP_WORDS.includes(word));
}

/** Yields queries with increasingly many corrections. Each is computed only when the caller asks for it. */
export async function* listCorrectedQueries(
  database: Database,
  typedTerms: SearchTerm[],
  privateWords: Set<string>,
): AsyncGenerator<SearchTerm[]> {
  let terms = removeStopWords(typedTerms);
  if (terms.length === 0) {
    return;
  }
  const hadStopWords = terms.length < typedTerms.length;
  const { knownIndexes, unknownIndexes } = await partitionTerms(
    database,
    terms,
  );
  const addCloseWords: CorrectTerm = term =>
    addCloseCorrections(database, term, privateWords);
  const addDistantWords: CorrectTerm = term =>
    addDistantCorrections(database, term);

  if (hadStopWords || unknownIndexes.length > 0) {
    terms = await correctTerms(terms, unknownIndexes, addCloseWords);
    yield terms;
  }
  yield* await joinAdjacentWords(database, terms);
  if (knownIndexes.length > 0) {
    terms = await correctTerms(terms, knownIndexes, addCloseWords);
    yield terms;
  }
  if (unknownIndexes.length > 0) {
    yield await correctTerms(terms, unknownIndexes, addDistantWords);
  }
}

async function correctTerms(
  terms: SearchTerm[],
  indexes: number[],
  correctTerm: CorrectTerm,
): Promise<SearchTerm[]> {
  const correctedTerms = [...terms];
  for (const index of indexes) {
    correctedTerms[index] = await correctTerm(terms[index]);
  }
  return correctedTerms;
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
