/** Reads lists with one song on each line. */
import type { ProgressReporter } from '../../files/progressReporter';
import type { LibraryEntry } from '../LibraryEntry';
import { LibraryFileError } from '../LibraryFileError';
import { mapInBatches } from '../mapInBatches';

const LIST_MARKER = /^(?:\d+[.)]|[-*•])\s+/;
const LINK = /^(?:https?:\/\/|spotify:)/;
/** In order of preference. */
const SEPARATORS = [/\s[-–—]\s|\t/, /\sby\s/, /[–—]/];
/** Below this fraction of lines with a separator, the text is something other than a list of songs. */
const MIN_SONG_LINE_FRACTION = 0.5;

export async function readSongLines(
  text: string,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const lines = splitLines(text);
  const entries = await mapInBatches(
    lines,
    batch => batch.map(line => parseSongLine(line.replace(LIST_MARKER, ''))),
    reportProgress,
  );
  const songLineCount = entries.filter(({ artist }) => artist !== '').length;
  if (songLineCount < MIN_SONG_LINE_FRACTION * lines.length) {
    throw new LibraryFileError(
      LINK.test(lines[0]) ? 'linksOnly' : 'unknownText',
    );
  }
  return entries;
}

/** Returns the trimmed lines that are not empty. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}

/** The artist is the first part of `line` or, reversed, the last. It is empty when `line` has one part. */
export function parseSongLine(line: string): LibraryEntry {
  const separator = SEPARATORS.map(pattern => pattern.exec(line)?.[0]).find(
    Boolean,
  );
  const isTableRow = line.split('\t').length > 2;
  if (!separator || isTableRow) {
    return { artist: '', title: line };
  }
  const parts = line.split(separator);
  return {
    artist: parts[0],
    title: parts.slice(1).join(separator),
    reversed: {
      artist: parts[parts.length - 1],
      title: parts.slice(0, -1).join(separator),
    },
  };
}
