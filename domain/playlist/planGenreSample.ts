import type { ArtistChart } from '../neighbours/ArtistGraph';

/** A genre with fewer typical artists than this has only a few songs per BPM bucket. */
const MIN_LARGE_CHART_LENGTH = 75;

/** Gives each of several selected genres its part of the first sample. */
export interface GenreSample {
  /** Sampling weights that give each genre outside `smallGenres` the same total. The default is 1. */
  weightByArtistId: Map<string, number>;
  /** The genres whose typical artists have too few songs for an equal part. */
  smallGenres: string[];
}

/** `charts` are those of `genres`, truncated to `maxChartLength`. */
export function planGenreSample(
  genres: string[],
  charts: ArtistChart[],
  maxChartLength: number,
): GenreSample {
  const sample: GenreSample = { weightByArtistId: new Map(), smallGenres: [] };
  if (genres.length < 2) {
    return sample;
  }
  const genreCharts = genres.map(genre => ({
    genre,
    artistIds: charts
      .filter(chart => chart.genre === genre)
      .flatMap(chart => chart.artistIds),
  }));
  const maxArtistCount = Math.max(
    ...genreCharts.map(chart => chart.artistIds.length),
  );
  for (const { genre, artistIds } of genreCharts) {
    const weight = maxArtistCount / artistIds.length;
    if (artistIds.length < Math.min(MIN_LARGE_CHART_LENGTH, maxChartLength)) {
      sample.smallGenres.push(genre);
    } else if (weight > 1) {
      artistIds.forEach(id => sample.weightByArtistId.set(id, weight));
    }
  }
  return sample;
}
