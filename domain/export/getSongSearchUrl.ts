import type { Song } from '../../model/song';
import type { StreamingService } from '../../model/streamingService';

/** For a user who has no default service. The export sheet preselects the same one. */
export const FALLBACK_SEARCH_SERVICE: StreamingService = 'spotify';

const SEARCH_URL_PREFIXES: Record<StreamingService, string> = {
  spotify: 'https://open.spotify.com/search/',
  appleMusic: 'https://music.apple.com/search?term=',
  youtubeMusic: 'https://music.youtube.com/search?q=',
};

/** Returns null for a private song, whose title must not reach a service. */
export function getSongSearchUrl(
  service: StreamingService,
  { title, artist, isPrivate }: Pick<Song, 'title' | 'artist' | 'isPrivate'>,
): string | null {
  return isPrivate
    ? null
    : SEARCH_URL_PREFIXES[service] + encodeURIComponent(`${artist} ${title}`);
}
