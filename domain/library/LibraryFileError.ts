import { ApiError } from '../../model/errors';
import { MAX_LIBRARY_SONG_COUNT } from '../../model/library';
import { formatCount } from '../format/numbers';

/** Apple's XML takes about 1.6 kB a song, and is parsed as a stream. */
export const MAX_XML_SIZE_MB = 100;
/** The other formats are held in memory. */
export const MAX_LIBRARY_FILE_SIZE_MB = 30;

const MESSAGES = {
  emptyFile: 'This file is empty. Export it again.',
  notUtf8Text:
    'This file isn’t UTF-8 text. Choose a .json, .xml, .csv, .txt or .m3u export, or save yours as UTF-8.',
  unknownJson:
    'This .json file isn’t a Spotify library. Choose YourLibrary.json or Playlist1.json.',
  unknownXml:
    'This file isn’t a music library. Tap your service to see which file to choose.',
  unknownText:
    'This isn’t a list of songs. It needs a title and an artist column, or one “Artist - Title” on each line.',
  linksOnly:
    'These are links, and Instep needs names. Put one “Artist - Title” on each line.',
  damagedFile: 'This file is damaged or incomplete. Export it again.',
  noSongs: 'No song in this list has both a title and an artist.',
  unreadableArchive:
    'This zip is damaged, too big or has a password. Unpack it and choose the list of songs inside.',
  noSongsInArchive:
    'This zip has no list of songs in it. Check that the export includes your library or playlists.',
  fileTooLarge: `This file is too big. The limit is ${MAX_LIBRARY_FILE_SIZE_MB} MB, or ${MAX_XML_SIZE_MB} MB for an Apple Music library.`,
  tooManySongs: `An import holds up to ${formatCount(MAX_LIBRARY_SONG_COUNT, 'song')}. Export a part of your library, such as your favourites.`,
  noMatches:
    'Instep doesn’t have any of these songs or artists yet, so nothing was added.',
};

type FailureReason = keyof typeof MESSAGES;

/** A library that cannot be imported. `message` is written for the user. */
export class LibraryFileError extends ApiError {
  constructor(readonly reason: FailureReason) {
    super('unsupported_media', MESSAGES[reason]);
    this.name = 'LibraryFileError';
  }
}
