import { getSegments } from '../domain/playlist/TempoTarget';
import { getPlayDurationS } from '../domain/playlist/trackLayout';
import type { PublicPlaylist } from '../model/playlist';
import type { Effort, Segment } from '../model/segment';
import { RADII, SPACING } from '../theme/themes';

/** Up to this range, tempos differ only by the tolerance. They get a wide scale, so that they look steady. */
const MAX_STEADY_RANGE_BPM = 8;
const STEADY_SCALE_BPM = 50;
const MIN_HEIGHT_FRACTION = 0.4;
const MAX_GAP_FRACTION = 0.25;
const EFFORT_HEIGHT_FRACTIONS: Record<Effort, number> = {
  easy: 0.35,
  steady: 0.6,
  hard: 0.85,
  allOut: 1,
};

export interface TempoBar {
  durationS: number;
  bpm: number;
  /** Replaces the tempo as the source of the bar's height and colour. */
  effort?: Effort;
}

export interface BarShape {
  path: string;
  /** From 0 for the slowest bar to at most 1. */
  level: number;
}

/** Returns a bar for each segment, or without segments for each track. */
export function getPlaylistBars(playlist: PublicPlaylist): TempoBar[] {
  const segments = getSegments(playlist);
  return segments
    ? getSegmentBars(segments)
    : playlist.tracks.map(track => ({
        durationS: getPlayDurationS(track),
        bpm: track.matchedBpm,
      }));
}

export function getSegmentBars(segments: Segment[]): TempoBar[] {
  return segments.map(({ startS, endS, bpm, effort }) => ({
    durationS: endS - startS,
    bpm,
    effort,
  }));
}

export function layOutTempoBars(
  bars: TempoBar[],
  width: number,
  height: number,
): BarShape[] {
  const tempos = bars.map(({ bpm }) => bpm);
  const minBpm = Math.min(...tempos);
  const maxBpm = Math.max(...tempos);
  const rangeBpm =
    maxBpm - minBpm > MAX_STEADY_RANGE_BPM ? maxBpm - minBpm : STEADY_SCALE_BPM;
  const totalS = bars.reduce((sumS, { durationS }) => sumS + durationS, 0);
  const gap = Math.min(SPACING.xs, (width / bars.length) * MAX_GAP_FRACTION);
  const widthPerSecond = (width - gap * (bars.length - 1)) / totalS;

  let x = 0;
  return bars.map(({ durationS, bpm, effort }) => {
    const barWidth = durationS * widthPerSecond;
    const heightFraction = effort
      ? EFFORT_HEIGHT_FRACTIONS[effort]
      : 1 - ((maxBpm - bpm) / rangeBpm) * (1 - MIN_HEIGHT_FRACTION);
    const top = (1 - heightFraction) * height;
    const path = createRoundedRectanglePath(x, top, barWidth, height - top);
    x += barWidth + gap;
    return { path, level: (bpm - minBpm) / rangeBpm };
  });
}

export function describeTempoBars(bars: TempoBar[]): string {
  const tempos = bars.map(({ bpm }) => Math.round(bpm));
  return bars.length === 0
    ? 'Empty tempo chart'
    : `Tempo chart: starts at ${tempos[0]}, peaks at ${Math.max(...tempos)} and ends at ${tempos.at(-1)} BPM`;
}

function createRoundedRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  const radius = Math.min(RADII.tag, width / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}z`
  );
}
