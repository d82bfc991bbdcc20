/** Reads the property list that Apple Music and iTunes export for a library or a playlist. */
import type { ReadableFile } from '../../../model/readableFile';
import type { ProgressReporter } from '../../files/progressReporter';
import {
  readXmlElements,
  type XmlElement,
} from '../../files/xml/readXmlElements';
import type { LibraryEntry } from '../LibraryEntry';
import { LibraryFileError } from '../LibraryFileError';

// The number of ancestors of each element in plist > dict > dict ("Tracks") > dict > field.
const SECTION_DEPTH = 2;
const TRACK_DEPTH = 3;
const FIELD_DEPTH = 4;

const NON_MUSIC_KEYS = ['Podcast', 'Audiobook', 'Movie', 'TV Show'];

export async function readAppleXml(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<LibraryEntry[]> {
  const entries: LibraryEntry[] = [];
  const trackFields = new Map<string, string>();
  let key = '';
  let isInTracks = false;

  function openElement({ name, depth }: XmlElement): void {
    if (depth === 0 && name !== 'plist') {
      throw new LibraryFileError('unknownXml');
    }
  }

  function closeElement({ name, text, depth }: XmlElement): void {
    if (name === 'key' && depth === SECTION_DEPTH) {
      isInTracks = text === 'Tracks';
    } else if (name === 'key') {
      key = text;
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

  const { isTruncated } = await readXmlElements(
    file,
    { openElement, closeElement },
    reportProgress,
  );
  if (isTruncated) {
    throw new LibraryFileError('damagedFile');
  }
  return entries;
}
