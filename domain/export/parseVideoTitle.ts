import type { RemoteSong } from './selectMatch';

const TOPIC_SUFFIX = ' - Topic';
const ARTIST_PREFIX = /^(.+?)\s[-–—]\s(.+)$/;
/** Describes the upload and not the recording: "(Official Music Video)", "[HD]". */
const UPLOAD_QUALIFIER =
  /\s*[([](?:(?:official|music|video|audio|lyrics?|visuali[sz]er|hd|hq|4k)\s?)+[)\]]/gi;

/**
 * Reads the song from a YouTube video. A channel named "Artist - Topic" has the label's recordings
 * under their plain titles; other channels write "Artist - Title".
 */
export function parseVideoTitle(
  videoTitle: string,
  channelTitle: string,
): Pick<RemoteSong, 'title' | 'artist' | 'isVideo'> {
  if (channelTitle.endsWith(TOPIC_SUFFIX)) {
    return {
      title: videoTitle,
      artist: channelTitle.slice(0, -TOPIC_SUFFIX.length),
      isVideo: false,
    };
  }
  const text = videoTitle.replace(UPLOAD_QUALIFIER, '');
  const [, artist = channelTitle, title = text] =
    ARTIST_PREFIX.exec(text) ?? [];
  return { title, artist, isVideo: true };
}
