import { DEFAULT_RUN_SETTINGS } from '../../model/runSettings';
import { findEstimateLimit } from './cadence';
import { calculateCadenceAtPace, createRunner } from './Runner';

function calculateCadence(settings, paceSPerKm) {
  return calculateCadenceAtPace(
    createRunner({ ...DEFAULT_RUN_SETTINGS, ...settings }, null),
    paceSPerKm,
  );
}

describe('calculateCadenceAtPace', () => {
  it('estimates 176 spm at 4:30/km', () => {
    expect(calculateCadence({}, 270)).toBe(176);
  });

  it('gives 191 spm at 4:30/km to a runner with 185 spm at 5:00/km', () => {
    expect(calculateCadence({ importedCadenceSpm: 185 }, 270)).toBe(191);
  });

  it("ignores the height when the runner's cadence is known", () => {
    expect(
      calculateCadence({ importedCadenceSpm: 185, heightCm: 195 }, 270),
    ).toBe(191);
  });

  it('keeps the cadence at its own pace when the goal pace differs', () => {
    expect(
      calculateCadence(
        { importedCadenceSpm: 168, cadencePaceSPerKm: 360 },
        360,
      ),
    ).toBe(168);
  });
});

describe('findEstimateLimit', () => {
  it.each([
    [540, 400],
    [400, null],
    [300, null],
    [180, 200],
  ])('for %i s/km returns %s', (paceSPerKm, expected) => {
    expect(findEstimateLimit(paceSPerKm)).toBe(expected);
  });
});
