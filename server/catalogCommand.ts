import { program } from 'commander';
import { createIngestCommand } from './audio/ingest/ingestCommand';
import { createReanalyzeCommand } from './audio/reanalysis/reanalyzeCommand';
import {
  createAllowCommand,
  createCorrectCommand,
  createFindCommand,
  createRemoveCommand,
} from './catalog/corrections/correctionCommands';
import { createLoadDumpsCommand } from './catalog/dumps/loadDumpsCommand';
import { createImportCommand } from './catalog/import/importCommand';
import { createImportListeningCommand } from './neighbours/importListeningCommand';

program
  .name('npm run catalog --')
  .description('Maintains the catalogue in the database at DATABASE_URL.')
  .addCommand(createImportCommand())
  .addCommand(createImportListeningCommand())
  .addCommand(createIngestCommand())
  .addCommand(createLoadDumpsCommand())
  .addCommand(createFindCommand())
  .addCommand(createCorrectCommand())
  .addCommand(createRemoveCommand())
  .addCommand(createAllowCommand())
  .addCommand(createReanalyzeCommand())
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
