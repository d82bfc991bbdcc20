import { LruMap } from 'toad-cache';
import type {
  ArtistChart,
  ChartKey,
} from '../../domain/neighbours/ArtistGraph';
import { MAX_CHART_LENGTH } from '../../domain/neighbours/ArtistGraphBuilder';
import type { SongSource } from '../../domain/playlist/SongSource';

const MAX_CHART_COUNT = 200;
/** The longest time for which a server keeps using the charts from before an import. */
const TTL_MS = 60_000;

type FindCharts = SongSource['findCharts'];

/** Keeps whole charts in memory, because all users' requests read the same few. A missing chart is not cached. */
export function cacheCharts(findCharts: FindCharts): FindCharts {
  const cache = new LruMap<ArtistChart>(MAX_CHART_COUNT, TTL_MS);
  return async (keys, length) => {
    // Read before the query, during which an entry can expire.
    const cachedCharts = keys.map(key => cache.get(getCacheKey(key)));
    const missingKeys = keys.filter((_key, index) => !cachedCharts[index]);
    if (missingKeys.length > 0) {
      for (const chart of await findCharts(missingKeys, MAX_CHART_LENGTH)) {
        cache.set(getCacheKey(chart), chart);
      }
    }
    return keys
      .flatMap(
        (key, index) =>
          cachedCharts[index] ?? cache.get(getCacheKey(key)) ?? [],
      )
      .map(chart => ({
        ...chart,
        artistIds: chart.artistIds.slice(0, length),
      }));
  };
}

function getCacheKey({ language, genre }: ChartKey): string {
  return `${language} ${genre}`;
}
