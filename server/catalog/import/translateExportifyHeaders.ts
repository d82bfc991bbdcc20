/** Exportify translates its headers into the user's language, and keeps the order of its columns. */

const TRACK_HEADERS = [
  'trackuri',
  'trackname',
  'artisturis',
  'artistnames',
  'albumuri',
  'albumname',
  'albumartisturis',
  'albumartistnames',
  'albumreleasedate',
  'albumimageurl',
  'discnumber',
  'tracknumber',
  'trackdurationms',
  'trackpreviewurl',
  'explicit',
  'popularity',
  'isrc',
];
/** These end the table, unless the optional album columns follow them. */
const FEATURE_HEADERS = [
  'danceability',
  'energy',
  'key',
  'loudness',
  'mode',
  'speechiness',
  'acousticness',
  'instrumentalness',
  'liveness',
  'valence',
  'tempo',
  'timesignature',
];
const ALBUM_COLUMN_COUNT = 3;
/** "Added by" and "Added at" follow the ISRC, with the optional "Is playable" and "Artist genres". */
const MIN_MIDDLE_COLUMN_COUNT = 2;
const MAX_MIDDLE_COLUMN_COUNT = 4;
const GENRE_STEM = /g[eéê]ne?r/;

/**
 * Returns the English form of the normalized `headers` of an Exportify table with audio features,
 * or an empty list for any other table.
 */
export function translateExportifyHeaders(headers: string[]): string[] {
  const middleCount = countMiddleColumns(headers);
  const isExportifyTable =
    headers[TRACK_HEADERS.length - 1] === 'isrc' &&
    headers[0].includes('uri') &&
    middleCount >= MIN_MIDDLE_COLUMN_COUNT &&
    middleCount <= MAX_MIDDLE_COLUMN_COUNT;
  if (!isExportifyTable) {
    return [];
  }
  const middleHeaders = headers
    .slice(TRACK_HEADERS.length, TRACK_HEADERS.length + middleCount)
    .map(header => (GENRE_STEM.test(header) ? 'artistgenres' : ''));
  return [...TRACK_HEADERS, ...middleHeaders, ...FEATURE_HEADERS];
}

/** Most languages keep the header "Tempo", which locates the features even when a user has added columns. */
function countMiddleColumns(headers: string[]): number {
  if (headers.includes('tempo')) {
    return (
      headers.indexOf('tempo') -
      FEATURE_HEADERS.indexOf('tempo') -
      TRACK_HEADERS.length
    );
  }
  const otherCount =
    headers.length - TRACK_HEADERS.length - FEATURE_HEADERS.length;
  return otherCount > MAX_MIDDLE_COLUMN_COUNT
    ? otherCount - ALBUM_COLUMN_COUNT
    : otherCount;
}
