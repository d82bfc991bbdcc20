import { Command, InvalidArgumentError } from 'commander';
import { listFiles } from '../listFiles';
import { runCatalogUpdate } from '../runCatalogUpdate';
import { importFiles } from './importFiles';
import { FIELDS, type ColumnOverrides } from './mapColumns';
import { TABLE_FILE_PATTERN } from './openTables';
import {
  createProgressPrinter,
  printMessage,
  printReport,
  printTotals,
} from './printReport';

interface CommandOptions {
  verified?: boolean;
  json?: boolean;
  column?: ColumnOverrides;
  separator?: string;
  encoding: string;
}

export function createImportCommand(): Command {
  return new Command('import')
    .description('import song tables: CSV or TSV, plain, .gz or .zip')
    .argument('<paths...>', 'files, or directories to search')
    .option('--verified', 'mark every tempo as verified')
    .option('--json', 'print the totals as JSON')
    .option(
      '--column <field=header>',
      `read a field from this header; repeatable. Fields: ${FIELDS.join(', ')}`,
      addColumnOverride,
    )
    .option(
      '--separator <text>',
      'the cell separator, or "tab" (default: detected)',
      parseSeparator,
    )
    .option('--encoding <label>', 'the text encoding', parseEncoding, 'utf-8')
    .action(importPaths);
}

async function importPaths(
  inputPaths: string[],
  options: CommandOptions,
): Promise<void> {
  const filePaths = await listFiles(inputPaths, TABLE_FILE_PATTERN);
  if (filePaths.length === 0) {
    throw new Error(
      `No .csv, .tsv, .csv.gz, .tsv.gz or .zip file in ${inputPaths.join(', ')}.`,
    );
  }
  await runCatalogUpdate(async database => {
    const reports = await importFiles(database, filePaths, {
      ...options,
      columnOverrides: options.column,
      onProgress: createProgressPrinter(),
      onImported: printReport,
      onFailed: (filePath, error) => {
        printMessage(`${filePath}: not imported. ${error.message}`);
        process.exitCode = 1;
      },
    });
    printTotals(reports, options.json);
  });
}

function addColumnOverride(
  argument: string,
  overrides: ColumnOverrides = {},
): ColumnOverrides {
  const [, name, header] = /^(\w+)=(.+)$/.exec(argument) ?? [];
  const field = FIELDS.find(candidate => candidate === name);
  if (!field) {
    throw new InvalidArgumentError(
      `Expected FIELD=HEADER, where FIELD is one of ${FIELDS.join(', ')}.`,
    );
  }
  return { ...overrides, [field]: header };
}

function parseSeparator(argument: string): string {
  return ['tab', '\\t'].includes(argument) ? '\t' : argument;
}

function parseEncoding(label: string): string {
  return new TextDecoder(label).encoding;
}
