import fc from 'fast-check';
import { Resampler } from './Resampler';
import {
  calculateMeanPower,
  concatenateSamples,
} from '../../../domain/signal/samples';

function createSine(frequencyHz: number, rateHz: number) {
  return new Float32Array(Math.round(rateHz / 10)).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / rateHz),
  );
}

function measureErrorPower(actual: Float32Array, expected: Float32Array) {
  return calculateMeanPower(
    actual.map((sample, index) => sample - expected[index]),
  );
}

function listFrequenciesHz(startHz: number, endHz: number) {
  return Array.from(
    { length: (endHz - startHz) / 100 },
    (_, index) => startHz + 100 * index,
  );
}

/** Omits the first 100 samples, because the abrupt start of a tone contains every frequency. */
function measureGainDb(frequencyHz: number, rateHz: number) {
  const input = createSine(frequencyHz, rateHz);
  const output = new Resampler(rateHz, 11_025).resampleChunk(input);
  return (
    10 *
    Math.log10(
      calculateMeanPower(output.subarray(100)) / calculateMeanPower(input),
    )
  );
}

describe('Resampler', () => {
  it.each([8000, 11_025, 16_000, 22_050, 44_100, 48_000, 96_000])(
    'preserves the phase and level of a tone at %i Hz',
    rateHz => {
      const output = new Resampler(rateHz, 11_025).resampleChunk(
        createSine(440, rateHz),
      );

      expect(measureErrorPower(output, createSine(440, 11_025))).toBeLessThan(
        1e-3,
      );
    },
  );

  it.each([16_000, 22_050, 44_100, 48_000, 96_000])(
    'attenuates the whole stop band by 60 dB at %i Hz',
    rateHz => {
      const gainsDb = listFrequenciesHz(5600, rateHz / 2).map(frequencyHz =>
        measureGainDb(frequencyHz, rateHz),
      );

      expect(Math.max(...gainsDb)).toBeLessThan(-60);
    },
  );

  it.each([16_000, 44_100, 48_000])(
    'attenuates the pass band by less than 1 dB at %i Hz',
    rateHz => {
      const gainsDb = listFrequenciesHz(100, 4300).map(frequencyHz =>
        measureGainDb(frequencyHz, rateHz),
      );

      expect(Math.min(...gainsDb)).toBeGreaterThan(-1);
    },
  );

  it.each([44_100, 48_000])(
    'gives the same output wherever input at %i Hz is split',
    rateHz => {
      const input = createSine(440, rateHz);
      const expected = new Resampler(rateHz, 11_025).resampleChunk(input);
      const property = fc.property(fc.nat(input.length), splitIndex => {
        const resampler = new Resampler(rateHz, 11_025);
        const output = concatenateSamples([
          resampler.resampleChunk(input.subarray(0, splitIndex)),
          resampler.resampleChunk(input.subarray(splitIndex)),
        ]);
        expect(measureErrorPower(expected, output)).toBeLessThan(1e-6);
      });
      fc.assert(property, { seed: 1 });
    },
  );
});
