import { Buffer } from 'buffer';
import { selectCover } from 'music-metadata';
import type { ReadableFile } from '../../model/readableFile';
import {
  extractDescriptiveTags,
  MAX_COVER_BYTES,
  parseMetadata,
  PROTECTED_CODEC_IDS,
  type DescriptiveTags,
} from './audioMetadata';

export interface SongTags extends DescriptiveTags {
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
  const { common, format, native } = metadata;
  const { duration = 0, sampleRate = 0, numberOfChannels = 0 } = format;
  return {
    ...extractDescriptiveTags(common, native),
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
