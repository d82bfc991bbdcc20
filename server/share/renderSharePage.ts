import escapeHtml from 'escape-html';
import {
  formatPlaylistLength,
  formatTempoTarget,
} from '../../domain/format/playlistText';
import type { PublicPlaylist } from '../../model/playlist';
import { NOT_AVAILABLE_MESSAGE } from '../../model/share';

const PREVIEW_IMAGE_PATH = '/link-preview.png';

/** Replaces the title of `template`, the web client's HTML, with a title and Open Graph tags. */
export function renderSharePage(
  template: string,
  playlist: PublicPlaylist | null,
  pageUrl: string,
): string {
  const title = playlist?.title ?? NOT_AVAILABLE_MESSAGE;
  const properties = {
    'og:type': 'music.playlist',
    'og:site_name': 'Instep',
    'og:title': title,
    'og:description': playlist
      ? `${formatTempoTarget(playlist)} · ${formatPlaylistLength(playlist)}`
      : 'This playlist is no longer shared.',
    'og:url': pageUrl,
    'og:image': new URL(PREVIEW_IMAGE_PATH, pageUrl).href,
    'twitter:card': 'summary_large_image',
  };
  const tags = [
    `<title>${escapeHtml(title)} · Instep</title>`,
    ...Object.entries(properties).map(
      ([property, content]) =>
        `<meta property="${property}" content="${escapeHtml(content)}" />`,
    ),
  ];
  // A replacer function, because a replacement string would expand a "$&" in the title.
  return template.replace(/<title>[^<]*<\/title>/, () => tags.join('\n'));
}
