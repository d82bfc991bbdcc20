import { join } from 'node:path';
import { runInHermes } from './runInHermes';
import { importSamples } from './importSamples';

/** Babel transforms the parsers and their libraries on every run. */
const TIMEOUT_MS = 180_000;

describe(
  'activity and workout import in the Hermes VM',
  { timeout: TIMEOUT_MS },
  () => {
    it('gives the same result as in Node for every file format', async () => {
      const modulePath = join(import.meta.dirname, 'importSamples.ts');

      const hermesResult = await runInHermes(modulePath, 'importSamples');

      expect(hermesResult).toEqual(await importSamples());
    });
  },
);
