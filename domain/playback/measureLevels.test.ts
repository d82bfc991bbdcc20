import { measureLevels } from './measureLevels';

const SAMPLE_RATE_HZ = 8000;

/** Ten seconds of a tone. */
function createTone(amplitude) {
  return new Float32Array(10 * SAMPLE_RATE_HZ).map(
    (_, index) => amplitude * Math.sin(index),
  );
}

it('finds the sound between silent ends', () => {
  const samples = createTone(0.5)
    .fill(0, 0, 1.5 * SAMPLE_RATE_HZ)
    .fill(0, 7 * SAMPLE_RATE_HZ);

  expect(measureLevels([samples], SAMPLE_RATE_HZ)).toMatchObject({
    startS: expect.closeTo(1.5),
    endS: expect.closeTo(7),
  });
});

it('keeps an intro that is in one channel', () => {
  const left = createTone(0.5).fill(0, 0, 2 * SAMPLE_RATE_HZ);

  expect(measureLevels([left, createTone(0.5)], SAMPLE_RATE_HZ).startS).toBe(0);
});

it('brings a quiet and a loud recording to the same level', () => {
  const [quietLevel, loudLevel] = [0.1, 0.9].map(
    amplitude =>
      amplitude * measureLevels([createTone(amplitude)], SAMPLE_RATE_HZ).gain,
  );

  expect(quietLevel).toBeCloseTo(loudLevel);
});

it('does not amplify a quiet recording whose peaks would clip', () => {
  const samples = createTone(0.05).fill(1, 1000, 1100);

  expect(measureLevels([samples], SAMPLE_RATE_HZ).gain).toBe(1);
});

it('keeps the whole of a silent recording', () => {
  expect(measureLevels([createTone(0)], SAMPLE_RATE_HZ)).toMatchObject({
    startS: 0,
    endS: 10,
  });
});
