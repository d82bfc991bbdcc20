import { Command } from 'commander';
import { AUDIO_FILE_EXTENSIONS } from '../../../model/bpm';
import { listFiles } from '../../catalog/listFiles';
import { vacuumFingerprints } from '../fingerprint/fingerprintRepository';
import { createWorkersOption, runAudioCommand } from '../runAudioCommand';
import { ingestFiles, type IngestResult } from './ingestFiles';

const AUDIO_FILE_PATTERN = new RegExp(
  `\\.(${AUDIO_FILE_EXTENSIONS.join('|')})$`,
  'i',
);

interface CommandOptions {
  fullLength?: boolean;
  json?: boolean;
  workers: number;
}

export function createIngestCommand(): Command {
  return new Command('ingest')
    .description(
      'analyse, fingerprint and store audio files in MEDIA_DIRECTORY',
    )
    .argument('<paths...>', 'files, or directories to search')
    .option(
      '--full-length',
      'let everyone play the whole recording; only for audio that you have the rights to',
    )
    .addOption(createWorkersOption())
    .option('--json', 'print the totals as JSON')
    .action(ingestPaths);
}

/** Prints progress to standard error and the totals to standard output. */
async function ingestPaths(
  inputPaths: string[],
  options: CommandOptions,
): Promise<void> {
  const filePaths = await listFiles(inputPaths, AUDIO_FILE_PATTERN);
  if (filePaths.length === 0) {
    throw new Error(
      `No audio file (${AUDIO_FILE_EXTENSIONS.join(', ')}) in ${inputPaths.join(', ')}.`,
    );
  }

  const counts = { added: 0, unchanged: 0, skipped: 0 };
  function printProgress(filePath: string, result: IngestResult): void {
    counts[result.status]++;
    const doneCount = counts.added + counts.unchanged + counts.skipped;
    console.error(
      `[${doneCount}/${filePaths.length}] ${filePath}: ${describeResult(result)}`,
    );
  }

  await runAudioCommand(options.workers, async context => {
    await ingestFiles(context, filePaths, {
      includesFullLength: options.fullLength ?? false,
      onResult: printProgress,
    });
    await vacuumFingerprints(context.database);
  });

  const { added, unchanged, skipped } = counts;
  console.log(
    options.json
      ? JSON.stringify({
          addedCount: added,
          unchangedCount: unchanged,
          skippedCount: skipped,
        })
      : `${added} added, ${unchanged} already ingested, ${skipped} skipped.`,
  );
  if (skipped === filePaths.length) {
    process.exitCode = 1;
  }
}

function describeResult(result: IngestResult): string {
  switch (result.status) {
    case 'added':
      return `measured ${result.tempo.bpm.toFixed(1)} BPM${result.tempo.verified ? '' : ', unverified'}`;
    case 'unchanged':
      return 'already ingested';
    case 'skipped':
      return `skipped. ${result.reason}`;
  }
}
