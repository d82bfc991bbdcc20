/** Scores from 0 to 1 that depend on songs alone, not on a slot. */
import type { Effort } from '../../model/segment';
import type { Song } from '../../model/song';
import { scaleToUnitRange } from '../math/scaleToUnitRange';
import { isSeasonalTitle } from '../song/playlistEligibility';

const NEUTRAL_SCORE = 0.5;
/** Features this far apart have nothing in common. Two random songs are about half as far. */
const MAX_FEATURE_DISTANCE = 0.5;
const MAX_YEAR_DISTANCE = 25;
const SIMILARITY_WEIGHTS = { genre: 0.4, era: 0.2, features: 0.4 };

/** Just below the score of a song without features. */
const MAX_BALLAD_SCORE = 0.45;
/** A song with less energy is a ballad, whatever its other features. */
export const MIN_WORKOUT_ENERGY = 0.46;

const EFFORT_ENERGIES: Record<Effort, number> = {
  easy: 0.55,
  steady: 0.7,
  hard: 0.85,
  allOut: 1,
};
/** Two efforts apart. With a wider limit, the other scores hide the difference between adjacent efforts. */
const MAX_EFFORT_ENERGY_DISTANCE = 0.3;

const IMITATION_TITLE =
  /\b(?:karaoke|backing track|originally performed|in the style of|parody|ringtone)\b/i;
const FRAGMENT_TITLE =
  /\b(?:medley|interlude|skit|intro|outro|reprise|overture|snippet|background score)\b/i;
const ALTERNATE_VERSION_TITLE =
  /(?:[([]|\s-\s).*\b(?:live|ao vivo|en vivo|remix|acoustic|demo|instrumental|sped up|slowed)\b/i;

export function isBallad(song: Song): boolean {
  return scoreWorkoutEnergy(song) < MAX_BALLAD_SCORE;
}

export function isNovelty({ title }: Song): boolean {
  return (
    isSeasonalTitle(title) ||
    IMITATION_TITLE.test(title) ||
    FRAGMENT_TITLE.test(title)
  );
}

export function isAlternateVersion({ title }: Song): boolean {
  return ALTERNATE_VERSION_TITLE.test(title);
}

export function hasTripleMetre({ beatsPerBar }: Song): boolean {
  return beatsPerBar === 3;
}

/** Returns how well a song suits a run or a ride. A ballad scores near 0. */
export function scoreWorkoutEnergy(song: Song): number {
  // Energy saturates, or the harshest recordings would lead every run. Low valence marks a power ballad.
  return (
    0.65 * scoreFeature(song.energy, 0.4, 0.82) +
    0.15 * scoreFeature(song.acousticness, 0.6, 0.2) +
    0.2 * scoreFeature(song.valence, 0.15, 0.5)
  );
}

export function scoreEffortFit(song: Song, effort: Effort): number {
  return scoreCloseness(
    song.energy,
    EFFORT_ENERGIES[effort],
    MAX_EFFORT_ENERGY_DISTANCE,
  );
}

/** Returns how easy the beat is to follow. */
export function scoreBeatClarity(song: Song): number {
  return scoreFeature(song.danceability, 0.25, 0.55);
}

function scoreFeature(
  value: number | null,
  zeroValue: number,
  oneValue: number,
): number {
  return value === null
    ? NEUTRAL_SCORE
    : scaleToUnitRange(value, zeroValue, oneValue);
}

/** Returns how alike two songs are in genre, era and audio features. */
export function scoreSongSimilarity(song: Song, other: Song): number {
  const featureScore =
    (scoreCloseness(song.energy, other.energy) +
      scoreCloseness(song.danceability, other.danceability) +
      scoreCloseness(song.valence, other.valence) +
      scoreCloseness(song.acousticness, other.acousticness)) /
    4;
  return (
    SIMILARITY_WEIGHTS.genre * scoreGenreOverlap(song.genres, other.genres) +
    SIMILARITY_WEIGHTS.era *
      scoreCloseness(song.year, other.year, MAX_YEAR_DISTANCE) +
    SIMILARITY_WEIGHTS.features * featureScore
  );
}

function scoreCloseness(
  value: number | null,
  otherValue: number | null,
  maxDistance = MAX_FEATURE_DISTANCE,
): number {
  return value === null || otherValue === null
    ? NEUTRAL_SCORE
    : scaleToUnitRange(Math.abs(value - otherValue), maxDistance, 0);
}

/** The cosine similarity of the two sets. */
function scoreGenreOverlap(genres: string[], otherGenres: string[]): number {
  if (genres.length === 0 || otherGenres.length === 0) {
    return NEUTRAL_SCORE;
  }
  const sharedCount = genres.filter(genre =>
    otherGenres.includes(genre),
  ).length;
  return sharedCount / Math.sqrt(genres.length * otherGenres.length);
}
