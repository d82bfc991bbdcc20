/** Titles abbreviate words that users spell out, and the reverse: "Mr.", "U", "21". */
import numberToWords from 'number-to-words';
import { splitWords } from '../../../domain/song/extractSearchWords';

const MAX_ABBREVIATED_NUMBER = 99;

const FULL_FORM_BY_ABBREVIATION = new Map([
  ['mr', 'mister'],
  ['mrs', 'missus'],
  ['ms', 'miss'],
  ['dr', 'doctor'],
  ['st', 'saint'],
  ['jr', 'junior'],
  ['pt', 'part'],
  ['lil', 'little'],
  ['u', 'you'],
  ['ur', 'your'],
  ['r', 'are'],
  ['n', 'and'],
  ['im', 'i am'],
  ['dont', 'do not'],
  ['cant', 'cannot'],
  ['wanna', 'want to'],
  ['gonna', 'going to'],
  ['gimme', 'give me'],
  ['outta', 'out of'],
]);

const ABBREVIATION_BY_FULL_FORM = new Map(
  [
    ...FULL_FORM_BY_ABBREVIATION.keys(),
    ...Array.from({ length: MAX_ABBREVIATED_NUMBER + 1 }, (_value, index) =>
      String(index),
    ),
  ].map(abbreviation => [expandWord(abbreviation), abbreviation]),
);
const FULL_FORMS_LONGEST_FIRST = [...ABBREVIATION_BY_FULL_FORM.keys()].sort(
  (first, second) => second.length - first.length,
);
const FULL_FORM_PATTERN = new RegExp(
  `\\b(?:${FULL_FORMS_LONGEST_FIRST.join('|')})\\b`,
  'g',
);

/** Returns normalized `text` with its numbers and abbreviations spelled out. */
export function expandWords(text: string): string {
  return text.split(' ').map(expandWord).join(' ');
}

/** Returns normalized `text` with every word abbreviated that can be. */
export function abbreviateWords(text: string): string {
  return text.replace(
    FULL_FORM_PATTERN,
    fullForm => ABBREVIATION_BY_FULL_FORM.get(fullForm) ?? fullForm,
  );
}

function expandWord(word: string): string {
  return /^\d{1,4}$/.test(word)
    ? splitWords(numberToWords.toWords(word)).join(' ')
    : (FULL_FORM_BY_ABBREVIATION.get(word) ?? word);
}
