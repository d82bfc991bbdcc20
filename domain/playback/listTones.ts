import type { SwingSample } from '../../model/swing';
import { calculateSwingDuration } from '../golf/swingTempo';
import {
  countBeats,
  getBeatIntervalS,
  getBeatTimeS,
  type BeatGrid,
} from './BeatGrid';
import type { ItemPlan } from './planItem';
import type { Tone } from './Tone';

/** The cues rise through C5, G5 and C6, and the click lies above them. */
export const TONE_SOUNDS = {
  click: { frequencyHz: 1760, durationS: 0.03 },
  takeaway: { frequencyHz: 523, durationS: 0.12 },
  top: { frequencyHz: 784, durationS: 0.09 },
  impact: { frequencyHz: 1047, durationS: 0.2 },
};

/** A beat this near to the end of its grid would double the first beat of the next item. */
const END_MARGIN_S = 0.001;

export interface ToneSettings {
  isClickOn: boolean;
  /** `pauseS` is the least time from an impact to the next takeaway. */
  cues: { swing: SwingSample; pauseS: number } | null;
}

type GridTiming = Pick<BeatGrid, 'beatTimesS' | 'bpm' | 'endS'>;

/** Includes `startS` and excludes `endS`. */
interface TimeRange {
  startS: number;
  endS: number;
}

/** Returns the tones that start in `range`, in item time. Without music or cues, the click always sounds. */
export function listTones(
  { grids }: ItemPlan,
  { isClickOn, cues }: ToneSettings,
  range: TimeRange,
): Tone[] {
  return grids
    .flatMap(grid => {
      const hasClick = isClickOn || (!grid.hasMusic && !cues);
      return [
        ...(hasClick ? listClicks(grid, range) : []),
        ...(cues ? listCues(grid, cues.swing, cues.pauseS, range) : []),
      ];
    })
    .filter(({ timeS }) => timeS >= range.startS && timeS < range.endS);
}

export function listClicks(grid: GridTiming, range: TimeRange): Tone[] {
  return listBeatTimesS(grid, 1, range).map(timeS => ({
    ...TONE_SOUNDS.click,
    timeS,
  }));
}

/** Each cycle is a pause and then a swing, rounded up to whole song beats so that impact is on one. */
function listCues(
  grid: BeatGrid,
  swing: SwingSample,
  pauseS: number,
  range: TimeRange,
): Tone[] {
  const swingDurationS = calculateSwingDuration(swing);
  const songBeatCount = Math.ceil(
    (pauseS + swingDurationS) / (getBeatIntervalS(grid) * grid.songBeatStride),
  );
  return listBeatTimesS(grid, songBeatCount * grid.songBeatStride, {
    startS: Math.max(range.startS, grid.beatTimesS[0] + swingDurationS),
    endS: range.endS + swingDurationS,
  }).flatMap(impactS => [
    { ...TONE_SOUNDS.takeaway, timeS: impactS - swingDurationS },
    { ...TONE_SOUNDS.top, timeS: impactS - swing.downswingS },
    { ...TONE_SOUNDS.impact, timeS: impactS },
  ]);
}

/** Returns the beats in `range` whose index is a multiple of `stride`. */
function listBeatTimesS(
  grid: GridTiming,
  stride: number,
  range: TimeRange,
): number[] {
  const countStrides = (timeS: number): number =>
    Math.max(Math.ceil(countBeats(grid, timeS) / stride), 0);
  const startIndex = countStrides(range.startS);
  const endIndex = countStrides(Math.min(range.endS, grid.endS - END_MARGIN_S));
  return Array.from({ length: endIndex - startIndex }, (_, index) =>
    getBeatTimeS(grid, (startIndex + index) * stride),
  );
}
