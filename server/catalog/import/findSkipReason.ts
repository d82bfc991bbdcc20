import { formatArtistCredit } from '../../../domain/song/storedName';
import { MAX_SONG_TEXT_LENGTH, type Song } from '../../../model/song';

export const MIN_SONG_BPM = 20;
export const MAX_SONG_BPM = 400;

/** Returns the reason to skip a row, or null when it is usable. */
export function findSkipReason({
  title,
  artist,
  bpm,
}: Pick<Song, 'title' | 'artist' | 'bpm'>): string | null {
  // R writes a missing value as NA. Alone, it could be a real title or name.
  if (title === '' || (title === 'NA' && artist === 'NA')) {
    return 'no title';
  }
  if (/^[;\s]*$/.test(artist)) {
    return 'no artist';
  }
  if (
    Math.max(title.length, formatArtistCredit(artist).length) >
    MAX_SONG_TEXT_LENGTH
  ) {
    return `title or artist longer than ${MAX_SONG_TEXT_LENGTH} characters`;
  }
  if (bpm === 0) {
    return 'no numeric tempo';
  }
  if (bpm < MIN_SONG_BPM || bpm > MAX_SONG_BPM) {
    return `tempo outside ${MIN_SONG_BPM} to ${MAX_SONG_BPM} BPM`;
  }
  return null;
}
