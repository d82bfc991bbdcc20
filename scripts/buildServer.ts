import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { assertReleaseOutput } from './assertReleaseOutput';

const OUTPUT_DIRECTORY = 'server/dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [
    'server/index.ts',
    'server/catalogCommand.ts',
    'server/audio/audioWorker.ts',
  ],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
await assertReleaseOutput(OUTPUT_DIRECTORY);
