import { sanitizeSongText } from '../../../domain/song/sanitizeSongText';
import { parseIsrc } from '../../../domain/song/isrc';
import type { SongLabels } from '../../../domain/song/songLabels';
import type { SongInput } from '../createSongRow';
import type { Feature, Scales } from './detectScales';
import { getCell, type ColumnMap } from './mapColumns';
import {
  parseBeatsPerBar,
  parseDecimal,
  parseExplicitRating,
  parseHttpsUrl,
  parseListLiteral,
  parseRecordingId,
  parseYear,
} from './parseCells';
import { parseDuration } from './parseDuration';

/** "Dance/Electronic" is one genre of the music stores. */
const LABEL_SEPARATOR = /[,;|]|(?<!dance ?)\/|\/(?! ?electronic)/i;

/** A `track_genre` column holds Spotify's categories, several of which have misleading names. */
const LABEL_BY_CATEGORY = new Map([
  ['dub', 'dubstep'],
  ['garage', 'garage rock'],
  ['happy', 'happy hardcore'],
  ['j-dance', 'jamaican dancehall'],
  ['pop-film', 'filmi'],
  ['world-music', 'worship'],
]);

/** `bpm` is 0 when the cell is not a number. An unreadable optional cell is unknown. */
export function parseSongRecord(
  record: string[],
  columns: ColumnMap,
  scales: Scales,
): SongInput {
  const parseFeature = (feature: Feature): number | null =>
    parseFraction(
      getCell(record, columns[feature]),
      scales.maxByFeature[feature],
    );
  const popularity = parseFraction(
    getCell(record, columns.popularity),
    scales.maxPopularity,
  );
  const explicitRating = parseExplicitRating(getCell(record, columns.explicit));
  return {
    source: 'import',
    title: parseNameCell(getCell(record, columns.title)),
    artist: parseArtistCredit(getCell(record, columns.artist), scales),
    bpm: parseDecimal(getCell(record, columns.bpm)) ?? 0,
    durationS: parseDuration(
      getCell(record, columns.duration),
      scales.durationFormat,
    ),
    labels: parseLabels(record, columns),
    year: parseReleaseYear(record, columns),
    beatsPerBar: parseBeatsPerBar(getCell(record, columns.timeSignature)),
    popularity: popularity === null ? null : Math.round(popularity * 100),
    explicit: explicitRating === true,
    isRated: explicitRating !== null,
    energy: parseFeature('energy'),
    danceability: parseFeature('danceability'),
    valence: parseFeature('valence'),
    acousticness: parseFeature('acousticness'),
    speechiness: parseFeature('speechiness'),
    isrc: parseIsrc(getCell(record, columns.isrc)),
    recordingId: parseRecordingId(getCell(record, columns.recordingId)),
    previewUrl: parseHttpsUrl(getCell(record, columns.previewUrl)),
    artUrl: parseHttpsUrl(getCell(record, columns.artUrl)),
  };
}

/** Million Song Dataset tables write a comma as an underscore: "Earth_ Wind & Fire". */
function parseNameCell(cell: string): string {
  return sanitizeSongText(cell).replace(/(?<=[\p{L}\d.])_ /gu, ', ');
}

/** Returns the credit with semicolons between artists. */
function parseArtistCredit(cell: string, scales: Scales): string {
  const credit = parseNameCell(cell);
  const names = parseListLiteral(credit);
  if (names) {
    return names.join(';');
  }
  // Exportify escapes a comma inside a name.
  return scales.joinsArtistsWithCommas && !credit.includes(';')
    ? credit.replace(/(?<!\\),/g, ';').replaceAll('\\,', ',')
    : credit;
}

function parseLabels(record: string[], columns: ColumnMap): SongLabels {
  return {
    song: splitLabels(getCell(record, columns.genres)),
    artist: splitLabels(getCell(record, columns.artistGenres)),
    category: splitLabels(getCell(record, columns.category)).map(
      label => LABEL_BY_CATEGORY.get(label) ?? label,
    ),
    playlist: [
      ...splitLabels(getCell(record, columns.playlistGenre)),
      ...splitLabels(getCell(record, columns.playlistSubgenre)),
    ],
  };
}

function splitLabels(cell: string): string[] {
  return cell === ''
    ? []
    : (parseListLiteral(cell) ?? cell.split(LABEL_SEPARATOR));
}

/** A decade gives its last year, so that an exact year from another table, being earlier, replaces it. */
function parseReleaseYear(record: string[], columns: ColumnMap): number | null {
  const decade = parseYear(getCell(record, columns.decade));
  return parseYear(getCell(record, columns.year)) ?? (decade && decade + 9);
}

/** Returns the cell's value as a fraction of `maxValue`, or null outside 0 to 1. */
function parseFraction(cell: string, maxValue: number | null): number | null {
  const value = parseDecimal(cell);
  const divisor = cell.endsWith('%') ? 100 : maxValue;
  if (value === null || divisor === null || value < 0 || value > divisor) {
    return null;
  }
  return value / divisor;
}
