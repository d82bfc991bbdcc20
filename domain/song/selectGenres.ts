import type { GenreId } from '../../model/genre';
import { getGenreWeights } from './getGenreWeights';
import type { SongLabels } from './songLabels';
import type { WeightedLabel } from './weighLabels';

const MAX_GENRE_COUNT = 3;
/** One reliable label reaches this weight. A mixed category or one playlist label does not. */
const MIN_GENRE_WEIGHT = 0.6;
/** A further genre needs this fraction of the strongest genre's weight. */
const MIN_RELATIVE_WEIGHT = 0.5;
/** Outweighs the labels of the artist's other songs, but not several labels of the artist. */
const OWN_LABEL_WEIGHT = 1.7;

/** Returns the genres that `evidence` supports, the strongest first. Playlists are the last resort. */
export function selectGenres(evidence: WeightedLabel[]): GenreId[] {
  const genreIds = selectStrongestGenres(
    evidence.filter(({ kind }) => kind !== 'playlist'),
  );
  return genreIds.length > 0 ? genreIds : selectStrongestGenres(evidence);
}

/** A song inherits the evidence about its main artist, and adds the labels that describe it alone. */
export function selectSongGenres(
  { song: ownLabels = [] }: SongLabels,
  artistEvidence: WeightedLabel[],
): GenreId[] {
  const ownEvidence = ownLabels.map((label): WeightedLabel => ({
    kind: 'song',
    label,
    weight: OWN_LABEL_WEIGHT,
  }));
  return selectGenres([...ownEvidence, ...artistEvidence]);
}

function selectStrongestGenres(evidence: WeightedLabel[]): GenreId[] {
  const weights = sumGenreWeights(evidence);
  const minWeight = Math.max(
    MIN_GENRE_WEIGHT,
    MIN_RELATIVE_WEIGHT * Math.max(...weights.values()),
  );
  return [...weights]
    .filter(([, weight]) => weight >= minWeight)
    .sort(
      ([firstId, first], [secondId, second]) =>
        second - first || firstId.localeCompare(secondId),
    )
    .slice(0, MAX_GENRE_COUNT)
    .map(([genreId]) => genreId);
}

function sumGenreWeights(evidence: WeightedLabel[]): Map<GenreId, number> {
  const weights = new Map<GenreId, number>();
  for (const { kind, label, weight } of evidence) {
    for (const [genreId, genreWeight] of getGenreWeights(kind, label)) {
      weights.set(genreId, (weights.get(genreId) ?? 0) + weight * genreWeight);
    }
  }
  return weights;
}
