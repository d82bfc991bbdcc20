import type { Track } from '../../model/track';
import { getOffsetBpm } from './tempoOffsets';
import {
  getRequiredDurationS,
  getTempoPlan,
  type TempoTarget,
} from './TempoTarget';
import { getTotalS } from './trackLayout';

/** Few songs could fill a shorter gap. */
const MIN_GAP_S = 120;
const GAP_STEP_S = 10;

/** What to do about a track that is off the curve. `insert` fills a gap before it. */
export type Repair =
  { type: 'insert'; gapS: number } | { type: 'replace' } | { type: 'remove' };

/** Decides whether tracks are on a shape at a given time. Without a shape, a track fits at any time. */
export class CurveFit {
  private readonly allowedDistancesBpm = new Map<string, number>();

  constructor(
    private readonly target: TempoTarget,
    private readonly toleranceBpm: number,
  ) {}

  /** Lets `track` be up to `distanceBpm` from the curve, even where that exceeds the tolerance. */
  allowDistance({ songId }: Track, distanceBpm: number): void {
    this.allowedDistancesBpm.set(songId, distanceBpm);
  }

  /** Returns the number of `tracks` before the first that does not fit, when they start at `startS`. */
  countFittingTracks(tracks: Track[], startS: number): number {
    if (getTempoPlan(this.target).type !== 'shape') {
      return tracks.length;
    }
    let trackStartS = startS;
    for (const [index, track] of tracks.entries()) {
      if (!this.fitsCurve(track, trackStartS)) {
        return index;
      }
      trackStartS += track.durationS;
    }
    return tracks.length;
  }

  /** Returns the repair that keeps the most tracks from `position` on, or null if that track fits. */
  planRepair(tracks: Track[], position: number): Repair | null {
    const track = tracks[position];
    const startS = getTotalS(tracks.slice(0, position));
    if (this.countFittingTracks([track], startS) === 1) {
      return null;
    }
    const laterTracks = tracks.slice(position + 1);
    const removalCount = this.countFittingTracks(laterTracks, startS);
    const replacementCount = this.countFittingTracks(
      laterTracks,
      startS + track.durationS,
    );
    const gap = this.findBestGap(tracks.slice(position), startS);
    if (gap.fittingCount > Math.max(removalCount, replacementCount)) {
      return { type: 'insert', gapS: gap.gapS };
    }
    return { type: removalCount > replacementCount ? 'remove' : 'replace' };
  }

  private findBestGap(
    tracks: Track[],
    startS: number,
  ): { gapS: number; fittingCount: number } {
    const maxGapS = getRequiredDurationS(this.target) - startS;
    let bestGap = { gapS: 0, fittingCount: 0 };
    for (let gapS = MIN_GAP_S; gapS < maxGapS; gapS += GAP_STEP_S) {
      const fittingCount = this.countFittingTracks(tracks, startS + gapS);
      if (fittingCount > bestGap.fittingCount) {
        bestGap = { gapS, fittingCount };
      }
    }
    return bestGap;
  }

  private fitsCurve(track: Track, startS: number): boolean {
    const distanceBpm = Math.abs(getOffsetBpm(this.target, track, startS));
    return (
      track.isPinned ||
      distanceBpm <= this.toleranceBpm ||
      distanceBpm <= (this.allowedDistancesBpm.get(track.songId) ?? 0)
    );
  }
}
