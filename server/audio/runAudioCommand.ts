import { availableParallelism } from 'node:os';
import { InvalidArgumentError, Option } from 'commander';
import { runCatalogUpdate } from '../catalog/runCatalogUpdate';
import { parseEnvironment, serverEnvironmentSchema } from '../environment';
import { createDirectoryMediaStore } from '../media/MediaStore';
import type { AudioCommandContext } from './AudioRouteContext';
import { AudioWorkerPool } from './AudioWorkerPool';

export function createWorkersOption(): Option {
  return new Option(
    '--workers <count>',
    'the number of files to analyse at once',
  )
    .argParser(parseWorkerCount)
    .default(Math.min(8, availableParallelism()));
}

/** Runs a `catalog` subcommand on DATABASE_URL and MEDIA_DIRECTORY, with its own worker threads. */
export function runAudioCommand(
  workerCount: number,
  update: (context: AudioCommandContext) => Promise<void>,
): Promise<void> {
  const { MEDIA_DIRECTORY } = parseEnvironment(
    serverEnvironmentSchema.pick({ MEDIA_DIRECTORY: true }),
    process.env,
  );
  const mediaStore = createDirectoryMediaStore(MEDIA_DIRECTORY);
  const workerPool = new AudioWorkerPool(workerCount);
  return runCatalogUpdate(database =>
    update({ database, mediaStore, workerPool }).finally(() =>
      workerPool.close(),
    ),
  );
}

function parseWorkerCount(argument: string): number {
  if (!/^[1-9]\d?$/.test(argument)) {
    throw new InvalidArgumentError('Expected an integer from 1 to 99.');
  }
  return Number(argument);
}
