import type { PlaylistTarget, PublicPlaylist } from '../../model/playlist';
import type { Shape } from '../../model/tempo';
import { formatCount } from './numbers';
import { formatMinutes } from './time';

export const CURVE_NAMES: Record<Shape['curve'], string> = {
  rise: 'Rise',
  bell: 'Bell',
  fade: 'Fade',
};

/** Returns "170 BPM", "Bell 120–160" or, for segments, "75–100 BPM". */
export function formatTempoTarget({
  shape,
  segments,
  targetBpm,
}: PlaylistTarget): string {
  if (shape) {
    return `${CURVE_NAMES[shape.curve]} ${shape.startBpm}–${shape.endBpm}`;
  }
  if (segments?.length) {
    const tempos = segments.map(({ bpm }) => bpm);
    const minBpm = Math.min(...tempos);
    const maxBpm = Math.max(...tempos);
    return minBpm === maxBpm ? `${minBpm} BPM` : `${minBpm}–${maxBpm} BPM`;
  }
  return targetBpm === null ? 'Mixed tempo' : `${targetBpm} BPM`;
}

/** Returns "9 songs · 32 min". */
export function formatPlaylistLength({
  tracks,
  totalS,
}: Pick<PublicPlaylist, 'tracks' | 'totalS'>): string {
  return `${formatCount(tracks.length, 'song')} · ${formatMinutes(totalS)}`;
}
