/** Latin letters that Unicode decomposition leaves unchanged. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/i;
const ACCENTS_AND_VARIATION_SELECTORS = /[\u0300-\u036f]|[\ufe00-\ufe0f]/g;
const APOSTROPHES = /['‘’`´]/g;
/** The dots inside "R.E.M." and "U.S.A". */
const INITIALISM_DOTS = /\b([a-z])\.(?=[a-z]\b)/g;
/** "Ke$ha" and "A$AP". */
const DOLLAR_AS_LETTER = /\$(?=[a-z])/g;
/** "P!nk". */
const EXCLAMATION_AS_LETTER = /([a-z])!(?=[a-z])/g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * Returns `text` as lower-case words without accents or punctuation, separated by single spaces.
 * Text that has no letter or digit, such as the band name "!!!", keeps its symbols as one word.
 */
export function normalizeText(text: string): string {
  if (PLAIN_WORDS.test(text)) {
    return text.toLowerCase();
  }
  const words = foldLetters(text.replace(APOSTROPHES, ''))
    .replace(INITIALISM_DOTS, '$1')
    .replace(DOLLAR_AS_LETTER, 's')
    .replace(EXCLAMATION_AS_LETTER, '$1i')
    .replace(/&/g, ' and ')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
  return words || text.replace(/[\s\p{Cc}]/gu, '');
}

function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_VARIATION_SELECTORS, '')
    .replace(/[æđðıłøœßþ]/g, letter => ASCII_BY_LETTER[letter])
    .normalize('NFC');
}
