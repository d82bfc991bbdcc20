import type { ProgressReporter } from '../../files/progressReporter';
import type { LibraryEntry } from '../LibraryEntry';
import { mapInBatches } from '../mapInBatches';
import { parseSongLine, splitLines } from './readSongLines';

const M3U_DIRECTIVE = /^\s*#EXT(?:M3U|INF)/m;
const TRACK_DIRECTIVE = /^#EXTINF:[^,]*,(.*)/;
const AUDIO_EXTENSION = /\.(?:mp3|m4a|aac|flac|ogg|opus|wav|aiff?|wma)$/im;
const TRACK_NUMBER = /^(?:\d-)?\d{1,3}(?:\.| -)? /;

/** `head` is the start of a file's text. */
export function isM3u(head: string): boolean {
  const [firstLine = ''] = splitLines(head);
  return M3U_DIRECTIVE.test(head) || AUDIO_EXTENSION.test(firstLine);
}

/** A track is named by its #EXTINF line or, where that gives no artist, by its path. */
export function readM3u(
  text: string,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  let isPathNamed = false;

  function parseLine(line: string): LibraryEntry[] {
    const label = TRACK_DIRECTIVE.exec(line)?.[1];
    if (label !== undefined) {
      const entry = parseSongLine(label);
      isPathNamed = entry.artist !== '';
      return isPathNamed ? [entry] : [];
    }
    if (line.startsWith('#')) {
      return [];
    }
    const entries = isPathNamed ? [] : [parsePath(line)];
    isPathNamed = false;
    return entries;
  }

  return mapInBatches(
    splitLines(text),
    lines => lines.flatMap(parseLine),
    reportProgress,
  );
}

/** Reads "Artist - Title.mp3" and "Artist/Album/01 Title.mp3". */
function parsePath(path: string): LibraryEntry {
  const [fileName, , artistDirectory = ''] = path.split(/[\\/]/).reverse();
  const name = fileName.replace(AUDIO_EXTENSION, '').replace(TRACK_NUMBER, '');
  return name.includes(' - ')
    ? parseSongLine(name)
    : { artist: artistDirectory, title: name };
}
