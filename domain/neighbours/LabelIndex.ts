import { groupByKeys } from '../math/groupByKeys';
import type { Neighbour } from './ArtistGraph';
import type { RankedArtist } from './rankArtists';
import { selectNeighbours } from './selectNeighbours';

/** A term leads to its best-known artists only, which bounds the cost of a label such as "pop". */
const MAX_POSTING_COUNT = 400;
const COLLABORATION_WEIGHT = 0.5;
/** The era factor falls from 1 towards its minimum, by 63 % of the way in ERA_DECAY_YEARS. */
const ERA_DECAY_YEARS = 12;
const MIN_ERA_FACTOR = 0.2;
const UNKNOWN_ERA_FACTOR = 0.6;
const OTHER_LANGUAGE_FACTOR = 0.2;

interface Posting {
  artist: RankedArtist;
  weight: number;
}

/**
 * TF-IDF cosine similarity over labels and collaborations, reduced for another era or language.
 * Many artists have the same few labels, so the better known of them rank first.
 */
export class LabelIndex {
  private readonly artistCount: number;
  private readonly artistsByTerm: Map<string, RankedArtist[]>;
  private readonly postingsByTerm = new Map<string, Posting[]>();

  /** `artists` has the best known first. */
  constructor(artists: RankedArtist[]) {
    this.artistCount = artists.length;
    this.artistsByTerm = groupByKeys(artists, artist =>
      listTerms(artist).map(([term]) => term),
    );
    for (const artist of artists) {
      for (const [term, weight] of this.createUnitVector(artist)) {
        const postings = this.postingsByTerm.get(term) ?? [];
        if (postings.length < MAX_POSTING_COUNT) {
          postings.push({ artist, weight });
          this.postingsByTerm.set(term, postings);
        }
      }
    }
  }

  findNeighbours(artist: RankedArtist): Neighbour[] {
    const cosines = new Map<RankedArtist, number>();
    for (const [term, weight] of this.createUnitVector(artist)) {
      for (const posting of this.postingsByTerm.get(term) ?? []) {
        cosines.set(
          posting.artist,
          (cosines.get(posting.artist) ?? 0) + weight * posting.weight,
        );
      }
    }
    cosines.delete(artist);
    return selectNeighbours(
      [...cosines].map(([other, cosine]) => ({
        artistId: other.id,
        similarity:
          cosine *
          calculateEraFactor(artist.year, other.year) *
          (artist.language === other.language ? 1 : OTHER_LANGUAGE_FACTOR) *
          other.familiarity ** 2,
      })),
    );
  }

  private createUnitVector(artist: RankedArtist): [string, number][] {
    const vector = listTerms(artist).map(([term, weight]): [string, number] => {
      const termArtistCount = this.artistsByTerm.get(term)?.length ?? 1;
      return [term, weight * Math.log1p(this.artistCount / termArtistCount)];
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
