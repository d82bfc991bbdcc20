import type { Playlist } from '../../model/playlist';
import { listTargetBpms } from '../playlist/TempoTarget';

export const SORT_ORDERS = ['recent', 'title', 'tempo', 'length'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type Comparator = (first: Playlist, second: Playlist) => number;

export function sortPlaylists<Item extends Playlist>(
  playlists: Item[],
  order: SortOrder,
): Item[] {
  const comparePlaylists = createComparator(order);
  // The id breaks ties, so that every device shows the same order.
  return [...playlists].sort(
    (first, second) =>
      comparePlaylists(first, second) || (first.id < second.id ? -1 : 1),
  );
}

function createComparator(order: SortOrder): Comparator {
  switch (order) {
    case 'recent':
      return (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
    case 'title': {
      const collator = new Intl.Collator(undefined, { numeric: true });
      return (first, second) => collator.compare(first.title, second.title);
    }
    case 'tempo':
      return (first, second) => getPeakBpm(first) - getPeakBpm(second);
    case 'length':
      return (first, second) => first.totalS - second.totalS;
  }
}

function getPeakBpm(playlist: Playlist): number {
  return Math.max(0, ...listTargetBpms(playlist));
}
