import {
  createFitRun,
  createGpxRunWithoutCadence,
} from '../../dev/activities/sampleActivities';
import { DEFAULT_RUN_SETTINGS } from '../../model/runSettings';
import { applyImportedRun } from './applyImportedRun';
import { parseActivityFile } from './parseActivityFile';

const SETTINGS = {
  ...DEFAULT_RUN_SETTINGS,
  heightCm: 180,
  importedCadenceSpm: 150,
};
const [RUN] = await parseActivityFile(createFitRun());

describe('applyImportedRun', () => {
  it('fills in the distance, time, cadence and source', () => {
    expect(applyImportedRun(SETTINGS, RUN)).toEqual({
      ...SETTINGS,
      distanceM: 12_000,
      goalTimeS: 3900,
      importedCadenceSpm: 166,
      cadencePaceSPerKm: 325,
      source: 'fit',
    });
  });

  it("keeps the runner's own cadence and its pace when the file has none", async () => {
    const [run] = await parseActivityFile(createGpxRunWithoutCadence());
    expect(applyImportedRun(SETTINGS, run)).toMatchObject({
      distanceM: 5000,
      goalTimeS: 1650,
      importedCadenceSpm: 150,
      cadencePaceSPerKm: 300,
      source: 'manual',
    });
  });

  it('keeps the pace for a route without time', () => {
    expect(
      applyImportedRun(SETTINGS, { ...RUN, movingTimeS: null }).goalTimeS,
    ).toBe(3600);
  });

  it('keeps the pace for a run without distance', () => {
    expect(
      applyImportedRun(SETTINGS, { ...RUN, distanceM: null }).distanceM,
    ).toBe(13_000);
  });
});
