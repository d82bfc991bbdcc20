import { Command } from 'commander';
import { printMessage } from '../catalog/import/printReport';
import { listFiles } from '../catalog/listFiles';
import { runCatalogUpdate } from '../catalog/runCatalogUpdate';
import { importListening } from './importListening';
import { LISTENING_FILE_PATTERN } from './readListeningLists';

export function createImportListeningCommand(): Command {
  return new Command('import-listening')
    .description(
      'learn similar artists from list tables (CSV) or ListenBrainz statistics (JSONL); replaces the last such import',
    )
    .argument('<paths...>', 'files, or directories to search')
    .action(importPaths);
}

async function importPaths(inputPaths: string[]): Promise<void> {
  const filePaths = await listFiles(inputPaths, LISTENING_FILE_PATTERN);
  if (filePaths.length === 0) {
    throw new Error(
      `No .csv, .jsonl, .csv.gz or .jsonl.gz file in ${inputPaths.join(', ')}.`,
    );
  }
  await runCatalogUpdate(async database => {
    const { listCount, artistCount } = await importListening(
      database,
      filePaths,
    );
    printMessage(`Total: ${listCount} lists, ${artistCount} artists`);
  });
}
