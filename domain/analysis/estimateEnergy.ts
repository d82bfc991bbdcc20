import { scaleToUnitRange } from '../math/scaleToUnitRange';
import { calculateMeanPower } from '../signal/samples';

/** The RMS level of a quiet acoustic recording and of a loud master. */
const LEVEL_RANGE_DB = [-30, -10];
/** The level of the first difference relative to the signal, for a dull and for a bright mix. */
const BRIGHTNESS_RANGE_DB = [-16, -4];

/** Returns a heuristic from 0 to 1 for perceived intensity: the mean of loudness and brightness. */
export function estimateEnergy(samples: Float32Array): number {
  const power = calculateMeanPower(samples);
  if (power === 0) {
    return 0;
  }
  const loudness = scalePower(power, LEVEL_RANGE_DB);
  const brightness = scalePower(
    calculateDifferencePower(samples) / power,
    BRIGHTNESS_RANGE_DB,
  );
  return (loudness + brightness) / 2;
}

function calculateDifferencePower(samples: Float32Array): number {
  let sum = 0;
  for (let index = 1; index < samples.length; index++) {
    const difference = samples[index] - samples[index - 1];
    sum += difference * difference;
  }
  return sum / samples.length;
}

function scalePower(power: number, [minDb, maxDb]: number[]): number {
  return scaleToUnitRange(10 * Math.log10(power), minDb, maxDb);
}
