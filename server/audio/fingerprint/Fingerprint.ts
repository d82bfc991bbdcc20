/** Two parallel arrays, which are compact to store and to pass between threads. */
export interface PeakList {
  frames: Uint16Array;
  bins: Uint16Array;
}

export interface Fingerprint {
  /** The hash and the anchor frame of each landmark. They find candidates in the index. */
  landmarks: { hashes: Int32Array; frames: Uint16Array };
  /** A denser set of peaks, which verifies a candidate. */
  peaks: PeakList;
}
