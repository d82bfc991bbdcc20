import type { GenreId } from '../../model/genre';
import { getGenreWeights, type GenreWeights } from './getGenreWeights';
import { mapGenreLabel } from './mapGenreLabel';
import { matchesGenreSound, type SongSound } from './matchesGenreSound';
import type { SongLabels } from './songLabels';
import type { WeightedLabel } from './weighLabels';

const MAX_GENRE_COUNT = 3;
/** One reliable label reaches this weight. A mixed category or one playlist label does not. */
const MIN_GENRE_WEIGHT = 0.6;
/** A further genre needs this fraction of the strongest genre's weight. */
const MIN_FRACTION = 0.85;
/** The lower fractions for the genres that often go with the strongest one. */
const MIN_FRACTIONS_BY_STRONGEST_GENRE: Partial<Record<GenreId, GenreWeights>> =
  {
    rock: { punk: 0.3, indie: 0.4, folk: 0.35, metal: 0.65 },
    indie: { rock: 0.5, pop: 0.6 },
    punk: { rock: 0.4 },
    metal: { rock: 0.4 },
    dance: { electronic: 0.5, pop: 0.6 },
    electronic: { dance: 0.5 },
    soul: { pop: 0.5 },
    folk: { pop: 0.8 },
  };
/** Outweighs the labels of the artist's other songs, but not several labels of the artist. */
const OWN_LABEL_WEIGHT = 1.7;
/** Counts as this much contrary evidence, so that several labels give more confidence than one. */
const PRIOR_CONTRARY_WEIGHT = 0.5;

/** Returns the genres that `evidence` supports, the strongest first. */
export function selectGenres(evidence: WeightedLabel[]): GenreId[] {
  return selectStrongestGenres(selectEvidence(evidence));
}

/** A song inherits the evidence about its main artist where its `sound` allows, and adds its own labels. */
export function selectSongGenres(
  { song: ownLabels = [] }: SongLabels,
  artistEvidence: WeightedLabel[],
  sound: SongSound = {},
): GenreId[] {
  const ownEvidence = ownLabels.map((label): WeightedLabel => ({
    kind: 'song',
    label,
    weight: OWN_LABEL_WEIGHT,
  }));
  const ownGenreIds = ownLabels.flatMap(mapGenreLabel);
  return selectGenres([...ownEvidence, ...artistEvidence]).filter(
    genreId =>
      ownGenreIds.includes(genreId) || matchesGenreSound(sound, genreId),
  );
}

/** Returns a confidence from 0 to 1 for each genre of `selectGenres`, by its weight against the strongest rejected genre. */
export function calculateGenreConfidences(
  evidence: WeightedLabel[],
): Record<string, number> {
  const genreIds = selectGenres(evidence);
  // A category that outweighs the others is still only one source.
  const weights = sumGenreWeights(evidence, 1);
  const rejectedGenres = [...sumGenreWeights(selectEvidence(evidence))].filter(
    ([id]) => !genreIds.includes(id),
  );
  return Object.fromEntries(
    genreIds.map(genreId => {
      const weight = weights.get(genreId) ?? 0;
      const contraryWeights = rejectedGenres.map(([id, rejectedWeight]) =>
        areGenresRelated(id, genreId) ? rejectedWeight / 2 : rejectedWeight,
      );
      const contraryWeight =
        PRIOR_CONTRARY_WEIGHT + Math.max(0, ...contraryWeights);
      return [genreId, weight / (weight + contraryWeight)];
    }),
  );
}

/** Playlist labels count only when the other labels give no genre. */
function selectEvidence(evidence: WeightedLabel[]): WeightedLabel[] {
  const directEvidence = evidence.filter(({ kind }) => kind !== 'playlist');
  return selectStrongestGenres(directEvidence).length > 0
    ? directEvidence
    : evidence;
}

function areGenresRelated(first: GenreId, second: GenreId): boolean {
  return (
    Math.min(getMinFraction(first, second), getMinFraction(second, first)) <
    MIN_FRACTION
  );
}

function selectStrongestGenres(evidence: WeightedLabel[]): GenreId[] {
  const rankedGenres = [...sumGenreWeights(evidence)]
    .map(([id, weight]) => ({ id, weight }))
    .filter(({ weight }) => weight >= MIN_GENRE_WEIGHT)
    .sort(
      (first, second) =>
        second.weight - first.weight || first.id.localeCompare(second.id),
    );
  const [strongest] = rankedGenres;
  return rankedGenres
    .filter(
      ({ id, weight }) =>
        weight >= strongest.weight * getMinFraction(strongest.id, id),
    )
    .slice(0, MAX_GENRE_COUNT)
    .map(({ id }) => id);
}

function getMinFraction(strongestId: GenreId, genreId: GenreId): number {
  return (
    MIN_FRACTIONS_BY_STRONGEST_GENRE[strongestId]?.[genreId] ?? MIN_FRACTION
  );
}

function sumGenreWeights(
  evidence: WeightedLabel[],
  maxGenreWeight = Infinity,
): Map<GenreId, number> {
  const weights = new Map<GenreId, number>();
  for (const { kind, label, weight } of evidence) {
    for (const [genreId, genreWeight] of getGenreWeights(kind, label)) {
      weights.set(
        genreId,
        (weights.get(genreId) ?? 0) +
          weight * Math.min(genreWeight, maxGenreWeight),
      );
    }
  }
  return weights;
}
