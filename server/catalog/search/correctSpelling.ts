/**
 * Candidates at edit distance 1 are generated and looked up, as in Peter Norvig's spelling
 * corrector, because a short word with a transposition shares almost no trigram with its correct
 * form. Trigrams handle longer words with several errors.
 */
import type { Database } from '../../database/Database';
import {
  findCompletions,
  findKnownWords,
  findSimilarWords,
} from './searchRepository';
import type { SearchTerm } from './SearchTerm';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 20;
/** Shorter words resemble too many others once they are completed or compared by trigrams. */
const MIN_LONG_WORD_LENGTH = 5;
const MAX_COMPLETION_COUNT = 5;
const MAX_SIMILAR_WORD_COUNT = 8;

/** A term is known when some song has its word or, if the term is a prefix, continues it. */
export async function partitionTerms(
  database: Database,
  terms: SearchTerm[],
): Promise<{ knownIndexes: number[]; unknownIndexes: number[] }> {
  const words = terms.map(term => term.word);
  const completions = await findCompletions(database, words, 1);
  const knownIndexes: number[] = [];
  const unknownIndexes: number[] = [];
  for (const [index, { word, isPrefix }] of terms.entries()) {
    const isKnown = isPrefix
      ? completions.some(completion => completion.startsWith(word))
      : completions.includes(word);
    if (isKnown) {
      knownIndexes.push(index);
    } else {
      unknownIndexes.push(index);
    }
  }
  return { knownIndexes, unknownIndexes };
}

/** Adds the words one edit away. `privateWords` are those of the user's own songs. */
export async function addCloseCorrections(
  database: Database,
  term: SearchTerm,
  privateWords: Set<string>,
): Promise<SearchTerm> {
  const { word, isPrefix } = term;
  if (
    word.length < MIN_CORRECTED_LENGTH ||
    word.length > MAX_CORRECTED_LENGTH
  ) {
    return term;
  }
  const edits = listSingleEdits(word);
  const sharedWords =
    isPrefix && word.length > MIN_LONG_WORD_LENGTH
      ? await findCompletions(database, edits, MAX_COMPLETION_COUNT)
      : await findKnownWords(database, edits);
  return {
    ...term,
    corrections: [
      ...sharedWords,
      ...edits.filter(edit => privateWords.has(edit)),
    ],
  };
}

export async function addDistantCorrections(
  database: Database,
  term: SearchTerm,
): Promise<SearchTerm> {
  if (term.word.length < MIN_LONG_WORD_LENGTH) {
    return term;
  }
  const similarWords = await findSimilarWords(
    database,
    term.word,
    MAX_SIMILAR_WORD_COUNT,
  );
  return { ...term, corrections: [...term.corrections, ...similarWords] };
}

/** Returns every deletion, transposition, replacement and insertion of one letter. */
function listSingleEdits(word: string): string[] {
  const letters = [...word];
  const edits = new Set<string>();
  for (let index = 0; index <= letters.length; index++) {
    const head = letters.slice(0, index).join('');
    const [current = '', next = '', ...rest] = letters.slice(index);
    const tail = rest.join('');
    edits.add(head + next + tail);
    edits.add(head + next + current + tail);
    for (const letter of ALPHABET) {
      edits.add(head + letter + next + tail);
      edits.add(head + letter + current + next + tail);
    }
  }
  edits.delete(word);
  return [...edits];
}
