import { program } from 'commander';
import { createIngestCommand } from './audio/ingest/ingestCommand';
import { createLoadDumpsCommand } from './catalog/dumps/loadDumpsCommand';
import { createImportCommand } from './catalog/import/importCommand';
import { createImportListeningCommand } from './neighbours/importListeningCommand';

program
  .name('npm run catalog --')
  .description('Adds songs to the catalogue in the database at DATABASE_URL.')
  .addCommand(createImportCommand())
  .addCommand(createImportListeningCommand())
  .addCommand(createIngestCommand())
  .addCommand(createLoadDumpsCommand())
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
