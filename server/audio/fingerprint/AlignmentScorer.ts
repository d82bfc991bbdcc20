import type { PeakList } from './Fingerprint';

/** Above the best score of a wrong song, which `npm run bench -- identify` prints. */
export const MIN_MATCH_SCORE = 25;

/** The frames of a clip and of a song start at different instants. */
const FRAME_SHIFTS = [-1, 0, 1];

/** Scores how well the peaks of a song coincide with those of one clip. */
export class AlignmentScorer {
  /** The bins of the clip's peaks within one frame of each frame. */
  private readonly binsByFrame = new Map<number, Set<number>>();
  /** The fraction of the clip's peaks in each bin. */
  private readonly fractionByBin = new Map<number, number>();

  constructor({ frames, bins }: PeakList) {
    bins.forEach((bin, index) => {
      this.fractionByBin.set(
        bin,
        (this.fractionByBin.get(bin) ?? 0) + 1 / bins.length,
      );
      for (const shift of FRAME_SHIFTS) {
        const frame = frames[index] + shift;
        this.binsByFrame.set(
          frame,
          (this.binsByFrame.get(frame) ?? new Set<number>()).add(bin),
        );
      }
    });
  }

  /**
   * Returns the Poisson log-likelihood ratio of the coinciding peaks when the clip starts at
   * `offsetFrames` in the song. The expected count allows for a shared key and rhythm.
   */
  scoreAlignment({ frames, bins }: PeakList, offsetFrames: number): number {
    let matchCount = 0;
    let expectedCount = 0;
    for (let index = 0; index < frames.length; index++) {
      const clipBins = this.binsByFrame.get(frames[index] - offsetFrames);
      if (clipBins) {
        const binFraction = this.fractionByBin.get(bins[index]) ?? 0;
        expectedCount += 1 - Math.exp(-clipBins.size * binFraction);
        matchCount += Number(clipBins.has(bins[index]));
      }
    }
    return matchCount > expectedCount
      ? matchCount * Math.log(matchCount / expectedCount) -
          matchCount +
          expectedCount
      : 0;
  }
}
