import escapeHtml from 'escape-html';
import {
  formatPlaylistLength,
  formatTempoTarget,
} from '../../domain/format/playlistText';
import type { PublicPlaylist } from '../../model/playlist';
import { getShareUrl, NOT_AVAILABLE_MESSAGE } from '../../model/share';

const PREVIEW_IMAGE_PATH = '/link-preview.png';

/** Replaces the title of `template`, the link page's HTML, with the tags of `playlist`. */
export function renderSharePage(
  template: string,
  playlist: PublicPlaylist | null,
  publicUrl: string,
  shareId: string,
): string {
  const pageUrl = getShareUrl(publicUrl, shareId);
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
    // The playlist then loads in parallel with the script that requests it.
    `<link rel="preload" as="fetch" crossorigin href="/share/${encodeURIComponent(shareId)}" />`,
  ];
  // A replacer function, because a replacement string would expand a "$&" in the title.
  return template.replace(/<title>[^<]*<\/title>/, () => tags.join('\n'));
}
