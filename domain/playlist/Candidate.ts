import type { Song } from '../../model/song';

export interface Candidate {
  song: Song;
  durationS: number;
  matchedBpm: number;
  /** The distance of `matchedBpm` from the target. */
  distanceBpm: number;
}
