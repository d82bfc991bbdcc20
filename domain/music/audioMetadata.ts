/** The use of music-metadata that the device and the server share. */
import {
  parseFromTokenizer,
  type IAudioMetadata,
  type ICommonTagsResult,
  type IOptions,
} from 'music-metadata';
import type { ReadableFile } from '../../model/readableFile';
import { MAX_SONG_YEAR, MIN_SONG_YEAR } from '../../model/song';
import { createFileTokenizer } from './createFileTokenizer';

/** The MP4 sample formats of FairPlay, Audible and Common Encryption. */
export const PROTECTED_CODEC_IDS = ['drms', 'aavd', 'enca'];
/** A cover is shown at its original size, also in list rows. */
export const MAX_COVER_BYTES = 2 * 1024 * 1024;
/** The iTunes rating, as an MP4 atom and as the text field of other tag formats. */
const ADVISORY_TAG_ID = /^rtng$|itunesadvisory$/i;
const EXPLICIT_ADVISORIES = [1, 4];

export interface DescriptiveTags {
  title: string;
  /** Semicolons separate several artists. */
  artist: string;
  genres: string[];
  year: number | null;
  isExplicit: boolean;
}

/** Unreadable tags count as absent, because the decoder decides whether a file is valid. */
export function parseMetadata(
  file: ReadableFile,
  options?: IOptions,
): Promise<IAudioMetadata | null> {
  return parseFromTokenizer(createFileTokenizer(file), {
    ...options,
    // The default separator, a slash, would split "AC/DC".
    id3v23Separator: ' / ',
  }).catch(() => null);
}

export function extractDescriptiveTags(
  commonTags: Partial<ICommonTagsResult>,
  nativeTags: IAudioMetadata['native'],
): DescriptiveTags {
  const { title = '', artist = '', artists = [], genres = [] } = commonTags;
  const year = commonTags.originalYear ?? commonTags.year ?? 0;
  return {
    title,
    artist: artists.length > 1 ? artists.join('; ') : artist,
    genres,
    year: year >= MIN_SONG_YEAR && year <= MAX_SONG_YEAR ? year : null,
    isExplicit: hasExplicitAdvisory(nativeTags),
  };
}

function hasExplicitAdvisory(nativeTags: IAudioMetadata['native']): boolean {
  return Object.values(nativeTags)
    .flat()
    .some(
      ({ id, value }) =>
        ADVISORY_TAG_ID.test(id) && EXPLICIT_ADVISORIES.includes(Number(value)),
    );
}
