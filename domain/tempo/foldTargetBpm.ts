import { MAX_BPM, MIN_BPM } from '../../model/tempo';

/** Returns the nearest octave of the positive `bpm` that is a valid target, rounded. */
export function foldTargetBpm(bpm: number): number {
  let foldedBpm = bpm;
  while (Math.round(foldedBpm) > MAX_BPM) {
    foldedBpm /= 2;
  }
  while (Math.round(foldedBpm) < MIN_BPM) {
    foldedBpm *= 2;
  }
  return Math.round(foldedBpm);
}
