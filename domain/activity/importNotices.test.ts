import {
  createFitRun,
  createGpxRunWithoutCadence,
  createHillyRide,
} from '../../dev/activities/sampleActivities';
import {
  createActivityPoints,
  createRideActivity,
  parseContent,
} from '../../test/factories/activity';
import { createRide } from '../ride/createRide';
import { listRideNotices, listRunNotices } from './importNotices';
import { parseActivityFile } from './parseActivityFile';

const RIDING_LEG = { durationS: 1800, speedMps: 6 };

describe('listRunNotices', () => {
  it('is empty for a complete run', async () => {
    const [run] = await parseActivityFile(createFitRun());
    expect(listRunNotices(run)).toEqual([]);
  });

  it('reports missing cadence', async () => {
    const [run] = await parseActivityFile(createGpxRunWithoutCadence());
    expect(listRunNotices(run)).toEqual(['No cadence in file']);
  });

  it('reports how much of a truncated file was read', async () => {
    const [run] = await parseContent(createFitRun().bytes.slice(0, 3000));
    expect(listRunNotices(run)).toEqual([
      expect.stringMatching(/cut off .* first 32\u00A0min/),
    ]);
  });
});

describe('listRideNotices', () => {
  it('is empty for a complete ride', async () => {
    const [activity] = await parseActivityFile(createHillyRide());
    expect(listRideNotices(createRide(activity, {}), activity)).toEqual([]);
  });

  it('reports a track that stops early', () => {
    const activity = createRideActivity(createActivityPoints([RIDING_LEG]), {
      movingTimeS: 7200,
    });
    expect(listRideNotices(createRide(activity, {}), activity)).toEqual([
      expect.stringContaining('stops 1\u00A0h\u00A030\u00A0min early'),
    ]);
  });

  it('reports the standing time that is removed', () => {
    const activity = createRideActivity(
      createActivityPoints([RIDING_LEG, { durationS: 900, speedMps: 0 }]),
    );
    expect(listRideNotices(createRide(activity, {}), activity)).toEqual([
      expect.stringContaining('15\u00A0min of stops'),
    ]);
  });
});
