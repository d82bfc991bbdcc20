import { describe, expect, it } from 'vitest';
import { createRandom } from '../math/createRandom';
import { NO_STEPS } from './StepReading';
import { TempoFollower } from './TempoFollower';

const WALK = { gait: 'walk', cadenceSpm: 110 };

const createRunEstimates = (...cadencesSpm) =>
  cadencesSpm.map(cadenceSpm => ({ gait: 'run', cadenceSpm }));

/** Starts at 170 spm, and returns the last cadence. */
function followEstimates(estimates) {
  const follower = new TempoFollower(170);
  return estimates.map(estimate => follower.addEstimate(estimate)).at(-1);
}

/** Returns the largest distance from 170 spm in an hour, for a runner who keeps `offsetSpm` ± `variationSpm` from the music. */
function measureDriftSpm(offsetSpm, variationSpm = 0.5) {
  const random = createRandom(1);
  const follower = new TempoFollower(170);
  let musicSpm = 170;
  let driftSpm = 0;
  for (let timeS = 0; timeS < 3600; timeS++) {
    const noiseSpm = variationSpm * (2 * random() - 1);
    musicSpm = follower.addEstimate({
      gait: 'run',
      cadenceSpm: musicSpm + offsetSpm + noiseSpm,
    });
    driftSpm = Math.max(driftSpm, Math.abs(musicSpm - 170));
  }
  return driftSpm;
}

describe('TempoFollower', () => {
  it('takes 95 % of a change outside the dead band', () => {
    expect(followEstimates(createRunEstimates(174, 174, 174))).toBe(173.8);
  });

  it('ignores a small change away from the target', () => {
    expect(followEstimates(createRunEstimates(174, 174, 174, 175))).toBeCloseTo(
      174,
      0,
    );
  });

  it('follows a small change towards the target', () => {
    expect(followEstimates(createRunEstimates(174, 174, 174, 173))).toBeCloseTo(
      173,
      0,
    );
  });

  it('ignores a run of two readings', () => {
    expect(followEstimates(createRunEstimates(190, 190))).toBe(170);
  });

  it.each([WALK, NO_STEPS])(
    'holds the cadence from before the slowdown when the gait becomes $gait',
    estimate => {
      const run = createRunEstimates(175, 175, 175, 175, 171, 166, 160);

      expect(followEstimates([...run, estimate, estimate])).toBeCloseTo(175, 0);
    },
  );

  it('follows a gradual acceleration', () => {
    const cadencesSpm = Array.from(
      { length: 121 },
      (_, index) => 170 + index / 10,
    );

    expect(followEstimates(createRunEstimates(...cadencesSpm))).toBeGreaterThan(
      179,
    );
  });

  it.each([-1, 0, 1])(
    'does not drift with a runner who keeps %d spm from the music',
    offsetSpm => {
      expect(measureDriftSpm(offsetSpm)).toBe(0);
    },
  );

  it.each([-2, 2])(
    'stops after two changes with a runner who keeps %d spm from the music',
    offsetSpm => {
      expect(measureDriftSpm(offsetSpm)).toBeLessThan(5);
    },
  );

  it.each([-0.5, 0, 0.5])(
    'stays near the target with a runner who keeps %d ± 2.5 spm from the music',
    offsetSpm => {
      expect(measureDriftSpm(offsetSpm, 2.5)).toBeLessThan(15);
    },
  );
});
