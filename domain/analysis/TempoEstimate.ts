/** The confidence from which a measured tempo counts as verified. */
export const MIN_VERIFIED_CONFIDENCE = 0.5;

/** Plain data, so that it can be copied from a worker or a worklet runtime. */
export interface TempoEstimate {
  /** Unrounded. */
  bpm: number;
  /** Half or double `bpm`, whichever is more likely. */
  alternateBpm: number;
  /** Whether `alternateBpm` is likely enough that the user should hear both. */
  isOctaveUncertain: boolean;
  /** From 0 to 1. At 0 the pulse is no clearer than chance, and `bpm` is only the best guess. */
  confidence: number;
  /** Whether `confidence` is at least MIN_VERIFIED_CONFIDENCE. */
  verified: boolean;
  /** From the first audible beat to the last, at the octave of `bpm`, following any drift. */
  beatTimesS: number[];
  /** The offset of the constant grid at `bpm` that best fits the beats, less than one period. */
  firstBeatS: number;
  /** The fraction of the bars, from 0 to 1, that have an audible beat within 4 % of `bpm`. */
  steadiness: number;
  /** 3 for swing, shuffle and compound metre, which have no pulse at double `bpm`. */
  beatDivision: 2 | 3;
  durationS: number;
}
