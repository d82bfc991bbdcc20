const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const PYTHON_OR_JSON_LIST = /^\[(?:['"].*['"])?\]$/;
const QUOTED_ITEM = /'((?:[^'\\]|\\.)*)'|"((?:[^"\\]|\\.)*)"/g;
const ISRC = /^[A-Z]{2}[A-Z\d]{3}\d{7}$/;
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

export function parseBoolean(cell: string): boolean {
  return /^(?:true|t|yes|y|x|1|1\.0|explicit)$/i.test(cell);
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

export function parseIsrc(cell: string): string | null {
  const isrc = cell.toUpperCase().replace(/[\s-]/g, '');
  return ISRC.test(isrc) ? isrc : null;
}

export function parseRecordingId(cell: string): string | null {
  return /^[\w:.-]{1,100}$/.test(cell) ? cell : null;
}

export function parseHttpsUrl(cell: string): string | null {
  const url = cell.startsWith('https://') ? URL.parse(cell)?.href : null;
  return url && url.length <= MAX_URL_LENGTH ? url : null;
}
