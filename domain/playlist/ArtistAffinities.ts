/** Decides which artists a playlist draws from, before any song is read. */
import { NO_TASTE, type GenerateRequest } from '../../model/generation';
import type { Song } from '../../model/song';
import type { Random } from '../math/createRandom';
import { drawWeightedSample } from '../math/drawWeightedSample';
import type { ArtistChart } from '../neighbours/ArtistGraph';
import { drawLikedIds, findReferences } from './findReferences';
import { planGenreSample } from './planGenreSample';
import { rankSimilarArtists, type SimilarArtist } from './rankSimilarArtists';
import { selectCharts } from './selectCharts';
import type { SongSource } from './SongSource';
import { getTempoDemands } from './tempoDemands';

/** About every second well-known artist has an energetic song within 2 BPM of a running cadence. */
const ARTISTS_PER_TRACK = 10;
const MIN_ARTIST_COUNT = 160;
const MAX_ARTIST_COUNT = 3000;
/** The charts are this many times as long as the sample from them, so that playlists differ. */
const CHART_LENGTH_FACTOR = 6;
/** The artist sample grows by these factors, because few songs suit each of these tunings. */
const OVERSAMPLING = { decades: 5, hideExplicit: 2, popular: 3, obscure: 8 };

export interface ArtistAffinities {
  /** The references and their neighbours, the most similar first. */
  similarArtists: Map<string, SimilarArtist>;
  /** The artists of the playlist's styles, from 1 at the top of a chart to 0 at its end. */
  chartScores: Map<string, number>;
  /** The artists whose songs are read, in order of precedence. */
  sampledArtistIds: string[];
  /** The genres whose songs are read whatever their artist. */
  smallGenres: string[];
}

export async function findArtistAffinities(
  source: SongSource,
  request: GenerateRequest,
  seedSongs: Song[],
  random: Random,
): Promise<ArtistAffinities> {
  const { tuning, taste = NO_TASTE } = request;
  const references = await findReferences(source, request, seedSongs, random);
  const similarArtists = rankSimilarArtists(references);
  const chartKeys = selectCharts(request, references);
  const chartLength = planChartLength(request, chartKeys.length);
  const charts = await source.findCharts(chartKeys, chartLength);
  const chartScores = scoreChartArtists(charts);
  const { weightByArtistId, smallGenres } = planGenreSample(
    tuning.genres,
    charts,
    chartLength,
  );

  const artistCount = planArtistCount(request);
  const personalIds = [
    ...drawLikedIds(random, taste.likedArtistIds, artistCount / 2),
    ...[...similarArtists.keys()].slice(0, artistCount),
  ];
  // The listener's own artists may all be outside the selected genres.
  const chartArtistCount =
    tuning.genres.length > 0
      ? artistCount
      : Math.max(artistCount - personalIds.length, 0);
  // At the obscure end of the slider this is -1, which keeps the top of a chart out of the sample.
  const topBias = 1 + tuning.popularity / 50;
  const chartIds = drawWeightedSample(
    random,
    [...chartScores],
    chartArtistCount,
    ([id, score]) => (1 + score * topBias) * (weightByArtistId.get(id) ?? 1),
  ).map(([id]) => id);
  return {
    similarArtists,
    chartScores,
    sampledArtistIds: [...new Set([...personalIds, ...chartIds])],
    smallGenres,
  };
}

/** Returns the number of artists whose songs to read. */
function planArtistCount(request: GenerateRequest): number {
  const { decades, hideExplicit, popularity } = request.tuning;
  const trackCount = Math.max(
    ...getTempoDemands(request).map(demand => demand.trackCount),
  );
  const endFactor =
    popularity < 0 ? OVERSAMPLING.obscure : OVERSAMPLING.popular;
  const factor =
    endFactor ** Math.abs(popularity / 100) *
    (decades.length > 0 ? OVERSAMPLING.decades : 1) *
    (hideExplicit ? OVERSAMPLING.hideExplicit : 1);
  const baseCount = Math.max(ARTISTS_PER_TRACK * trackCount, MIN_ARTIST_COUNT);
  return Math.min(Math.round(factor * baseCount), MAX_ARTIST_COUNT);
}

function planChartLength(request: GenerateRequest, chartCount: number): number {
  // At the popular end of the slider, the sample includes every artist of the charts.
  const lengthFactor =
    CHART_LENGTH_FACTOR ** Math.min(1 - request.tuning.popularity / 100, 1);
  const totalLength = lengthFactor * planArtistCount(request);
  return Math.ceil(totalLength / Math.max(chartCount, 1));
}

function scoreChartArtists(charts: ArtistChart[]): Map<string, number> {
  const scores = new Map<string, number>();
  for (const { artistIds } of charts) {
    artistIds.forEach((id, index) =>
      scores.set(
        id,
        Math.max(scores.get(id) ?? 0, 1 - index / artistIds.length),
      ),
    );
  }
  return scores;
}
