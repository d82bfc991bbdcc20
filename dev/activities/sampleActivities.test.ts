import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspectActivity } from '../inspect/inspectActivity';
import { createAllSampleFiles } from './sampleActivities';

const SAMPLE_DIRECTORY = join(import.meta.dirname, 'samples');

describe('the committed samples', () => {
  it.each(createAllSampleFiles())('include the generated $name', file => {
    expect(
      readFileSync(join(SAMPLE_DIRECTORY, file.name)).equals(file.bytes),
    ).toBe(true);
  });

  it.each([
    ['one-climb.tcx', [90, 75, 90]],
    ['sunday-hills.gpx', [90, 75, 100, 90, 75, 100, 90]],
    ['route-without-time.gpx', [90, 75, 100, 90, 75, 100, 90]],
    ['indoor-ride.fit', [90]],
  ])('give %s segments at %j BPM', async (name, expected) => {
    const { activities } = await inspectActivity(join(SAMPLE_DIRECTORY, name));
    expect(activities[0].segments.map(segment => segment.bpm)).toEqual(
      expected,
    );
  });
});
