import { Command } from 'commander';
import type { AudioCommandContext } from '../AudioRouteContext';
import { createWorkersOption, runAudioCommand } from '../runAudioCommand';
import { findSongsWithoutBeats } from './reanalysisRepository';
import { reanalyzeSong } from './reanalyzeSong';

interface CommandOptions {
  replaceVerified?: boolean;
  workers: number;
}

export function createReanalyzeCommand(): Command {
  return new Command('reanalyse')
    .description(
      'find the beats of the songs in MEDIA_DIRECTORY that have none',
    )
    .option(
      '--replace-verified',
      'also replace the verified tempo of a shared song, even an imported one',
    )
    .addOption(createWorkersOption())
    .action(({ workers, replaceVerified = false }: CommandOptions) =>
      runAudioCommand(workers, context =>
        reanalyzeSongs(context, replaceVerified),
      ),
    );
}

/** Prints progress to standard error, by id because an upload's title is private. */
async function reanalyzeSongs(
  context: AudioCommandContext,
  replacesVerified: boolean,
): Promise<void> {
  const queue = await findSongsWithoutBeats(context.database);
  let analyzedCount = 0;
  let skippedCount = 0;

  async function consumeQueue(): Promise<void> {
    for (let audio = queue.pop(); audio; audio = queue.pop()) {
      try {
        const bpm = await reanalyzeSong(context, audio, replacesVerified);
        analyzedCount++;
        console.error(`${audio.id}: ${bpm.toFixed(1)} BPM`);
      } catch (error) {
        skippedCount++;
        console.error(`${audio.id}: skipped. ${(error as Error).message}`);
      }
    }
  }

  await Promise.all(
    Array.from({ length: context.workerPool.workerCount }, consumeQueue),
  );
  console.log(`${analyzedCount} analysed, ${skippedCount} skipped.`);
  if (analyzedCount === 0 && skippedCount > 0) {
    process.exitCode = 1;
  }
}
