import type { Beats } from '../../model/beats';
import { clampNumber } from '../math/clampNumber';
import { findOctaveFactor } from '../tempo/findOctaveFactor';

const SECONDS_PER_MINUTE = 60;

/** A time this near to a beat counts as that beat, whatever the floating-point error. */
const BEAT_TOLERANCE = 1e-6;

/** The beats of an item, as positions in its recording. */
export interface BeatGrid {
  /** At least one, ascending. After the last, the beats continue evenly at `bpm`. */
  beatTimesS: number[];
  bpm: number;
  /** 2 for a half-time song, which has a beat on every second beat of the grid; otherwise 1. */
  songBeatStride: number;
  /** True for music whose beats are unknown, so that the grid can fall between them. */
  isPhaseUnknown: boolean;
}

export function getBeatIntervalS({ bpm }: Pick<BeatGrid, 'bpm'>): number {
  return SECONDS_PER_MINUTE / bpm;
}

/** Returns the time of a fractional `beatIndex`, which can lie outside `beatTimesS`. */
export function getBeatTimeS(beats: Beats, beatIndex: number): number {
  const { beatTimesS } = beats;
  const index = Math.floor(beatIndex);
  const knownIndex = clampNumber(index, 0, beatTimesS.length - 1);
  return (
    beatTimesS[knownIndex] +
    (beatIndex - knownIndex) * getIntervalAfterS(beats, index)
  );
}

/** The inverse of `getBeatTimeS`: the fractional number of beats from the first one to `timeS`. */
export function countBeats(beats: Beats, timeS: number): number {
  const { beatTimesS } = beats;
  const index = beatTimesS.filter(beatTimeS => beatTimeS <= timeS).length - 1;
  const knownIndex = Math.max(index, 0);
  return (
    knownIndex +
    (timeS - beatTimesS[knownIndex]) / getIntervalAfterS(beats, index)
  );
}

/** Returns the time of the first beat at or after `timeS`. */
export function findNextBeatS(beats: Beats, timeS: number): number {
  return getBeatTimeS(
    beats,
    Math.ceil(countBeats(beats, timeS) - BEAT_TOLERANCE),
  );
}

/** Returns the time of the last beat at or before `timeS`. */
export function findPreviousBeatS(beats: Beats, timeS: number): number {
  return getBeatTimeS(
    beats,
    Math.floor(countBeats(beats, timeS) + BEAT_TOLERANCE),
  );
}

/**
 * Returns the times of `beats` at the octave of `bpm`, extended by whole beats back to the start of
 * the recording. Returns null when `bpm` is unrelated to them, as a corrected tempo can be.
 */
export function fitBeatTimesS(beats: Beats, bpm: number): number[] | null {
  const factor = findOctaveFactor(beats.bpm, bpm);
  if (factor === null || beats.beatTimesS.length === 0) {
    return null;
  }
  const firstIndex = Math.ceil(countBeats(beats, 0));
  const lastIndex = beats.beatTimesS.length - 1;
  return Array.from(
    { length: Math.floor((lastIndex - firstIndex) * factor) + 1 },
    (_, index) => getBeatTimeS(beats, firstIndex + index / factor),
  );
}

function getIntervalAfterS(beats: Beats, index: number): number {
  const { beatTimesS } = beats;
  return index >= 0 && index + 1 < beatTimesS.length
    ? beatTimesS[index + 1] - beatTimesS[index]
    : getBeatIntervalS(beats);
}
