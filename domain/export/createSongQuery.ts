import type { Song } from '../../model/song';
import { truncateText } from '../format/truncateText';
import { parseTitle } from '../song/parseTitle';
import { listArtistNames, removeQualifiers } from './songNames';

/** Two of these fit in Spotify's limit of 250 characters. */
const MAX_FIELD_LENGTH = 100;
/** The field, phrase, alternative and exclusion operators of the services' search syntax. */
const SEARCH_OPERATORS = /[:"|*]|(?:^|\s)-+/g;

export interface SongQuery {
  title: string;
  artist: string;
}

/**
 * Keeps only the words that every service's entry for the song contains, because a search requires
 * all of its words. Returns null when the title or the artist is blank.
 */
export function createSongQuery(
  song: Pick<Song, 'title' | 'artist'>,
): SongQuery | null {
  const { versionLabel } = parseTitle(song.title);
  const title = formatField(`${removeQualifiers(song.title)} ${versionLabel}`);
  const artist = formatField(listArtistNames(song.artist)[0] ?? '').replace(
    /^the /,
    '',
  );
  return title === '' || artist === '' ? null : { title, artist };
}

/** Lower case keeps "NOT" and "OR" from being operators. */
function formatField(text: string): string {
  const words = text
    .toLowerCase()
    .replace(SEARCH_OPERATORS, ' ')
    .replace(/\s+/g, ' ');
  return truncateText(words, MAX_FIELD_LENGTH).trim();
}
