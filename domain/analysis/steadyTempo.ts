import { fitSlope } from '../math/fitSlope';
import {
  calculateMean,
  calculateMedian,
  calculateQuantile,
} from '../math/statistics';
import { FRAME_RATE_HZ } from './spectrogram';

/** A local tempo is measured over one bar, which may start on any beat. */
const BAR_BEAT_COUNT = 4;
export const MIN_BEAT_COUNT = BAR_BEAT_COUNT + 1;
/** The relative deviation from the median tempo within which a bar is steady. */
const STEADY_TOLERANCE = 0.04;
/** The median onset strength on the beats of a bar with an audible pulse. */
const MIN_BAR_STRENGTH = 1;

interface Bar {
  startIndex: number;
  frameCount: number;
  isAudible: boolean;
}

/**
 * Returns the mean tempo of the steady bars and their fraction of all bars, or null if no bar is
 * audible. The tracker only extrapolates through a break, so those bars are not steady.
 */
export function measureSteadyTempo(
  onsets: Float32Array,
  beatFrames: number[],
): { bpm: number; steadiness: number } | null {
  const bars = listBars(onsets, beatFrames);
  const steadyBars = selectSteadyBars(bars);
  if (steadyBars.length === 0) {
    return null;
  }
  const periodFramesByBar = groupConsecutiveBars(steadyBars).flatMap(run => {
    const periodFrames = fitPeriod(run, beatFrames);
    return run.map(() => periodFrames);
  });
  return {
    bpm: (60 * FRAME_RATE_HZ) / calculateMean(periodFramesByBar),
    steadiness: steadyBars.length / bars.length,
  };
}

function listBars(onsets: Float32Array, beatFrames: number[]): Bar[] {
  const strengths = beatFrames.map(frame => onsets[frame]);
  return beatFrames.slice(BAR_BEAT_COUNT).map((endFrame, index) => ({
    startIndex: index,
    frameCount: endFrame - beatFrames[index],
    isAudible:
      calculateMedian(strengths.slice(index, index + BAR_BEAT_COUNT)) >=
      MIN_BAR_STRENGTH,
  }));
}

function selectSteadyBars(bars: Bar[]): Bar[] {
  const audibleBars = bars.filter(({ isAudible }) => isAudible);
  const medianFrameCount = calculateQuantile(
    audibleBars.map(({ frameCount }) => frameCount),
    0.5,
  );
  return audibleBars.filter(
    ({ frameCount }) =>
      Math.abs(frameCount / medianFrameCount - 1) <= STEADY_TOLERANCE,
  );
}

function groupConsecutiveBars(bars: Bar[]): Bar[][] {
  const runs: Bar[][] = [];
  bars.forEach((bar, index) => {
    if (index === 0 || bar.startIndex > bars[index - 1].startIndex + 1) {
      runs.push([]);
    }
    runs[runs.length - 1].push(bar);
  });
  return runs;
}

/** A line through all the beats of `run` gives a period much finer than one frame. */
function fitPeriod(run: Bar[], beatFrames: number[]): number {
  const { startIndex } = run[0];
  const frames = beatFrames.slice(
    startIndex,
    startIndex + run.length + BAR_BEAT_COUNT,
  );
  return fitSlope([...frames.keys()], frames);
}
