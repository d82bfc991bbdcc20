import {
  createFitRun,
  createGpxRunWithoutCadence,
  createHillyRide,
  createRideWithoutElevation,
} from '../../dev/activities/sampleActivities';
import { parseContent } from '../../test/factories/activity';
import { createRide } from '../ride/createRide';
import { listRideNotices, listRunNotices } from './importNotices';
import { parseActivityFile } from './parseActivityFile';

describe('listRunNotices', () => {
  it('is empty for a complete run', async () => {
    const [run] = await parseActivityFile(createFitRun());
    expect(listRunNotices(run)).toEqual([]);
  });

  it('reports missing cadence', async () => {
    const [run] = await parseActivityFile(createGpxRunWithoutCadence());
    expect(listRunNotices(run)).toEqual(['No cadence in file']);
  });

  it('reports a truncated file', async () => {
    const [run] = await parseContent(createFitRun().bytes.slice(0, 3000));
    expect(listRunNotices(run)).toEqual([expect.stringContaining('cut off')]);
  });
});

describe('listRideNotices', () => {
  it('is empty for a complete ride', async () => {
    const [activity] = await parseActivityFile(createHillyRide());
    expect(listRideNotices(createRide(activity, {}), activity)).toEqual([]);
  });

  it('reports missing elevation', async () => {
    const [activity] = await parseActivityFile(createRideWithoutElevation());
    expect(listRideNotices(createRide(activity, {}))).toEqual([
      expect.stringContaining('No elevation in file'),
    ]);
  });
});
