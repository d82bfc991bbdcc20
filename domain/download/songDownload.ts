import { getListenSource, type PlayableMedia } from '../playback/audioSource';

const URL_EXTENSION = /\.([a-z0-9]{2,4})(?:[?#]|$)/i;

/** The two files of a downloaded song. No index exists: a song is downloaded when both are present. */
export interface SongDownload {
  songId: string;
  url: string;
  audioFileName: string;
  /** Contains the song's Beats, or null, as JSON. */
  beatsFileName: string;
}

/** The size in bytes of each stored file, by name. */
export type FileSizes = ReadonlyMap<string, number>;

/** The audio file keeps the extension of `url`, by which the phone selects a decoder. */
export function createSongDownload(songId: string, url: string): SongDownload {
  const extension = URL_EXTENSION.exec(url)?.[1].toLowerCase() ?? 'audio';
  return {
    songId,
    url,
    audioFileName: `${songId}.${extension}`,
    beatsFileName: `${songId}.beats.json`,
  };
}

/** Returns null for a song without full audio, because a preview is never stored. */
export function findSongDownload(
  song: PlayableMedia & { songId: string },
): SongDownload | null {
  const source = getListenSource(song);
  return source && !source.isPreview
    ? createSongDownload(song.songId, source.url)
    : null;
}

export function listFileNames(download: SongDownload): string[] {
  return [download.audioFileName, download.beatsFileName];
}

export function isDownloaded(
  download: SongDownload,
  fileSizes: FileSizes,
): boolean {
  return listFileNames(download).every(name => fileSizes.has(name));
}
