import { availableParallelism } from 'node:os';
import { InvalidArgumentError, Option } from 'commander';
import { openMediaStore } from '../catalog/openMediaStore';
import { runCatalogUpdate } from '../catalog/runCatalogUpdate';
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
  const mediaStore = openMediaStore();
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
