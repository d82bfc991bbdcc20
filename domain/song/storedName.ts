import { MAX_SONG_TEXT_LENGTH } from '../../model/song';
import { truncateText } from '../format/truncateText';
import { sanitizeSongText } from './sanitizeSongText';

/** Returns a tagged or typed title or artist as it is stored. */
export function convertToStoredName(text: string): string {
  return truncateText(sanitizeSongText(text), MAX_SONG_TEXT_LENGTH);
}

export function formatArtistCredit(artist: string): string {
  return artist.replace(/\s*;\s*/g, ', ');
}
