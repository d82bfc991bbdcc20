import { groupByKeys } from '../math/groupByKeys';
import type {
  ArtistChart,
  ArtistFeatures,
  ArtistNeighbours,
  Neighbour,
} from './ArtistGraph';
import { groupTypicalArtists } from './groupTypicalArtists';
import { LabelIndex } from './LabelIndex';
import { rankArtists, type RankedArtist } from './rankArtists';
import { selectNeighbours } from './selectNeighbours';

export const MAX_CHART_LENGTH = 2000;
/** For an artist in this many lists, listening has half of MAX_LISTENING_WEIGHT. */
const HALF_WEIGHT_LIST_COUNT = 5;
const MAX_LISTENING_WEIGHT = 0.9;

/** Derives the neighbours and the charts of a set of artists. */
export class ArtistGraphBuilder {
  /** The best known first. */
  readonly artists: RankedArtist[];
  private readonly familiarityById: Map<string, number>;
  private readonly labelIndex: LabelIndex;

  constructor(artists: ArtistFeatures[]) {
    this.artists = rankArtists(artists);
    this.familiarityById = new Map(
      this.artists.map(({ id, familiarity }) => [id, familiarity]),
    );
    this.labelIndex = new LabelIndex(this.artists);
  }

  /** Blends the neighbours by label with `listeningNeighbours`, whose weight grows with the artist's `listCount`. */
  createNeighbours(
    artist: RankedArtist,
    listeningNeighbours: Neighbour[] = [],
  ): ArtistNeighbours {
    const { id, name, language, genres, listCount } = artist;
    const listeningWeight =
      (MAX_LISTENING_WEIGHT * listCount) / (listCount + HALF_WEIGHT_LIST_COUNT);
    const similarities = new Map(
      listeningNeighbours.map(({ artistId, similarity }) => [
        artistId,
        listeningWeight *
          similarity *
          (this.familiarityById.get(artistId) ?? 0),
      ]),
    );
    for (const { artistId, similarity } of this.labelIndex.findNeighbours(
      artist,
    )) {
      similarities.set(
        artistId,
        (similarities.get(artistId) ?? 0) + (1 - listeningWeight) * similarity,
      );
    }
    const neighbours = selectNeighbours(
      [...similarities].map(([artistId, similarity]) => ({
        artistId,
        similarity,
      })),
    );
    return { artistId: id, name, language, genres, neighbours };
  }

  createCharts(): ArtistChart[] {
    return [...groupTypicalArtists(this.artists)].flatMap(
      ([genre, genreArtists]) =>
        [...groupByKeys(genreArtists, artist => [artist.language])].map(
          ([language, artists]) => ({
            language,
            genre,
            artistIds: artists.slice(0, MAX_CHART_LENGTH).map(({ id }) => id),
          }),
        ),
    );
  }
}
