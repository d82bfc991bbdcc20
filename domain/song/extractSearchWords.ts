import { normalizeText } from './normalizeText';

/** Keeps a word within PostgreSQL's limits on a lexeme and an index entry. */
const MAX_WORD_LENGTH = 40;

/** Returns the normalised words of `text`, in order. */
export function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(' ')
    .filter(word => word !== '')
    .map(word => truncateText(word, MAX_WORD_LENGTH));
}

/** Returns the distinct words that find `text`. "AC/DC" gives "ac", "dc" and "acdc". */
export function extractSearchWords(text: string): string[] {
  const joinedText = text.replace(/(\w)[-/.](?=\w)/g, '$1');
  const joinedWords = joinedText === text ? [] : splitWords(joinedText);
  return [...new Set([...splitWords(text), ...joinedWords])];
}

/** Counts code points, so that it never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : Array.from(text).slice(0, maxLength).join('');
}
