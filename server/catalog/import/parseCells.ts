const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const PYTHON_OR_JSON_LIST = /^\[(?:['"].*['"])?\]$/;
const QUOTED_ITEM = /'((?:[^'\\]|\\.)*)'|"((?:[^"\\]|\\.)*)"/g;
/** Spreadsheets write a boolean in the language of their user. */
const EXPLICIT_RATING =
  /^(?:true|t|yes|y|x|1|1[.,]0|e|explicit|wahr|vrai|verdadero|verdadeiro|vero|waar|sant|sann|sand|tosi|prawda|pravda|igaz|истина|ja|oui|s[iíì]|sim)$/i;
const CLEAN_RATING =
  /^(?:false|f|no|n|0|0[.,]0|clean|cleaned|not ?explicit|falsch|faux|falso|onwaar|falskt?|usann|epätosi|fałsz|nepravda|hamis|ложь|nein|non|não|nee)$/i;
/** The days since 30 December 1899. */
const SERIAL_DATE = /^[1-5]\d{4}$/;
const YEAR = /(?<!\d)(?:19|20)\d\d(?!\d)/;
const TIME_SIGNATURE = /^([2-9]|1[0-2])(?:[.,]0+| ?[/|] ?(?:2|4|8|16))?$/;
const MAX_URL_LENGTH = 2000;

/** Accepts a decimal point or comma, full-width digits, and a trailing "%" or "BPM". */
export function parseDecimal(cell: string): number | null {
  if (DECIMAL_NUMBER.test(cell)) {
    return Number(cell);
  }
  const text = cell
    .normalize('NFKC')
    .replace(/ ?(?:%|bpm)$/i, '')
    .replace(',', '.');
  return DECIMAL_NUMBER.test(text) ? Number(text) : null;
}

/** Returns true for explicit, false for clean, and null for an empty or unknown value. */
export function parseExplicitRating(cell: string): boolean | null {
  if (EXPLICIT_RATING.test(cell)) {
    return true;
  }
  return CLEAN_RATING.test(cell) ? false : null;
}

/** Returns the year of a spreadsheet's serial date, or the four-digit year in any other date. */
export function parseYear(cell: string): number | null {
  if (SERIAL_DATE.test(cell)) {
    return new Date(Date.UTC(1899, 11, 30 + Number(cell))).getUTCFullYear();
  }
  const match = YEAR.exec(cell);
  return match && Number(match[0]);
}

/** Returns the numerator of "3", "3/4" or "3|4". Analysers write 0 or 1 when they find no metre. */
export function parseBeatsPerBar(cell: string): number | null {
  const match = TIME_SIGNATURE.exec(cell);
  return match && Number(match[1]);
}

/** Returns the items of "['a', 'b']", or null for any other syntax. */
export function parseListLiteral(cell: string): string[] | null {
  if (!PYTHON_OR_JSON_LIST.test(cell)) {
    return null;
  }
  return [...cell.matchAll(QUOTED_ITEM)].map(match =>
    (match[1] ?? match[2]).replace(/\\(['"\\])/g, '$1'),
  );
}

export function parseRecordingId(cell: string): string | null {
  return /^[\w:.-]{1,100}$/.test(cell) ? cell : null;
}

export function parseHttpsUrl(cell: string): string | null {
  const url = cell.startsWith('https://') ? URL.parse(cell)?.href : null;
  return url && url.length <= MAX_URL_LENGTH ? url : null;
}
