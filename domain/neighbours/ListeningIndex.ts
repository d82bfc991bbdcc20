import { countValues } from '../math/countValues';
import { groupByKeys } from '../math/groupByKeys';
import type { Neighbour } from './ArtistGraph';
import { selectNeighbours } from './selectNeighbours';

/** Unrelated artists often share one list. */
const MIN_SHARED_LIST_COUNT = 2;

/** Item-item cosine similarity over lists of distinct artist ids, such as playlists or listening profiles. */
export class ListeningIndex {
  private readonly listsByArtistId: Map<string, string[][]>;

  constructor(lists: string[][]) {
    this.listsByArtistId = groupByKeys(lists, artistIds => artistIds);
  }

  getArtistIds(): string[] {
    return [...this.listsByArtistId.keys()];
  }

  countLists(artistId: string): number {
    return this.listsByArtistId.get(artistId)?.length ?? 0;
  }

  findNeighbours(artistId: string): Neighbour[] {
    const lists = this.listsByArtistId.get(artistId) ?? [];
    const sharedCounts = new Map<string, number>();
    lists.forEach(list => countValues(list, sharedCounts));
    sharedCounts.delete(artistId);
    return selectNeighbours(
      [...sharedCounts]
        .filter(([, sharedCount]) => sharedCount >= MIN_SHARED_LIST_COUNT)
        .map(([otherId, sharedCount]) => ({
          artistId: otherId,
          similarity:
            sharedCount / Math.sqrt(lists.length * this.countLists(otherId)),
        })),
    );
  }
}
