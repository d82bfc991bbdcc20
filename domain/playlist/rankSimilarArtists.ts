import { groupByKeys } from '../math/groupByKeys';
import type { Reference } from './findReferences';

/** Keeps a reference with very few neighbours from making them outweigh all others. */
const MAX_LINK_FRACTION = 0.2;

export interface SimilarArtist {
  artistId: string;
  /** From 0 to the weight of the strongest reference, which is at most 1. */
  similarity: number;
  /** The reference that adds most to `similarity`. */
  reference: Reference;
}

/** Returns the references and then their neighbours, the most similar first. */
export function rankSimilarArtists(
  references: Reference[],
): Map<string, SimilarArtist> {
  const links = references.flatMap(listLinks).sort(compareSimilarities);
  // The Euclidean norm rewards an artist near several references, but less than a sum, with which
  // two alike references would exclude a third.
  const neighbours = [...groupByKeys(links, link => [link.artistId]).values()]
    .map(artistLinks => ({
      ...artistLinks[0],
      similarity: Math.hypot(...artistLinks.map(link => link.similarity)),
    }))
    .sort(compareSimilarities);

  const maxWeight = Math.max(...references.map(({ weight }) => weight));
  const similarArtists = new Map<string, SimilarArtist>();
  for (const artist of [
    ...references.map(reference => ({
      artistId: reference.artistId,
      similarity: reference.weight,
      reference,
    })),
    ...neighbours.map(neighbour => ({
      ...neighbour,
      similarity: (maxWeight * neighbour.similarity) / neighbours[0].similarity,
    })),
  ]) {
    if (!similarArtists.has(artist.artistId)) {
      similarArtists.set(artist.artistId, artist);
    }
  }
  return similarArtists;
}

/** Scales the similarities to the reference's weight, so that it counts the same however much data it has. */
function listLinks(reference: Reference): SimilarArtist[] {
  const { neighbours, weight } = reference;
  const similarities = neighbours.map(({ similarity }) => similarity);
  const norm = Math.max(
    Math.hypot(...similarities),
    similarities[0] / MAX_LINK_FRACTION,
  );
  return neighbours.map(({ artistId, similarity }) => ({
    artistId,
    similarity: (weight * similarity) / norm,
    reference,
  }));
}

function compareSimilarities(
  first: SimilarArtist,
  second: SimilarArtist,
): number {
  return second.similarity - first.similarity;
}
