import { InvalidArgumentError, Option, program } from 'commander';
import { swingKindSchema } from '../../model/swing';
import { inspectActivity } from './inspectActivity';
import { inspectLibrary } from './inspectLibrary';
import { inspectSong } from './inspectSong';
import { inspectSteps } from './inspectSteps';
import { inspectFrames, inspectMotion } from './inspectSwings';
import { inspectWorkout } from './inspectWorkout';

/** Returns a command action that prints one JSON line per file. A file's error does not stop the others. */
function createAction<Options>(
  inspectFile: (filePath: string, options: Options) => Promise<object>,
): (filePaths: string[], options: Options) => Promise<void> {
  return async (filePaths, options) => {
    for (const file of filePaths) {
      const report = await inspectFile(file, options).catch((error: Error) => ({
        error: error.message,
      }));
      console.log(JSON.stringify({ file, ...report }));
    }
  };
}

function parsePositiveNumber(text: string): number {
  const value = Number(text);
  if (!Number.isFinite(value) || value <= 0) {
    throw new InvalidArgumentError('Expected a positive number.');
  }
  return value;
}

program
  .name('npm run inspect --')
  .description(
    'Prints what the app reads from each file, as one JSON line per file.',
  );

program
  .command('activity')
  .description('the runs and rides in a file')
  .argument('<file...>', '.fit, .gpx, .tcx, .gz or .zip files')
  .action(createAction(inspectActivity));

program
  .command('workout')
  .description('the steps of each planned workout in a file')
  .argument('<file...>', '.fit, .tcx, .zwo, .mrc or .erg files')
  .action(createAction(inspectWorkout));

program
  .command('library')
  .description('the songs in an export of a music library')
  .argument('<file...>', '.json, .xml, .csv, .txt, .m3u or .zip files')
  .action(createAction(inspectLibrary));

program
  .command('song')
  .description('the tags of a song, as a device reads them')
  .argument('<file...>', 'audio files')
  .action(createAction(inspectSong));

program
  .command('steps')
  .description('the gait and cadence in each second of a recording')
  .argument('<file...>', '.csv or .csv.gz files with the columns t,ax,ay,az')
  .action(createAction(inspectSteps));

program
  .command('motion')
  .description('the golf swings in a motion recording')
  .argument('<file...>', 'CSV files with the columns t,gx,gy,gz,ax,ay,az')
  .addOption(
    new Option('--kind <kind>', 'the kind of swing')
      .choices(swingKindSchema.options)
      .default('full'),
  )
  .action(createAction(inspectMotion));

program
  .command('frames')
  .description('the golf swings in a video')
  .argument('<file...>', 'files of raw, square, 8-bit luma frames')
  .requiredOption(
    '--size <pixels>',
    'the width and height of a frame',
    parsePositiveNumber,
  )
  .requiredOption('--fps <rate>', 'frames per second', parsePositiveNumber)
  .action(createAction(inspectFrames));

await program.parseAsync();
