import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { calculateSum } from '../../../domain/math/statistics';
import { expandWords } from './spellWords';

/** Two words that share fewer of their letters are unrelated, unless they sound alike. */
const MIN_SPELLING_SIMILARITY = 0.6;
/** "wonder wall" is "wonderwall", but "my hips" is not a spelling of "hips". */
const MIN_JOINED_SIMILARITY = 0.85;
/** Two words that sound alike score between this and 1, by their spelling. */
const MIN_HOMOPHONE_SIMILARITY = 0.6;
/** Too many words share a code of one sound. */
const MIN_PHONETIC_CODE_LENGTH = 2;

/** One word, or two adjacent words written as one. */
interface Token {
  text: string;
  phoneticCode: string;
  wordIndexes: number[];
}

export interface Phrase {
  words: string[];
  tokens: Token[];
}

/** Prepares normalized `text` for comparison. */
export function createPhrase(text: string): Phrase {
  const words = expandWords(text).split(' ');
  const wordTokens = words.map((word, index) => ({
    text: word,
    phoneticCode: doubleMetaphone(word)[0],
    wordIndexes: [index],
  }));
  const pairTokens = words.slice(0, -1).map((word, index) => ({
    text: word + words[index + 1],
    phoneticCode: '',
    wordIndexes: [index, index + 1],
  }));
  return { words, tokens: [...wordTokens, ...pairTokens] };
}

/** Returns the fraction of the letters of `phrase` that similar words in `other` account for. */
export function calculateCoverage(
  { words, tokens }: Phrase,
  other: Phrase,
): number {
  const similarities = words.map(() => 0);
  for (const token of tokens) {
    const similarity = Math.max(
      ...other.tokens.map(otherToken => compareTokens(token, otherToken)),
    );
    for (const index of token.wordIndexes) {
      similarities[index] = Math.max(similarities[index], similarity);
    }
  }
  const coveredLength = calculateSum(
    words.map((word, index) => word.length * similarities[index]),
  );
  return coveredLength / Math.max(1, words.join('').length);
}

function compareTokens(first: Token, second: Token): number {
  const length = Math.max(1, first.text.length, second.text.length);
  const similarity = 1 - distance(first.text, second.text) / length;
  if (
    first.phoneticCode.length >= MIN_PHONETIC_CODE_LENGTH &&
    first.phoneticCode === second.phoneticCode
  ) {
    return (
      MIN_HOMOPHONE_SIMILARITY + (1 - MIN_HOMOPHONE_SIMILARITY) * similarity
    );
  }
  const isJoined =
    first.wordIndexes.length > 1 || second.wordIndexes.length > 1;
  const minSimilarity = isJoined
    ? MIN_JOINED_SIMILARITY
    : MIN_SPELLING_SIMILARITY;
  return similarity >= minSimilarity ? similarity : 0;
}
