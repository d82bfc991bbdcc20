import fc from 'fast-check';
import { generateMotion } from '../../../dev/golf/generateMotion';
import { getSwingEvents } from '../../../dev/golf/swingModel';
import { detectMotionSwings } from './detectMotionSwings';

const FULL_SWING = {
  kind: 'full',
  takeawayTimeS: 1,
  backswingS: 0.8,
  downswingS: 0.27,
};
const PUTT = {
  kind: 'putt',
  takeawayTimeS: 1,
  backswingS: 0.7,
  downswingS: 0.35,
};

const createSamples = (swing, options = {}) =>
  generateMotion({ swings: [swing], endTimeS: 6, ...options });

/** Matches a detection whose events are within 50 ms of those of `swing`. */
const matchSwing = swing =>
  Object.fromEntries(
    Object.entries(getSwingEvents(swing)).map(([name, timeS]) => [
      name,
      expect.closeTo(timeS, 1),
    ]),
  );

describe.each([FULL_SWING, PUTT])('detectMotionSwings of kind $kind', swing => {
  it.each([
    ['regular samples', {}],
    ['uneven timestamps', { rateHz: 40, jitter: 0.9 }],
    ['a gyroscope bias', { biasRadPerS: 0.06 }],
  ])('finds the swing with %s', (_, options) => {
    expect(
      detectMotionSwings(createSamples(swing, options), swing.kind),
    ).toMatchObject([matchSwing(swing)]);
  });

  it('finds a left-handed swing', () => {
    const samples = createSamples({ ...swing, isLeftHanded: true });

    expect(detectMotionSwings(samples, swing.kind)).toMatchObject([
      matchSwing(swing),
    ]);
  });

  it('finds a slow swing', () => {
    const slowSwing = { ...swing, backswingS: 1.3, downswingS: 0.5 };

    expect(
      detectMotionSwings(createSamples(slowSwing), swing.kind),
    ).toMatchObject([matchSwing(slowSwing)]);
  });

  it('counts a pause at the top as backswing', () => {
    const pausedSwing = { ...swing, backswingS: 1.3, pauseS: 0.5 };

    expect(
      detectMotionSwings(createSamples(pausedSwing), swing.kind),
    ).toMatchObject([matchSwing(pausedSwing)]);
  });

  it('finds the swing with any grip', () => {
    const angleArbitrary = fc
      .integer({ min: 0, max: 628 })
      .map(value => value / 100);
    fc.assert(
      fc.property(angleArbitrary, angleArbitrary, (azimuth, polar) => {
        const axis = [
          Math.sin(polar) * Math.cos(azimuth),
          Math.sin(polar) * Math.sin(azimuth),
          Math.cos(polar),
        ];
        expect(
          detectMotionSwings(createSamples(swing, { axis }), swing.kind),
        ).toMatchObject([matchSwing(swing)]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('detectMotionSwings', () => {
  it('returns consecutive swings in order', () => {
    const swings = [FULL_SWING, { ...FULL_SWING, takeawayTimeS: 6 }];

    expect(
      detectMotionSwings(generateMotion({ swings, endTimeS: 10 }), 'full'),
    ).toMatchObject(swings.map(matchSwing));
  });

  it('finds one swing when the gyroscope saturates', () => {
    const samples = createSamples(FULL_SWING).map(sample => ({
      ...sample,
      rotationRadPerS: sample.rotationRadPerS.map(rate => Math.min(rate, 4.4)),
    }));

    expect(detectMotionSwings(samples, 'full')).toMatchObject([
      matchSwing(FULL_SWING),
    ]);
  });

  it('ignores repeated timestamps', () => {
    const samples = createSamples(FULL_SWING).flatMap(sample => [
      sample,
      sample,
    ]);

    expect(detectMotionSwings(samples, 'full')).toMatchObject([
      matchSwing(FULL_SWING),
    ]);
  });

  it('finds a swing after the clock is set back', () => {
    const earlierSamples = generateMotion({
      swings: [],
      startTimeS: 3600,
      endTimeS: 3601,
    });

    expect(
      detectMotionSwings(
        [...earlierSamples, ...createSamples(FULL_SWING)],
        'full',
      ),
    ).toHaveLength(1);
  });

  it('rejects periodic shaking', () => {
    const samples = generateMotion({ swings: [], endTimeS: 6 }).map(sample => ({
      ...sample,
      rotationRadPerS: [(8 + sample.timeS) * Math.sin(6 * sample.timeS), 0, 0],
    }));

    expect(detectMotionSwings(samples, 'full')).toEqual([]);
  });

  it('rejects a raised arm that then waves', () => {
    const samples = createSamples(FULL_SWING, { axis: [1, 0, 0] }).map(
      sample =>
        sample.timeS < 1.8
          ? sample
          : {
              ...sample,
              rotationRadPerS: [
                (20 - sample.timeS) * Math.sin(9 * (sample.timeS - 1.8)),
                0,
                0,
              ],
            },
    );

    expect(detectMotionSwings(samples, 'full')).toEqual([]);
  });

  it('rejects a putt during which the phone turns about another axis', () => {
    const samples = createSamples(PUTT, { axis: [1, 0, 0] }).map(sample => {
      const phaseRad = 30 * sample.timeS;
      const amplitude = sample.timeS > PUTT.takeawayTimeS ? 0.65 : 0;
      return {
        ...sample,
        rotationRadPerS: [
          sample.rotationRadPerS[0],
          amplitude * Math.sin(phaseRad),
          amplitude * Math.cos(phaseRad),
        ],
      };
    });

    expect(detectMotionSwings(samples, 'putt')).toEqual([]);
  });

  it('rejects a swing whose takeaway precedes the recording', () => {
    expect(
      detectMotionSwings(
        createSamples(FULL_SWING, { startTimeS: 1.2 }),
        'full',
      ),
    ).toEqual([]);
  });

  it('rejects a putt as a full swing', () => {
    expect(detectMotionSwings(createSamples(PUTT), 'full')).toEqual([]);
  });

  it('rejects a full swing as a putt', () => {
    expect(detectMotionSwings(createSamples(FULL_SWING), 'putt')).toEqual([]);
  });

  it.each([0, 1, 2])('returns no swing for %i samples', sampleCount => {
    expect(
      detectMotionSwings(
        createSamples(FULL_SWING).slice(0, sampleCount),
        'full',
      ),
    ).toEqual([]);
  });
});
