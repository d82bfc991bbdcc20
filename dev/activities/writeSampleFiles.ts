/** Regenerates samples/. Run with `npx tsx dev/activities/writeSampleFiles.ts`. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAllSampleFiles } from './sampleActivities';

for (const { name, bytes } of createAllSampleFiles()) {
  writeFileSync(join(import.meta.dirname, 'samples', name), bytes);
}
