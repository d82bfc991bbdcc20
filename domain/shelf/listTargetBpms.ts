import type { Playlist } from '../../model/playlist';

/** Returns the tempos that the user set: the ends of a shape, each segment's, or the one target. */
export function listTargetBpms({
  shape,
  segments,
  targetBpm,
}: Playlist): number[] {
  if (shape) {
    return [shape.startBpm, shape.endBpm];
  }
  if (segments?.length) {
    return segments.map(({ bpm }) => bpm);
  }
  return targetBpm ? [targetBpm] : [];
}
