import { generateMotion } from '../../../dev/golf/generateMotion';
import { createMotionRecorder } from './createMotionRecorder';

const SWING = {
  kind: 'full',
  takeawayTimeS: 1.5,
  backswingS: 0.8,
  downswingS: 0.27,
};
const SAMPLES = generateMotion({ swings: [SWING], endTimeS: 4 });

const omitSamples = (startTimeS, endTimeS) =>
  SAMPLES.filter(({ timeS }) => timeS < startTimeS || timeS >= endTimeS);

function recordSamples(samples, kind = 'full') {
  const recorder = createMotionRecorder(kind);
  samples.forEach(recorder.addSample);
  return recorder;
}

describe('createMotionRecorder', () => {
  it('waits for the follow-through', () => {
    expect(recordSamples(omitSamples(2.9, 4)).findSwing()).toBeNull();
  });

  it('rejects a swing that contains a gap', () => {
    expect(recordSamples(omitSamples(1.7, 2)).findSwing()).toBe('signal_gap');
  });

  it('accepts a gap before the swing', () => {
    expect(
      recordSamples(omitSamples(0.2, 0.7)).findSwing().topTimeS,
    ).toBeCloseTo(2.3, 1);
  });

  it.each([
    ['no_signal', 'full', []],
    ['signal_gap', 'full', omitSamples(2.2, 2.7)],
    ['no_movement', 'full', omitSamples(1.4, 4)],
    [
      'too_gentle',
      'full',
      generateMotion({ swings: [{ ...SWING, kind: 'putt' }], endTimeS: 4 }),
    ],
    ['too_large', 'putt', SAMPLES],
    ['unclear', 'full', omitSamples(0, 2)],
  ])('explains a miss as %s', (expectedReason, kind, samples) => {
    expect(recordSamples(samples, kind).explainMiss()).toBe(expectedReason);
  });
});
