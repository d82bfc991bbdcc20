import Papa from 'papaparse';
import { findMaxBy } from '../../math/extrema';
import { normalizeText } from '../../song/normalizeText';

const DELIMITERS = [',', '\t', ';', '|'];
/** A spreadsheet can have a title and empty rows above its header. */
const MAX_HEAD_LINE_COUNT = 30;

/** Normalized, in order of preference. */
const TITLE_HEADERS = [
  'track name',
  'song title',
  'track title',
  'song name',
  'title',
  'song',
  'name',
  'track',
];
const ARTIST_HEADERS = [
  'artist name s',
  'artist name',
  'artist name 1',
  'artist names',
  'artist',
  'artists',
  'artist s',
];

const ARTIST_URI_PREFIX = 'spotify:artist:';
const YOUTUBE_VIDEO_ID = /^[\w-]{11}$/;
/** iTunes writes 27 columns, and Apple Music 31. */
const APPLE_COLUMN_COUNTS = [27, 31];

interface NameColumns {
  titleIndex: number;
  artistIndex: number;
}

/** An index is -1 when the table has no such column. */
export interface TableLayout extends NameColumns {
  delimiter: string;
  /** The offset in the text of the line after the header. */
  bodyOffset: number;
  /** TuneMyMusic's column that tells a track from an album or an artist. */
  typeIndex: number;
  /** Exportify's column with a URI for each artist. */
  artistUrisIndex: number;
}

/** Returns null when `text` is not a table with a title and an artist column. */
export function findTableLayout(text: string): TableLayout | null {
  const lines = text.split('\n', MAX_HEAD_LINE_COUNT);
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = findDelimiter(line);
    const headers = splitCells(line, delimiter).map(normalizeText);
    const nextLine =
      lines.slice(lineIndex + 1).find(other => /\w/.test(other)) ?? '';
    const firstRow = splitCells(nextLine, delimiter);
    const columns =
      findEnglishColumns(headers) ??
      findTranslatedColumns(headers, firstRow, delimiter);
    if (columns) {
      return {
        ...columns,
        delimiter,
        bodyOffset: lines.slice(0, lineIndex + 1).join('\n').length,
        typeIndex: headers.indexOf('type'),
        artistUrisIndex: firstRow.findIndex(cell =>
          cell.startsWith(ARTIST_URI_PREFIX),
        ),
      };
    }
  }
  return null;
}

/** Returns the delimiter that is most frequent in `line`. */
function findDelimiter(line: string): string {
  return findMaxBy(DELIMITERS, delimiter => line.split(delimiter).length);
}

function splitCells(line: string, delimiter: string): string[] {
  const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
  return cells.map(cell => cell.trim());
}

function findEnglishColumns(headers: string[]): NameColumns | null {
  const [titleHeader, artistHeader] = [TITLE_HEADERS, ARTIST_HEADERS].map(
    names => names.find(name => headers.includes(name)),
  );
  return titleHeader && artistHeader
    ? {
        titleIndex: headers.indexOf(titleHeader),
        artistIndex: headers.indexOf(artistHeader),
      }
    : null;
}

/** Exportify, Google Takeout and Apple Music translate their headers, and keep the order of the columns. */
function findTranslatedColumns(
  headers: string[],
  firstRow: string[],
  delimiter: string,
): NameColumns | null {
  // Exportify puts each name after its URI.
  const trackUriIndex = firstRow.findIndex(cell =>
    cell.startsWith('spotify:track:'),
  );
  if (
    trackUriIndex !== -1 &&
    firstRow[trackUriIndex + 2]?.startsWith(ARTIST_URI_PREFIX)
  ) {
    return { titleIndex: trackUriIndex + 1, artistIndex: trackUriIndex + 3 };
  }
  if (YOUTUBE_VIDEO_ID.test(firstRow[0]) && headers[3]?.endsWith(' 1')) {
    return { titleIndex: 1, artistIndex: 3 };
  }
  const isAppleHeader =
    delimiter === '\t' &&
    APPLE_COLUMN_COUNTS.includes(headers.length) &&
    !headers.includes('');
  return isAppleHeader ? { titleIndex: 0, artistIndex: 1 } : null;
}
