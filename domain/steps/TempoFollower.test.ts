import { describe, expect, it } from 'vitest';
import { simulateFollowingRunner } from '../../dev/steps/simulateFollowingRunner';
import { calculateMean } from '../math/statistics';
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

const createSteadyRun = (cadenceSpm, durationS) =>
  createRunEstimates(...Array(durationS).fill(cadenceSpm));

/** Returns the distance of the last 10 min's mean from the initial cadence, averaged over ten seeds. */
function measureDriftSpm(runner) {
  const driftsSpm = Array.from({ length: 10 }, (_, seed) =>
    Math.abs(
      calculateMean(simulateFollowingRunner({ ...runner, seed }).slice(-600)),
    ),
  );
  return calculateMean(driftsSpm);
}

describe('TempoFollower', () => {
  it('holds the target while the runner is in step with it', () => {
    expect(followEstimates(createSteadyRun(172, 600))).toBe(170);
  });

  it('takes the cadence of a runner who is out of step', () => {
    expect(followEstimates(createRunEstimates(174, 174, 174))).toBe(174);
  });

  it('takes 90 % of a later change', () => {
    expect(followEstimates(createRunEstimates(174, 174, 174, 176))).toBeCloseTo(
      175.8,
      1,
    );
  });

  it('ignores a change within the dead band', () => {
    expect(followEstimates(createRunEstimates(174, 174, 174, 174.4))).toBe(174);
  });

  it.each([164, 171, 177, 184])(
    'settles on the cadence of a runner who changes from 174 to %d spm',
    cadenceSpm => {
      const musicSpm = followEstimates([
        ...createSteadyRun(174, 60),
        ...createSteadyRun(cadenceSpm, 3600),
      ]);

      expect(musicSpm).toBeCloseTo(cadenceSpm, 0);
    },
  );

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
});

describe('an hour with a runner who follows the music', () => {
  it.each([-2, -1, 0, 1, 2])(
    'never leaves the target at a lead of %d ± 0.5 spm',
    leadSpm => {
      const offsetsSpm = simulateFollowingRunner({
        leadSpm,
        variationSpm: 0.5,
        seed: 1,
      });

      expect(new Set(offsetsSpm)).toEqual(new Set([0]));
    },
  );

  it.each([-1, -0.5, 0, 0.5, 1])(
    'ends in step with the target at a lead of %d ± 2.5 spm',
    leadSpm => {
      expect(measureDriftSpm({ leadSpm, variationSpm: 2.5 })).toBeLessThan(2);
    },
  );

  it.each([-1, -0.5, 0, 0.5, 1])(
    "ends at the runner's own cadence at a lead of %d ± 2.5 spm",
    leadSpm => {
      expect(
        measureDriftSpm({ leadSpm, variationSpm: 2.5, initialOffsetSpm: 5 }),
      ).toBeLessThan(0.5);
    },
  );

  it('stops moving the anchor at a lead of 2 ± 0.5 spm', () => {
    expect(
      measureDriftSpm({ leadSpm: 2, variationSpm: 0.5, initialOffsetSpm: 3 }),
    ).toBeLessThan(10);
  });
});
