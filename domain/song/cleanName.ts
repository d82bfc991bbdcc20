import { MAX_SONG_TEXT_LENGTH } from '../../model/song';
import { truncateText } from '../format/truncateText';
import { cleanText } from './cleanText';

/** Returns a tagged or typed title or artist as it is stored. */
export function cleanName(text: string): string {
  return truncateText(cleanText(text), MAX_SONG_TEXT_LENGTH);
}

export function formatArtistCredit(artist: string): string {
  return artist.replace(/\s*;\s*/g, ', ');
}
