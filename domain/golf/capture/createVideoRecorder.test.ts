import { generateFrames } from '../../../dev/golf/generateFrames';
import { createVideoRecorder } from './createVideoRecorder';

const SWING = {
  kind: 'full',
  takeawayTimeS: 1,
  backswingS: 0.75,
  downswingS: 0.25,
};

function recordFrames(options) {
  const recorder = createVideoRecorder();
  generateFrames({
    swings: [SWING],
    endTimeS: 4,
    fps: 30,
    size: 64,
    ...options,
  }).forEach(recorder.addSample);
  return recorder;
}

describe('createVideoRecorder', () => {
  it('returns no swing while a later one could outscore it', () => {
    expect(recordFrames({ endTimeS: 2.9 }).findSwing()).toBeNull();
  });

  it('returns the swing one second after impact', () => {
    expect(recordFrames({ endTimeS: 3.1 }).findSwing().impactTimeS).toBeCloseTo(
      2,
      1,
    );
  });

  it.each([
    ['no_signal', { endTimeS: 0 }],
    ['no_movement', { swings: [] }],
    ['unclear', { startTimeS: 2.1 }],
  ])('explains a miss as %s', (expectedReason, options) => {
    expect(recordFrames(options).explainMiss()).toBe(expectedReason);
  });
});
