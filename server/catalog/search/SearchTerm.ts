/** One word of a query. It matches a row that has any of its spellings. */
export interface SearchTerm {
  word: string;
  corrections: string[];
  /** True for the last word, which the user may still be typing. */
  isPrefix: boolean;
}

/** Returns the text of a tsquery that requires every term. */
export function formatTsquery(terms: SearchTerm[]): string {
  return terms.map(formatTerm).join(' & ');
}

function formatTerm({ word, corrections, isPrefix }: SearchTerm): string {
  const typedLexeme = quoteLexeme(word) + (isPrefix ? ':*' : '');
  return `(${[typedLexeme, ...corrections.map(quoteLexeme)].join(' | ')})`;
}

function quoteLexeme(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}
