import { setImmediate } from 'node:timers/promises';
import { createSongRow, type CreditedSongRow } from '../createSongRow';
import { detectScales, type Scales } from './detectScales';
import type { TableHeader } from './findHeader';
import { findSkipReason } from './findSkipReason';
import { hasUnclosedQuote } from './hasUnclosedQuote';
import { NO_DURATION_NOTE, type ImportReport } from './ImportReport';
import { getCell, normalizeHeader } from './mapColumns';
import { openTables } from './openTables';
import { parseSongRecord } from './parseSongRecord';
import { readTable, type Table, type TableOptions } from './readTable';

/** Parsing yields to the event loop this often, so that it does not delay the previous batch's queries. */
const YIELD_INTERVAL_ROW_COUNT = 25;

export interface ReadOptions extends TableOptions {
  verified?: boolean;
}

/** Yields the usable songs of every table in `filePath`, and records the other rows in `report`. */
export async function* readSongBatches(
  filePath: string,
  options: ReadOptions,
  report: ImportReport,
): AsyncGenerator<CreditedSongRow[]> {
  for await (const bytes of openTables(filePath)) {
    try {
      yield* parseSongs(await readTable(bytes, options), options, report);
    } finally {
      bytes.destroy();
    }
  }
}

async function* parseSongs(
  { header, batches }: Table,
  { verified, columnOverrides }: ReadOptions,
  report: ImportReport,
): AsyncGenerator<CreditedSongRow[]> {
  let scales: Scales | undefined;
  let rowNumber = header.lineNumber;

  for await (const records of batches) {
    if (!scales && !columnOverrides?.title) {
      assertOneTitleColumn(records, header);
    }
    scales ??= detectScales(header.columns, records);
    const songs: CreditedSongRow[] = [];
    for (const record of records) {
      rowNumber += 1;
      if (rowNumber % YIELD_INTERVAL_ROW_COUNT === 0) {
        await setImmediate();
      }
      if (isBlank(record)) {
        continue;
      }
      if (hasUnclosedQuote(record, header)) {
        throw new Error(`Row ${rowNumber} has a quote that is not closed.`);
      }
      const song = parseSongRecord(record, header.columns, scales);
      const skipReason = isBlank(record.slice(header.names.length))
        ? findSkipReason(song)
        : 'more cells than the header';
      if (skipReason) {
        report.recordSkip(skipReason, `row ${rowNumber}`);
        continue;
      }
      if (song.durationS === null) {
        report.recordNote(
          describeMissingDuration(record, header),
          `row ${rowNumber}`,
        );
      }
      song.verified = verified;
      songs.push(createSongRow(song));
    }
    yield songs;
  }
}

function describeMissingDuration(
  record: string[],
  { columns }: TableHeader,
): string {
  if (!columns.duration) {
    return `${NO_DURATION_NOTE}; if the table has one, pass --column duration=HEADER`;
  }
  return /[1-9]/.test(getCell(record, columns.duration))
    ? `${NO_DURATION_NOTE}; the cell is unreadable, so format it as 3:30 or as seconds`
    : NO_DURATION_NOTE;
}

/** Beside "Title", "Track" is usually a number. Where it holds words, either can name the song. */
function assertOneTitleColumn(
  sample: string[][],
  { columns, names }: TableHeader,
): void {
  const trackIndex = names.map(normalizeHeader).indexOf('track');
  const textCount = sample.filter(record =>
    /\p{L}{3}/u.test(record[trackIndex] ?? ''),
  ).length;
  if (columns.title?.header === 'title' && textCount > sample.length / 2) {
    throw new Error(
      'Both "Title" and "Track" hold text. Pass --column title=Title or --column title=Track.',
    );
  }
}

function isBlank(cells: string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}
