import type { Neighbour } from './ArtistGraph';

const MAX_NEIGHBOUR_COUNT = 150;
/** An artist below this fraction of the best similarity is no neighbour. */
const MIN_RELATIVE_SIMILARITY = 0.15;
const SIMILARITY_PRECISION = 1000;

/** Returns the most similar artists, the best first. Similarities are rounded, to keep them short in storage. */
export function selectNeighbours(candidates: Neighbour[]): Neighbour[] {
  const maxSimilarity = candidates.reduce(
    (max, { similarity }) => Math.max(max, similarity),
    0,
  );
  return candidates
    .filter(
      ({ similarity }) => similarity > MIN_RELATIVE_SIMILARITY * maxSimilarity,
    )
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_NEIGHBOUR_COUNT)
    .map(({ artistId, similarity }) => ({
      artistId,
      similarity:
        Math.ceil(similarity * SIMILARITY_PRECISION) / SIMILARITY_PRECISION,
    }));
}
