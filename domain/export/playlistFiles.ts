import Papa from 'papaparse';
import type { Track } from '../../model/track';
import { collapseWhitespace } from '../format/collapseWhitespace';
import { truncateText } from '../format/truncateText';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** The first four are the columns that playlist transfer tools read. */
const CSV_COLUMNS = ['title', 'artist', 'album', 'isrc', 'bpm'];
/** A spreadsheet evaluates a cell that starts with one of these characters. */
const FORMULA_PREFIX = /^[=+\-@＝＋－＠]/;
/** At four bytes per character, this stays below the 255-byte limit of file systems. */
const MAX_FILE_NAME_LENGTH = 60;

export function formatCsv(tracks: Track[]): string {
  const rows = tracks.map(({ title, artist, isrc, bpm }) =>
    [title, artist, '', isrc ?? '', bpm.toFixed(0)].map(collapseWhitespace),
  );
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([CSV_COLUMNS, ...rows], {
      quotes: true,
      escapeFormulae: FORMULA_PREFIX,
    })
  );
}

/** `getLocation` returns the URL of a track. */
export function formatM3u8(
  title: string,
  tracks: Track[],
  getLocation: (track: Track) => string,
): string {
  const lines = [
    '#EXTM3U',
    `#PLAYLIST:${title}`,
    ...tracks.flatMap(track => [
      `#EXTINF:${track.durationS},${formatSongName(track)}`,
      getLocation(track),
    ]),
  ];
  return `${lines.map(collapseWhitespace).join('\n')}\n`;
}

/** Returns one "Artist - Title" per line, safe to paste into a spreadsheet. */
export function formatSongList(tracks: Track[]): string {
  return tracks
    .map(track => formatSongName(track).replace(FORMULA_PREFIX, "'$&"))
    .join('\n');
}

export function createFileName(title: string, extension: string): string {
  const words = collapseWhitespace(
    title.replace(/[\\/:*?"<>|%#]/g, ' '),
  ).replace(/^[. ]+/, '');
  const baseName = truncateText(words, MAX_FILE_NAME_LENGTH);
  return `${baseName.trim() || 'Playlist'}.${extension}`;
}

function formatSongName({ artist, title }: Track): string {
  return collapseWhitespace(artist ? `${artist} - ${title}` : title);
}
