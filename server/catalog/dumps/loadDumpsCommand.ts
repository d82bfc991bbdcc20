import { Command } from 'commander';
import {
  createProgressPrinter,
  printMessage,
  printReport,
  printTotals,
} from '../import/printReport';
import { runCatalogUpdate } from '../runCatalogUpdate';
import { findDumpFiles } from './findDumpFiles';
import { loadDumps } from './loadDumps';

const REPORT_NAME = 'Open dumps';

export function createLoadDumpsCommand(): Command {
  return new Command('load-dumps')
    .description('load the CC0 AcousticBrainz and MusicBrainz dumps')
    .argument('<paths...>', 'the unpacked files, or directories to search')
    .option('--json', 'print the totals as JSON')
    .action(loadPaths);
}

async function loadPaths(
  inputPaths: string[],
  options: { json?: boolean },
): Promise<void> {
  const files = await findDumpFiles(inputPaths);
  await runCatalogUpdate(async (database, databaseUrl) => {
    const report = await loadDumps(database, files, {
      databaseUrl,
      onFileStaged: filePath => printMessage(`${filePath}: read`),
      onProgress: createProgressPrinter(),
    });
    printReport(REPORT_NAME, report);
    printTotals([report], options.json);
  });
}
