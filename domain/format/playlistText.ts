import type { PlaylistTarget, PublicPlaylist } from '../../model/playlist';
import type { Shape } from '../../model/tempo';
import { getTempoPlan, listTargetBpms } from '../playlist/TempoTarget';
import { formatCount } from './numbers';
import { formatMinutes } from './time';

export const CURVE_NAMES: Record<Shape['curve'], string> = {
  rise: 'Rise',
  bell: 'Bell',
  fade: 'Fade',
};

/** Returns "170 BPM", "Bell 120–160" or, for segments, "75–100 BPM". */
export function formatTempoTarget(target: PlaylistTarget): string {
  const plan = getTempoPlan(target);
  if (plan.type === 'shape') {
    const { curve, startBpm, endBpm } = plan.shape;
    return `${CURVE_NAMES[curve]} ${startBpm}–${endBpm}`;
  }
  const bpms = listTargetBpms(target);
  return bpms.length === 0 ? 'Mixed tempo' : `${formatBpmRange(bpms)} BPM`;
}

/** Returns "162–178", or "170" when all `bpms` are equal. */
export function formatBpmRange(bpms: number[]): string {
  const minBpm = Math.min(...bpms);
  const maxBpm = Math.max(...bpms);
  return minBpm === maxBpm ? String(minBpm) : `${minBpm}–${maxBpm}`;
}

/** Returns "9 songs · 32 min". */
export function formatPlaylistLength({
  tracks,
  totalS,
}: Pick<PublicPlaylist, 'tracks' | 'totalS'>): string {
  return `${formatCount(tracks.length, 'song')} · ${formatMinutes(totalS)}`;
}
