import { groupByKeys } from '../math/groupByKeys';
import type { Neighbour } from './ArtistGraph';
import type { RankedArtist } from './rankArtists';
import { selectNeighbours } from './selectNeighbours';

/** A term leads to its best-known artists only, which bounds the cost of a label such as "pop". */
const MAX_POSTING_COUNT = 300;
const COLLABORATION_WEIGHT = 0.5;
/** The era factor falls from 1 towards its minimum, by 63 % of the way in ERA_DECAY_YEARS. */
const ERA_DECAY_YEARS = 12;
const MIN_ERA_FACTOR = 0.2;
const UNKNOWN_ERA_FACTOR = 0.6;
const OTHER_LANGUAGE_FACTOR = 0.2;

interface Posting {
  artistIndex: number;
  weight: number;
}

/**
 * TF-IDF cosine similarity over labels and collaborations, reduced for another era or language.
 * Many artists have the same few labels, so the better known of them rank first.
 */
export class LabelIndex {
  /** The accumulators of one query, by artist index. They are 0 between queries. */
  private readonly cosines: Float64Array;
  private readonly artistsByTerm: Map<string, RankedArtist[]>;
  private readonly postingsByTerm = new Map<string, Posting[]>();

  /** `artists` has the best known first. */
  constructor(private readonly artists: RankedArtist[]) {
    this.cosines = new Float64Array(artists.length);
    this.artistsByTerm = groupByKeys(artists, artist =>
      listTerms(artist).map(([term]) => term),
    );
    for (const [artistIndex, artist] of artists.entries()) {
      for (const [term, weight] of this.createUnitVector(artist)) {
        const postings = this.postingsByTerm.get(term) ?? [];
        if (postings.length < MAX_POSTING_COUNT) {
          postings.push({ artistIndex, weight });
          this.postingsByTerm.set(term, postings);
        }
      }
    }
  }

  findNeighbours(artist: RankedArtist): Neighbour[] {
    const { artists, cosines } = this;
    const otherIndexes: number[] = [];
    for (const [term, weight] of this.createUnitVector(artist)) {
      for (const posting of this.postingsByTerm.get(term) ?? []) {
        if (cosines[posting.artistIndex] === 0) {
          otherIndexes.push(posting.artistIndex);
        }
        cosines[posting.artistIndex] += weight * posting.weight;
      }
    }
    const candidates = otherIndexes
      .filter(index => artists[index] !== artist)
      .map(index => ({
        artistId: artists[index].id,
        similarity:
          cosines[index] * calculatePairFactor(artist, artists[index]),
      }));
    for (const index of otherIndexes) {
      cosines[index] = 0;
    }
    return selectNeighbours(candidates);
  }

  private createUnitVector(artist: RankedArtist): [string, number][] {
    const vector = listTerms(artist).map(([term, weight]): [string, number] => {
      const termArtistCount = this.artistsByTerm.get(term)?.length ?? 1;
      return [term, weight * Math.log1p(this.artists.length / termArtistCount)];
    });
    const length = Math.hypot(...vector.map(([, weight]) => weight));
    return vector.map(([term, weight]) => [term, weight / length]);
  }
}

/** An artist is among its own collaborators, so that two artists of one song share both terms. */
function listTerms({
  id,
  labelWeights,
  collaboratorIds,
}: RankedArtist): [string, number][] {
  const creditIds = collaboratorIds.length > 0 ? [id, ...collaboratorIds] : [];
  return [
    ...Object.entries(labelWeights),
    ...creditIds.map((creditId): [string, number] => [
      `credit:${creditId}`,
      COLLABORATION_WEIGHT / Math.sqrt(creditIds.length),
    ]),
  ];
}

function calculatePairFactor(
  artist: RankedArtist,
  other: RankedArtist,
): number {
  const languageFactor =
    artist.language === other.language ? 1 : OTHER_LANGUAGE_FACTOR;
  return (
    calculateEraFactor(artist.year, other.year) *
    languageFactor *
    other.familiarity ** 2
  );
}

function calculateEraFactor(
  year: number | null,
  otherYear: number | null,
): number {
  if (year === null || otherYear === null) {
    return UNKNOWN_ERA_FACTOR;
  }
  const decay = Math.exp(-Math.abs(year - otherYear) / ERA_DECAY_YEARS);
  return MIN_ERA_FACTOR + (1 - MIN_ERA_FACTOR) * decay;
}
