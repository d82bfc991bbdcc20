import type { Database } from '../../database/Database';
import type { CreditedSongRow } from '../createSongRow';
import { saveSongRows } from '../saveSongs';
import { ImportReport, type ImportCounts } from './ImportReport';
import { prefetchItems } from './prefetchItems';
import { readSongBatches, type ReadOptions } from './readSongBatches';

export interface ImportOptions extends ReadOptions {
  onProgress?(counts: ImportCounts): void;
  onImported?(filePath: string, report: ImportReport): void;
  /** Lets the import continue after a file fails. Without it, the first failure is thrown. */
  onFailed?(filePath: string, error: Error): void;
}

interface OpenFile {
  report: ImportReport;
  batches: AsyncIterable<CreditedSongRow[]>;
}

/** Imports each file in its own transaction, and returns the reports of those that succeeded. */
export async function importFiles(
  database: Database,
  filePaths: string[],
  options: ImportOptions = {},
): Promise<ImportReport[]> {
  const reports: ImportReport[] = [];
  let nextFile: OpenFile | undefined;
  for (const [index, filePath] of filePaths.entries()) {
    const file = nextFile ?? openFile(filePath, options);
    const nextPath = filePaths[index + 1];
    nextFile = nextPath ? openFile(nextPath, options) : undefined;
    try {
      await saveFile(database, file, options);
      reports.push(file.report);
      options.onImported?.(filePath, file.report);
    } catch (error) {
      if (!options.onFailed) {
        throw error;
      }
      options.onFailed(filePath, error as Error);
    }
  }
  return reports;
}

/** Starts parsing at once, so that Node parses while PostgreSQL writes. */
function openFile(filePath: string, options: ReadOptions): OpenFile {
  const report = new ImportReport();
  const batches = prefetchItems(readSongBatches(filePath, options, report));
  return { report, batches };
}

function saveFile(
  database: Database,
  { report, batches }: OpenFile,
  options: ImportOptions,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    for await (const songs of batches) {
      report.recordSave(await saveSongRows(transaction, songs));
      options.onProgress?.(report);
    }
  });
}
