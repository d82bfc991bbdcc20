import { normalizeText } from '../../domain/song/normalizeText';
import { mergeSongLabels } from '../../domain/song/songLabels';
import type { SourceKind, SongsTable } from './CatalogTables';
import { applyCorrections } from './corrections/applyCorrections';
import { mergeAudioFields } from './mergeAudioFields';

/** From the least to the most reliable. */
const SOURCE_ORDER: SourceKind[] = ['seed', 'dump', 'import', 'ingest'];

/** Combines two descriptions of one song. The result keeps the id of `stored` and loses no known field. */
export function mergeSongRows(
  stored: SongsTable,
  incoming: SongsTable,
): SongsTable {
  const [preferred, other] = isLessReliable(incoming, stored)
    ? [stored, incoming]
    : [incoming, stored];
  return applyCorrections({
    ...preferred,
    ...mergeAudioFields(stored, incoming, preferred),
    id: stored.id,
    workKey: stored.workKey,
    corrections: stored.corrections,
    title: selectShorterTitle(preferred.title, other.title),
    artistIds: mergeLists(stored.artistIds, incoming.artistIds),
    genres: stored.genres.length > 0 ? stored.genres : incoming.genres,
    labels: mergeSongLabels(stored.labels, incoming.labels),
    searchWords: mergeLists(stored.searchWords, incoming.searchWords),
    popularity: getHigherPopularity(stored.popularity, incoming.popularity),
    explicit: stored.explicit || incoming.explicit,
    isRated: stored.isRated || incoming.isRated,
    year: getEarlierYear(stored.year, incoming.year),
    beatsPerBar: preferred.beatsPerBar ?? other.beatsPerBar,
    hasExcludedContent:
      stored.hasExcludedContent || incoming.hasExcludedContent,
    recordingId: preferred.recordingId ?? other.recordingId,
    isrc: preferred.isrc ?? other.isrc,
    energy: preferred.energy ?? other.energy,
    danceability: preferred.danceability ?? other.danceability,
    valence: preferred.valence ?? other.valence,
    acousticness: preferred.acousticness ?? other.acousticness,
    previewUrl: preferred.previewUrl ?? other.previewUrl,
    artUrl: preferred.artUrl ?? other.artUrl,
  });
}

export function getHigherPopularity(
  first: number | null,
  second: number | null,
): number | null {
  return first === null || second === null
    ? (first ?? second)
    : Math.max(first, second);
}

/** A reissue or a compilation has a later date than the song. */
function getEarlierYear(
  first: number | null,
  second: number | null,
): number | null {
  return first === null || second === null
    ? (first ?? second)
    : Math.min(first, second);
}

/** Compares the source, then the presence of audio features, then the popularity of the release. */
function isLessReliable(row: SongsTable, other: SongsTable): boolean {
  if (row.source !== other.source) {
    return (
      SOURCE_ORDER.indexOf(row.source) < SOURCE_ORDER.indexOf(other.source)
    );
  }
  if ((row.energy === null) !== (other.energy === null)) {
    return row.energy === null;
  }
  return (row.popularity ?? -1) < (other.popularity ?? -1);
}

/** Selects "Help!" over "Help! - Remastered 2009". */
function selectShorterTitle(preferred: string, other: string): string {
  return normalizeText(other).length < normalizeText(preferred).length
    ? other
    : preferred;
}

function mergeLists(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])];
}
