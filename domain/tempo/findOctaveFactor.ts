/** Two tempos that differ by less than this fraction describe the same beats. */
const TEMPO_TOLERANCE = 0.04;

/** Returns the power of two that takes `measuredBpm` to `bpm`, or null when the two are unrelated. */
export function findOctaveFactor(
  measuredBpm: number,
  bpm: number,
): number | null {
  const factor = 2 ** Math.round(Math.log2(bpm / measuredBpm));
  return Math.abs(bpm / (measuredBpm * factor) - 1) <= TEMPO_TOLERANCE
    ? factor
    : null;
}

/** Returns `bpm`, its half or its double, whichever needs the smallest change of rate to reach `targetBpm`. */
export function findNearestOctave(bpm: number, targetBpm: number): number {
  const octaveCount = Math.round(Math.log2(targetBpm / bpm));
  return bpm * 2 ** Math.sign(octaveCount);
}
