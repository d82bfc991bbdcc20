/** Plain data, so that it can be copied from a worker or a worklet runtime. */
export interface TempoEstimate {
  /** Unrounded. */
  bpm: number;
  /** Half or double `bpm`, whichever is more likely. */
  alternateBpm: number;
  /** Whether `alternateBpm` is likely enough that the user should hear both. */
  isOctaveUncertain: boolean;
  /** From 0 to 1. */
  confidence: number;
  /** Whether `confidence` is at least MIN_VERIFIED_CONFIDENCE. */
  verified: boolean;
  /** Every beat at the octave of `bpm`, ascending. The beats follow the performance's drift. */
  beatTimesS: number[];
  /** The offset of the constant grid at `bpm` that best fits the beats, less than one period. */
  firstBeatS: number;
  /** The fraction of the recording, from 0 to 1, whose local tempo is within 4 % of `bpm`. */
  steadiness: number;
  /** 3 for swing, shuffle and compound metre, which have no pulse at double `bpm`. */
  subdivision: 2 | 3;
  durationS: number;
}
