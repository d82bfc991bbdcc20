import type {
  ArtistChart,
  ArtistNeighbours,
} from '../../domain/neighbours/ArtistGraph';

/** A JSON pair, which is a third of the size of an object. */
export type StoredNeighbour = [artistId: string, similarity: number];

export interface NeighbourTables {
  /** The result of the last `import-listening`. It is an input of `artistNeighbours`. */
  listeningNeighbours: {
    artistId: string;
    listCount: number;
    neighbours: StoredNeighbour[];
  };
  artistNeighbours: Omit<ArtistNeighbours, 'neighbours'> & {
    neighbours: StoredNeighbour[];
  };
  artistCharts: ArtistChart;
}
