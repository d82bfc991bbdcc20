/** Reads the tables of Exportify, TuneMyMusic, Google Takeout and Apple Music. */
import Papa from 'papaparse';
import type { ProgressReporter } from '../../files/progressReporter';
import { normalizeText } from '../../song/normalizeText';
import type { LibraryEntry } from '../LibraryEntry';
import { LibraryFileError } from '../LibraryFileError';
import type { TableLayout } from './findTableLayout';

const CHUNK_LENGTH = 32 * 1024;
const QUOTED_CELL = /^"(.*)"$/;
const NON_TRACK_TYPES = ['album', 'artist'];
/** Exportify escapes a comma inside a name with a backslash. */
const UNESCAPED_COMMA = /([^\\]),/g;

export function readSongTable(
  text: string,
  layout: TableLayout,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const body = text.slice(layout.bodyOffset);
  const entries: LibraryEntry[] = [];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter: layout.delimiter,
      newline: '\n',
      // Apple quotes no cell, so a quotation mark there is part of a name.
      fastMode: layout.delimiter === '\t',
      skipEmptyLines: 'greedy',
      chunkSize: CHUNK_LENGTH,
      chunk(
        { data, errors, meta }: Papa.ParseResult<string[]>,
        parser: Papa.Parser,
      ) {
        parser.pause();
        // An unbalanced quotation mark hides the rows after it.
        if (errors.length > 0) {
          reject(new LibraryFileError('damagedFile'));
          return;
        }
        entries.push(...data.flatMap(cells => parseRow(cells, layout) ?? []));
        reportProgress(meta.cursor / body.length).then(
          () => parser.resume(),
          reject,
        );
      },
      complete: () => resolve(entries),
    });
  });
}

/** Returns null for a row that is not a track. */
function parseRow(cells: string[], layout: TableLayout): LibraryEntry | null {
  const getCell = (index: number): string =>
    layout.delimiter === '\t'
      ? unquoteCell(cells[index])
      : (cells[index] ?? '');
  if (NON_TRACK_TYPES.includes(normalizeText(getCell(layout.typeIndex)))) {
    return null;
  }
  const credit = getCell(layout.artistIndex);
  const hasSeveralArtists = getCell(layout.artistUrisIndex).includes(',');
  return {
    title: getCell(layout.titleIndex),
    artist: hasSeveralArtists ? credit.replace(UNESCAPED_COMMA, '$1;') : credit,
  };
}

/** A spreadsheet quotes some cells when it saves Apple's table again. */
function unquoteCell(cell = ''): string {
  return QUOTED_CELL.exec(cell)?.[1].replace(/""/g, '"') ?? cell;
}
