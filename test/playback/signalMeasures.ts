import { SAMPLE_RATE_HZ } from './RenderRequest';

/** Above the test song's drone, and below its drum and every tone. */
const ONSET_THRESHOLD = 0.2;
/** A sound ends when it has stayed below ONSET_THRESHOLD for this long. */
const ONSET_SEPARATION_S = 0.05;
/** −46 dB. */
const SILENCE_THRESHOLD = 0.005;

export function findOnsetTimesS(samples: Float32Array): number[] {
  const onsetTimesS: number[] = [];
  let lastLoudTimeS = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) > ONSET_THRESHOLD) {
      const timeS = index / SAMPLE_RATE_HZ;
      if (timeS - lastLoudTimeS > ONSET_SEPARATION_S) {
        onsetTimesS.push(timeS);
      }
      lastLoudTimeS = timeS;
    }
  });
  return onsetTimesS;
}

/** Returns the mean number of events per second. */
export function calculateFrequencyHz(timesS: number[]): number {
  return (timesS.length - 1) / (timesS[timesS.length - 1] - timesS[0]);
}

/** Returns the largest distance from one of `timesS` to its nearest beat. */
export function measureMaxOffsetMs(
  timesS: number[],
  beatTimesS: number[],
): number {
  const offsetsS = timesS.map(timeS =>
    Math.min(...beatTimesS.map(beatTimeS => Math.abs(timeS - beatTimeS))),
  );
  return 1000 * Math.max(...offsetsS);
}

/** Returns the longest silence that has sound on both sides. */
export function measureLongestGapMs(samples: Float32Array): number {
  let lastSoundIndex = Infinity;
  let maxSampleCount = 0;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) > SILENCE_THRESHOLD) {
      maxSampleCount = Math.max(maxSampleCount, index - lastSoundIndex);
      lastSoundIndex = index;
    }
  });
  return (1000 * maxSampleCount) / SAMPLE_RATE_HZ;
}

/** Returns the frequency of a sine wave, from its rising zero crossings. */
export function measurePitchHz(
  samples: Float32Array,
  startS: number,
  endS: number,
): number {
  const excerpt = samples.subarray(
    startS * SAMPLE_RATE_HZ,
    endS * SAMPLE_RATE_HZ,
  );
  return calculateFrequencyHz(
    [...excerpt.keys()]
      .filter(index => excerpt[index - 1] < 0 && excerpt[index] >= 0)
      .map(index => index / SAMPLE_RATE_HZ),
  );
}
