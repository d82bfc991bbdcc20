import { Buffer } from 'buffer';
import {
  parseFromTokenizer,
  selectCover,
  type IAudioMetadata,
  type IOptions,
} from 'music-metadata';
import type { ReadableFile } from '../../model/readableFile';
import { createFileTokenizer } from './createFileTokenizer';

/** The MP4 sample formats of FairPlay, Audible and Common Encryption. */
const PROTECTED_CODEC_IDS = ['drms', 'aavd', 'enca'];
/** The iTunes rating, as an MP4 atom and as the text field of other tag formats. */
const ADVISORY_TAG_ID = /^rtng$|itunesadvisory$/i;
const EXPLICIT_ADVISORIES = [1, 4];
const MAX_COVER_BYTES = 2 * 1024 * 1024;

export interface SongTags {
  title: string;
  artist: string;
  genres: string[];
  year: number | null;
  isExplicit: boolean;
  bpm: number | null;
  durationS: number | null;
  /** Of all channels together. 0 when unknown. */
  sampleCount: number;
  isProtected: boolean;
}

const EMPTY_TAGS: SongTags = {
  title: '',
  artist: '',
  genres: [],
  year: null,
  isExplicit: false,
  bpm: null,
  durationS: null,
  sampleCount: 0,
  isProtected: false,
};

/** Reads only the ranges of `file` that hold its tags and headers. */
export async function readSongTags(file: ReadableFile): Promise<SongTags> {
  const metadata = await parseMetadata(file, {
    skipCovers: true,
    duration: true,
    estimateDuration: true,
  });
  if (!metadata) {
    return EMPTY_TAGS;
  }
  const { common, format } = metadata;
  const { title = '', artist = '', artists = [], genres = [] } = common;
  const { duration = 0, sampleRate = 0, numberOfChannels = 0 } = format;
  return {
    title,
    artist: artists.length > 1 ? artists.join('; ') : artist,
    genres,
    year: common.originalYear ?? common.year ?? null,
    isExplicit: hasExplicitAdvisory(metadata),
    bpm: common.bpm ?? null,
    durationS: duration > 0 ? duration : null,
    sampleCount: duration * sampleRate * numberOfChannels,
    isProtected: format.trackInfo.some(({ codecId = '' }) =>
      PROTECTED_CODEC_IDS.includes(codecId),
    ),
  };
}

/** Returns the embedded cover as a data URI. */
export async function readCoverUri(file: ReadableFile): Promise<string | null> {
  const metadata = await parseMetadata(file, { skipPostHeaders: true });
  const cover = selectCover(metadata?.common.picture);
  return cover && cover.data.length <= MAX_COVER_BYTES
    ? `data:${cover.format};base64,${Buffer.from(cover.data).toString('base64')}`
    : null;
}

/** Unreadable tags count as absent, because the decoder decides whether a file is valid. */
function parseMetadata(
  file: ReadableFile,
  options: IOptions,
): Promise<IAudioMetadata | null> {
  return parseFromTokenizer(createFileTokenizer(file), {
    ...options,
    // The default separator, a slash, would split "AC/DC".
    id3v23Separator: ' / ',
  }).catch(() => null);
}

function hasExplicitAdvisory({ native }: IAudioMetadata): boolean {
  return Object.values(native)
    .flat()
    .some(
      ({ id, value }) =>
        ADVISORY_TAG_ID.test(id) && EXPLICIT_ADVISORIES.includes(Number(value)),
    );
}
