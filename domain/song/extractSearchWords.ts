import { truncateText } from '../format/truncateText';
import { normalizeText } from './normalizeText';

/** Keeps a word within PostgreSQL's limits on a lexeme and an index entry. */
const MAX_WORD_LENGTH = 40;

/** Returns the normalized words of `text`, in order. */
export function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(' ')
    .filter(word => word !== '')
    .map(word => truncateText(word, MAX_WORD_LENGTH));
}

/** Returns the distinct words that find any of `texts`. "AC/DC" gives "ac", "dc" and "acdc". */
export function extractSearchWords(...texts: string[]): string[] {
  const words: string[] = [];
  for (const text of texts) {
    words.push(...splitWords(text));
    const joinedText = text.replace(/\b[-/.]\b/g, '');
    if (joinedText !== text) {
      words.push(...splitWords(joinedText));
    }
  }
  return [...new Set(words)];
}
