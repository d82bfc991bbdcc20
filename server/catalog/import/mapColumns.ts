import { translateExportifyHeaders } from './translateExportifyHeaders';

/** The header spellings of each field, in order of preference, as `normalizeHeader` returns them. */
const HEADERS_BY_FIELD = {
  title: 'trackname tracktitle songname songtitle title song name track',
  artist:
    'artistnames artistsname artistname trackartist trackartists artists artist performer',
  bpm: 'bpm tempo tempobpm tracktempo trackbpm beatsperminute beatsperminutebpm',
  duration:
    'durationms trackdurationms lengthms durations durationsec durationsecs durationseconds lengths lengthseconds durationmin durationmins durationminutes duration trackduration length tracklength lengthduration totaltime time dur',
  genres: 'genres genre musicgenre',
  artistGenres: 'artistgenres artistgenre topgenre',
  category: 'trackgenre',
  playlistGenre: 'playlistgenre',
  playlistSubgenre: 'playlistsubgenre',
  year: 'year releaseyear releasedyear releasedate albumreleasedate trackalbumreleasedate albumdate',
  decade: 'decade',
  timeSignature: 'timesignature timesig meter metre',
  popularity: 'trackpopularity songpopularity popularity songhotttnesss pop',
  explicit: 'explicit isexplicit',
  energy: 'energy nrgy',
  danceability: 'danceability dance dnce',
  valence: 'valence happiness happy val',
  acousticness: 'acousticness acoustic acous',
  speechiness: 'speechiness speech spch',
  isrc: 'isrc',
  recordingId: 'recordingmbid recordingid musicbrainzid mbid',
  previewUrl: 'previewurl trackpreviewurl songpreview',
  artUrl: 'arturl albumimageurl artworkurl coverurl imageurl',
};

export type Field = keyof typeof HEADERS_BY_FIELD;
export const FIELDS = Object.keys(HEADERS_BY_FIELD) as Field[];
export const REQUIRED_FIELDS: Field[] = ['title', 'artist', 'bpm'];

/** The header that the operator names for a field. */
export type ColumnOverrides = Partial<Record<Field, string>>;

export interface Column {
  index: number;
  /** Normalized. */
  header: string;
}
export type ColumnMap = Partial<Record<Field, Column>>;

export function mapColumns(
  headerRecord: string[],
  overrides: ColumnOverrides = {},
): ColumnMap {
  const headers = headerRecord.map(normalizeHeader);
  const translatedHeaders = translateExportifyHeaders(headers);
  const columns: ColumnMap = {};
  for (const field of FIELDS) {
    const override = overrides[field];
    const spellings = HEADERS_BY_FIELD[field].split(' ');
    const column = override
      ? findColumn(headers, [normalizeHeader(override)])
      : (findColumn(headers, spellings) ??
        findColumn(translatedHeaders, spellings));
    if (column) {
      columns[field] = column;
    }
  }
  return columns;
}

function findColumn(headers: string[], spellings: string[]): Column | null {
  const header = spellings.find(spelling => headers.includes(spelling));
  return header === undefined
    ? null
    : { index: headers.indexOf(header), header };
}

/** Returns the trimmed cell, or '' when the table or the record lacks the column. */
export function getCell(record: string[], column: Column | undefined): string {
  return column ? (record[column.index] ?? '').trim() : '';
}

export function normalizeHeader(header: string): string {
  return header
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
