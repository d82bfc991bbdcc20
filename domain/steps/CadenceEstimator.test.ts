import { describe, expect, it } from 'vitest';
import {
  createRun,
  STANDING,
  StepGenerator,
  WALKING,
} from '../../dev/steps/StepGenerator';
import { createRandom } from '../math/createRandom';
import { CadenceEstimator } from './CadenceEstimator';

const getLastReading = samples =>
  new CadenceEstimator().addSamples(samples).at(-1);
const generateSamples = (movement, durationS = 8, rateHz = 50) =>
  new StepGenerator(rateHz).generateSamples(movement, durationS);
const matchRun = cadenceSpm => ({
  gait: 'run',
  cadenceSpm: expect.closeTo(cadenceSpm, 0),
});

describe('CadenceEstimator', () => {
  it.each([140, 163.5, 181, 205])('measures a run at %d spm', cadenceSpm => {
    expect(
      getLastReading(generateSamples(createRun(cadenceSpm))),
    ).toMatchObject(matchRun(cadenceSpm));
  });

  it.each([20, 60, 400])('accepts samples at %d Hz', rateHz => {
    expect(
      getLastReading(generateSamples(createRun(170), 8, rateHz)),
    ).toMatchObject(matchRun(170));
  });

  it('counts steps when the stride has the larger amplitude', () => {
    const movement = { ...createRun(176), strideAmplitudeMPerS2: 9 };

    expect(getLastReading(generateSamples(movement))).toMatchObject(
      matchRun(176),
    );
  });

  it('counts the slower steps of a turn', () => {
    const generator = new StepGenerator();
    const turn = {
      cadenceSpm: 140,
      stepAmplitudeMPerS2: 4,
      strideAmplitudeMPerS2: 1,
    };
    const samples = [
      ...generator.generateSamples(createRun(170), 6.5),
      ...generator.generateSamples(turn, 1),
      ...generator.generateSamples(createRun(170), 2.6),
    ];

    expect(Math.abs(getLastReading(samples).cadenceSpm - 165)).toBeLessThan(
      1.5,
    );
  });

  it.each([
    ['stop', STANDING],
    ['walk', WALKING],
  ])('ignores a %s before the run', (_name, movement) => {
    const generator = new StepGenerator();
    const samples = [
      ...generator.generateSamples(movement, 6),
      ...generator.generateSamples(createRun(170), 4.1),
    ];

    expect(Math.abs(getLastReading(samples).cadenceSpm - 170)).toBeLessThan(1);
  });

  it('distinguishes a walk from a run', () => {
    expect(getLastReading(generateSamples(WALKING)).gait).toBe('walk');
  });

  it('reports no steps for strong, irregular movement', () => {
    const random = createRandom(1);
    const samples = generateSamples(STANDING, 30).map(sample => ({
      ...sample,
      accelerationMPerS2: 30 * random(),
    }));

    const gaits = new CadenceEstimator()
      .addSamples(samples)
      .map(({ gait }) => gait);

    expect(new Set(gaits)).toEqual(new Set(['none']));
  });

  it('reports a stop within 2 s', () => {
    const generator = new StepGenerator();
    const samples = [
      ...generator.generateSamples(createRun(170), 10),
      ...generator.generateSamples(STANDING, 2.1),
    ];

    expect(getLastReading(samples).gait).toBe('none');
  });

  it('returns one reading a second from the fourth second', () => {
    const readings = new CadenceEstimator().addSamples(
      generateSamples(STANDING, 8.5),
    );

    expect(readings.map(({ timeS }) => Math.round(timeS))).toEqual([
      4, 5, 6, 7, 8,
    ]);
  });

  it.each([-3600, 3600])(
    'restarts its window when the clock moves by %d s',
    offsetS => {
      const laterSamples = generateSamples(createRun(180), 4.5).map(sample => ({
        ...sample,
        timeS: sample.timeS + offsetS,
      }));

      const reading = getLastReading([
        ...generateSamples(createRun(150)),
        ...laterSamples,
      ]);

      expect(reading).toMatchObject(matchRun(180));
    },
  );

  it('ignores repeated samples', () => {
    const samples = generateSamples(createRun(170)).flatMap(sample => [
      sample,
      sample,
    ]);

    expect(getLastReading(samples)).toMatchObject(matchRun(170));
  });
});
