import { LABEL_KINDS, type LabelKind, type SongLabels } from './songLabels';

const WEIGHT_BY_KIND: Record<LabelKind, number> = {
  song: 1,
  artist: 1,
  category: 0.5,
  playlist: 0.1,
};

/** Returns the weight of each label of one artist's songs. The strongest label has the weight 1. */
export function weighLabels(songs: SongLabels[]): Record<string, number> {
  const weights = new Map<string, number>();
  for (const labels of songs) {
    for (const kind of LABEL_KINDS) {
      for (const label of labels[kind] ?? []) {
        weights.set(label, (weights.get(label) ?? 0) + WEIGHT_BY_KIND[kind]);
      }
    }
  }
  const maxWeight = Math.max(...weights.values());
  return Object.fromEntries(
    [...weights].map(([label, weight]) => [label, weight / maxWeight]),
  );
}
