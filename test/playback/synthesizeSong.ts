import { SAMPLE_RATE_HZ } from './RenderRequest';

export const FIRST_BEAT_S = 0.217;
export const DRONE = { frequencyHz: 440, gain: 0.08 };
export const DRUM = { frequencyHz: 1500, gain: 0.9, durationS: 0.04 };
/** The tempo rises, falls and returns once in this time. */
const DRIFT_PERIOD_S = 60;

interface SongOptions {
  bpm: number;
  durationS: number;
  /** The largest deviation from `bpm`, in either direction. */
  driftFraction?: number;
}

/** A constant drone, and a drum hit on each beat. */
export function synthesizeSong({
  bpm,
  durationS,
  driftFraction = 0,
}: SongOptions): Float32Array {
  const samples = new Float32Array(durationS * SAMPLE_RATE_HZ).map(
    (_, index) =>
      DRONE.gain * calculateSine(DRONE.frequencyHz, index / SAMPLE_RATE_HZ),
  );
  let beatS = FIRST_BEAT_S;
  while (beatS < durationS) {
    addDrumHit(samples.subarray(Math.round(beatS * SAMPLE_RATE_HZ)));
    const drift = driftFraction * calculateSine(1 / DRIFT_PERIOD_S, beatS);
    beatS += 60 / (bpm * (1 + drift));
  }
  return samples;
}

function addDrumHit(samples: Float32Array): void {
  const hitLength = DRUM.durationS * SAMPLE_RATE_HZ;
  for (let index = 0; index < Math.min(hitLength, samples.length); index++) {
    const gain = DRUM.gain * (1 - index / hitLength);
    samples[index] +=
      gain * calculateSine(DRUM.frequencyHz, index / SAMPLE_RATE_HZ);
  }
}

function calculateSine(frequencyHz: number, timeS: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeS);
}
