import { generateFrames } from '../../../dev/golf/generateFrames';
import { measureClipMotion } from '../../../dev/golf/measureClipMotion';
import { scoreSwingShape } from './scoreSwingShape';
import { countVideoSamples, createVideoSignals } from './videoSignals';

const SWING = {
  kind: 'full',
  takeawayTimeS: 1,
  backswingS: 0.75,
  downswingS: 0.25,
};
const SIGNALS = createVideoSignals(
  measureClipMotion(
    generateFrames({ swings: [SWING], endTimeS: 3, fps: 30, size: 64 }),
  ),
);
const CANDIDATE = {
  backswingEndIndex: countVideoSamples(1.75),
  reversalIndex: countVideoSamples(1.75),
  impactIndex: countVideoSamples(2),
};

const calculateRelativeScore = changedSignals =>
  scoreSwingShape({ ...SIGNALS, ...changedSignals }, CANDIDATE) /
  scoreSwingShape(SIGNALS, CANDIDATE);

describe('scoreSwingShape', () => {
  it('returns 0 when the motion near the ground never stops', () => {
    const lowSpeed = SIGNALS.lowSpeed.map(() => 1);

    expect(calculateRelativeScore({ lowSpeed })).toBe(0);
  });

  it('returns a low score for a rehearsal that slows at the ball', () => {
    const speed = SIGNALS.speed.map((value, index) =>
      index < CANDIDATE.impactIndex ? value : value / 4,
    );

    expect(calculateRelativeScore({ speed })).toBeLessThan(0.1);
  });

  it("measures the descent relative to the golfer's size", () => {
    const centroid = SIGNALS.centroid.map(value => value / 2);
    const spread = SIGNALS.spread.map(value => value / 2);

    expect(calculateRelativeScore({ centroid, spread })).toBeCloseTo(1);
  });
});
