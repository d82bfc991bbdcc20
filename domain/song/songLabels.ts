import { normalizeText } from './normalizeText';

/**
 * What a label describes: the song itself, one of its artists, a streaming service's category that
 * lists it, or a playlist that contains it.
 */
export const LABEL_KINDS = ['song', 'artist', 'category', 'playlist'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

/** Detailed genre labels, such as "pop punk". A kind without labels is omitted. */
export type SongLabels = Partial<Record<LabelKind, string[]>>;

/** Returns the union of `sources`, with each label normalized. */
export function mergeSongLabels(...sources: SongLabels[]): SongLabels {
  const merged: SongLabels = {};
  for (const kind of LABEL_KINDS) {
    const labels = sources
      .flatMap(source => source[kind] ?? [])
      .map(normalizeText)
      .filter(label => label !== '');
    if (labels.length > 0) {
      merged[kind] = [...new Set(labels)];
    }
  }
  return merged;
}
