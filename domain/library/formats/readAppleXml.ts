/** Reads the property list that Apple Music and iTunes export for a library or a playlist. */
import { SaxesParser } from 'saxes';
import type { ReadableFile } from '../../../model/readableFile';
import type { ProgressReporter } from '../../activity/progressReporter';
import type { LibraryEntry } from '../LibraryEntry';
import { LibraryFileError } from '../LibraryFileError';
import { readTextChunks } from '../readTextChunks';

// The number of ancestors of each element in plist > dict > dict ("Tracks") > dict > field.
const SECTION_DEPTH = 2;
const TRACK_DEPTH = 3;
const FIELD_DEPTH = 4;

const NON_MUSIC_KEYS = ['Podcast', 'Audiobook', 'Movie', 'TV Show'];

export async function readAppleXml(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const parser = new SaxesParser({ position: false });
  const entries: LibraryEntry[] = [];
  const trackFields = new Map<string, string>();
  let depth = 0;
  let text = '';
  let key = '';
  let isInTracks = false;

  function closeElement(name: string): void {
    if (name === 'key') {
      key = text.trim();
      isInTracks = depth === SECTION_DEPTH ? key === 'Tracks' : isInTracks;
    } else if (isInTracks && depth === FIELD_DEPTH && name !== 'false') {
      trackFields.set(key, text);
    } else if (isInTracks && depth === TRACK_DEPTH) {
      closeTrack();
    }
  }

  function closeTrack(): void {
    if (!NON_MUSIC_KEYS.some(nonMusicKey => trackFields.has(nonMusicKey))) {
      entries.push({
        title: trackFields.get('Name') ?? '',
        artist: trackFields.get('Artist') ?? '',
      });
    }
    trackFields.clear();
  }

  function appendText(part: string): void {
    text += part;
  }

  parser.on('opentag', ({ name }) => {
    if (depth === 0 && name !== 'plist') {
      throw new LibraryFileError('unknownXml');
    }
    depth += 1;
    text = '';
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    closeElement(name);
  });
  parser.on('error', () => {
    throw new LibraryFileError(depth === 0 ? 'unknownXml' : 'damagedFile');
  });

  await readTextChunks(file, chunk => parser.write(chunk), reportProgress);
  parser.close();
  return entries;
}
