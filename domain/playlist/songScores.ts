/** Scores from 0 to 1 that depend on a song alone, not on its slot. */
import type { Song } from '../../model/song';
import { interpolateScore } from './interpolateScore';

const FEATURES = ['energy', 'danceability', 'valence', 'acousticness'] as const;
const NEUTRAL_SCORE = 0.5;
/** Features this far apart have nothing in common. Two random songs are about half as far. */
const MAX_FEATURE_DISTANCE = 0.5;
const GENRE_SIMILARITY_SHARE = 0.4;

/** Just below the score of a song without features. */
const MAX_BALLAD_SCORE = 0.45;

const SEASONAL_TITLE =
  /\b(?:christmas|xmas|santa\b|jingle|sleigh|rudolph|reindeer|snowman|mistletoe|let it snow|winter wonderland|(?:silent|holy) night|deck the hall|drummer boy|noël|navidad|weihnacht|halloween|happy birthday)/i;
const IMITATION_TITLE =
  /\b(?:karaoke|backing track|originally performed|in the style of|parody|ringtone)\b/i;
const FRAGMENT_TITLE =
  /\b(?:medley|interlude|skit|intro|outro|reprise|overture|snippet|background score)\b/i;
const NOVELTY_TITLES = [SEASONAL_TITLE, IMITATION_TITLE, FRAGMENT_TITLE];

export function isBallad(song: Song): boolean {
  return scoreWorkoutEnergy(song) < MAX_BALLAD_SCORE;
}

export function isNovelty({ title }: Song): boolean {
  return NOVELTY_TITLES.some(pattern => pattern.test(title));
}

/** Returns the similarity to the nearest seed, so that unlike seeds each attract their own songs. */
export function scoreSeedSimilarity(
  song: Song,
  seedSongs: Song[],
): number | null {
  return seedSongs.length === 0
    ? null
    : Math.max(...seedSongs.map(seed => scoreSimilarity(song, seed)));
}

/** Returns how well a song carries a run or a ride. A ballad scores near 0. */
export function scoreWorkoutEnergy(song: Song): number {
  // Energy saturates, or the harshest recordings would lead every run. Low valence marks a power ballad.
  return (
    0.65 * scoreFeature(song.energy, 0.4, 0.82) +
    0.15 * scoreFeature(song.acousticness, 0.6, 0.2) +
    0.2 * scoreFeature(song.valence, 0.15, 0.5)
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
    : interpolateScore(value, zeroValue, oneValue);
}

function scoreSimilarity(song: Song, seed: Song): number {
  let featureScoreSum = 0;
  for (const feature of FEATURES) {
    const value = song[feature];
    const seedValue = seed[feature];
    const distance =
      value === null || seedValue === null ? null : Math.abs(value - seedValue);
    featureScoreSum += scoreFeature(distance, MAX_FEATURE_DISTANCE, 0);
  }
  return (
    GENRE_SIMILARITY_SHARE * scoreGenreOverlap(song.genres, seed.genres) +
    (1 - GENRE_SIMILARITY_SHARE) * (featureScoreSum / FEATURES.length)
  );
}

/** The cosine similarity of the two sets. */
function scoreGenreOverlap(genres: string[], seedGenres: string[]): number {
  if (genres.length === 0 || seedGenres.length === 0) {
    return NEUTRAL_SCORE;
  }
  const sharedCount = genres.filter(genre => seedGenres.includes(genre)).length;
  return sharedCount / Math.sqrt(genres.length * seedGenres.length);
}
