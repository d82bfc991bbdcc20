import { Readable } from 'node:stream';
import type { Database } from '../../database/Database';
import type { SongInput } from '../createSongRow';
import { saveSongs } from '../saveSongs';
import { detectScales, type Scales } from './detectScales';
import type { TableHeader } from './findHeader';
import { findSkipReason } from './findSkipReason';
import { ImportReport, type ImportCounts } from './ImportReport';
import { getCell } from './mapColumns';
import { openTables } from './openTables';
import { parseSongRecord } from './parseSongRecord';
import { readTable, type Table, type TableOptions } from './readTable';

const NO_DURATION_NOTE = 'without a duration, which a playlist needs';

export interface ImportOptions extends TableOptions {
  verified?: boolean;
  onProgress?(counts: ImportCounts): void;
}

/** Imports every table in `filePath` in one transaction. */
export function importFile(
  database: Database,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  return database.transaction().execute(async transaction => {
    const report = new ImportReport();
    for await (const bytes of openTables(filePath)) {
      try {
        const table = await readTable(bytes, options);
        // The stream's buffer parses the next batch while PostgreSQL writes the current one.
        const batches = Readable.from(parseSongs(table, options, report), {
          highWaterMark: 1,
        });
        for await (const songs of batches) {
          report.recordSave(await saveSongs(transaction, songs));
          options.onProgress?.(report);
        }
      } finally {
        bytes.destroy();
      }
    }
    return report;
  });
}

/** Yields the usable songs of each batch, and records the other rows in `report`. */
async function* parseSongs(
  { header, batches }: Table,
  { verified }: ImportOptions,
  report: ImportReport,
): AsyncGenerator<SongInput[]> {
  const noDurationNote = header.columns.duration
    ? NO_DURATION_NOTE
    : `${NO_DURATION_NOTE}; if the table has one, pass --column duration=HEADER`;
  let scales: Scales | undefined;
  let rowNumber = header.lineNumber;

  for await (const records of batches) {
    scales ??= detectScales(header.columns, records);
    const songs: SongInput[] = [];
    for (const record of records) {
      rowNumber += 1;
      if (isBlank(record)) {
        continue;
      }
      assertClosedQuotes(record, header, rowNumber);
      const song = parseSongRecord(record, header.columns, scales);
      const skipReason = isBlank(record.slice(header.names.length))
        ? findSkipReason(song)
        : 'more cells than the header';
      if (skipReason) {
        report.recordSkip(skipReason, `row ${rowNumber}`);
        continue;
      }
      if (song.durationS === null) {
        report.recordNote(noDurationNote, `row ${rowNumber}`);
      }
      songs.push({ ...song, verified });
    }
    yield songs;
  }
}

function isBlank(cells: string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}

/** An unclosed quote joins the following rows into one cell, up to the next quote. */
function assertClosedQuotes(
  record: string[],
  { columns, separator }: TableHeader,
  rowNumber: number,
): void {
  for (const column of [columns.title, columns.artist]) {
    const cell = getCell(record, column);
    if (/[\r\n]/.test(cell) && cell.split(separator).length > 2) {
      throw new Error(`Row ${rowNumber} has a quote that is not closed.`);
    }
  }
}
