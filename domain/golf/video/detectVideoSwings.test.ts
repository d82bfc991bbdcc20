import { generateFrames } from '../../../dev/golf/generateFrames';
import { measureClipMotion } from '../../../dev/golf/measureClipMotion';
import { createRandom } from '../../math/createRandom';
import { convertToSwingSample } from '../DetectedSwing';
import { detectVideoSwings } from './detectVideoSwings';

const SWING = {
  kind: 'full',
  takeawayTimeS: 1,
  backswingS: 0.8,
  downswingS: 0.27,
};

const createFrames = (swing, options = {}) =>
  generateFrames({
    swings: [swing],
    endTimeS: 5,
    fps: 30,
    size: 64,
    ...options,
  });

const mapLuma = (frames, convertLuma) =>
  frames.map(frame => ({
    ...frame,
    pixels: frame.pixels.map(luma => convertLuma(luma, frame.timeS)),
  }));

const detectDurations = frames =>
  detectVideoSwings(measureClipMotion(frames)).map(convertToSwingSample);

/** Matches durations within 50 ms of those of `swing`. */
const matchDurations = swing => ({
  backswingS: expect.closeTo(swing.backswingS, 1),
  downswingS: expect.closeTo(swing.downswingS, 1),
});

describe('detectVideoSwings', () => {
  it.each([
    { fps: 30, size: 80 },
    { fps: 60, size: 128 },
  ])('measures a swing at $fps fps and $size pixels', options => {
    expect(detectDurations(createFrames(SWING, options))).toEqual([
      matchDurations(SWING),
    ]);
  });

  it.each([
    ['a left-handed swing', { ...SWING, isLeftHanded: true }],
    ['a slow swing', { ...SWING, backswingS: 1.3, downswingS: 0.45 }],
    [
      'a swing with a pause at the top',
      { ...SWING, backswingS: 1.5, pauseS: 0.7 },
    ],
  ])('measures %s', (_, swing) => {
    expect(detectDurations(createFrames(swing))).toEqual([
      matchDurations(swing),
    ]);
  });

  it('measures a swing when the camera drops frames', () => {
    const frames = createFrames(SWING, { fps: 60 }).filter(
      (_, index) => index % 7 !== 0,
    );

    expect(detectDurations(frames)).toEqual([matchDurations(SWING)]);
  });

  it('measures a swing under flickering light', () => {
    const frames = mapLuma(
      createFrames(SWING),
      (luma, timeS) =>
        luma * (0.9 + 0.08 * Math.sin(2 * Math.PI * 100 * timeS)),
    );

    expect(detectDurations(frames)).toEqual([matchDurations(SWING)]);
  });

  it('measures a swing in dim light with sensor noise', () => {
    const random = createRandom(1);
    const frames = mapLuma(
      createFrames(SWING),
      luma => luma / 3 + 5 * random(),
    );

    expect(detectDurations(frames)).toEqual([matchDurations(SWING)]);
  });

  it('returns consecutive swings in order', () => {
    const swings = [SWING, { ...SWING, takeawayTimeS: 6, backswingS: 1 }];

    expect(
      detectDurations(createFrames(SWING, { swings, endTimeS: 9 })),
    ).toEqual(swings.map(matchDurations));
  });

  it('returns no swing for a motionless golfer', () => {
    expect(detectDurations(createFrames(SWING, { swings: [] }))).toEqual([]);
  });

  it('returns no swing for the finish and the recovery', () => {
    expect(detectDurations(createFrames(SWING, { startTimeS: 2.1 }))).toEqual(
      [],
    );
  });

  it.each([0, 1, 2, 3])('returns no swing for %i frames', frameCount => {
    expect(detectDurations(createFrames(SWING).slice(0, frameCount))).toEqual(
      [],
    );
  });
});
