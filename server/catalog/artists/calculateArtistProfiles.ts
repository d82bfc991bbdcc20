import { groupByKeys } from '../../../domain/math/groupByKeys';
import { calculateQuantile } from '../../../domain/math/statistics';
import {
  calculateGenreConfidences,
  selectGenres,
  selectSongGenres,
} from '../../../domain/song/selectGenres';
import {
  weighLabels,
  type WeightedLabel,
} from '../../../domain/song/weighLabels';
import type { ArtistProfileRow, ArtistSong } from './artistProfileRepository';

const LABEL_WEIGHT_DIGIT_COUNT = 2;

/**
 * Returns the profiles of `artistIds`, and `storedSongs` in the same order with their genres and
 * work keys revised. `storedSongs` are all the songs that credit these artists.
 */
export function calculateArtistProfiles(
  artistIds: string[],
  storedSongs: ArtistSong[],
): { profiles: ArtistProfileRow[]; songs: ArtistSong[] } {
  const songs = storedSongs.map(song => ({ ...song }));
  const songsByArtistId = groupByKeys(songs, song => song.artistIds);
  const profiles: ArtistProfileRow[] = [];
  for (const id of artistIds) {
    const artistSongs = songsByArtistId.get(id) ?? [];
    const evidence = weighLabels(id, artistSongs);
    assignGenres(
      artistSongs.filter(song => song.artistIds[0] === id),
      evidence,
    );
    unifyWorkKeys(artistSongs);
    profiles.push({
      id,
      genres: selectGenres(evidence),
      genreConfidences: calculateGenreConfidences(evidence),
      labelWeights: getLabelWeights(evidence),
      year: calculateMedianYear(artistSongs),
      songCount: artistSongs.length,
    });
  }
  return { profiles, songs };
}

/** Without evidence, songs keep their genres, which release 0.1.0 stored without their labels. */
function assignGenres(songs: ArtistSong[], evidence: WeightedLabel[]): void {
  if (evidence.length === 0) {
    return;
  }
  for (const song of songs) {
    song.genres =
      song.corrections.genres ?? selectSongGenres(song.labels, evidence, song);
  }
}

/** Songs that share an artist and a title are one work, whichever artist each credits first. */
function unifyWorkKeys(artistSongs: ArtistSong[]): void {
  const songsByTitle = groupByKeys(artistSongs, song => [song.searchName]);
  for (const songs of songsByTitle.values()) {
    const [workKey] = songs.map(song => song.workKey).sort();
    for (const song of songs) {
      song.workKey = workKey;
    }
  }
}

/** A label of several kinds has its highest weight. */
function getLabelWeights(evidence: WeightedLabel[]): Record<string, number> {
  return Object.fromEntries(
    evidence
      .toSorted((first, second) => first.weight - second.weight)
      .map(({ label, weight }) => [
        label,
        Number(weight.toPrecision(LABEL_WEIGHT_DIGIT_COUNT)),
      ]),
  );
}

function calculateMedianYear(songs: ArtistSong[]): number | null {
  const years = songs.flatMap(song => song.year ?? []);
  return years.length > 0 ? Math.round(calculateQuantile(years, 0.5)) : null;
}
