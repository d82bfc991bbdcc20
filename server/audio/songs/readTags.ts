import { fileTypeFromBuffer } from 'file-type';
import {
  parseBuffer,
  selectCover,
  type IAudioMetadata,
  type ICommonTagsResult,
} from 'music-metadata';
import type { MediaFile } from '../../media/MediaStore';
import type { AudioFile } from '../decoding/AudioFile';

const COVER_EXTENSIONS = ['jpg', 'png', 'webp'];
/** A cover is served at its original size, also in list rows. */
const MAX_COVER_BYTES = 2 * 1024 * 1024;
const ISRC_PATTERN = /^[A-Z]{2}[A-Z0-9]{3}\d{7}$/;

export interface Tags {
  title: string;
  artist: string;
  genres: string[];
  isrc: string | null;
  cover: MediaFile | null;
  isAac: boolean;
  hasVideo: boolean;
}

/** An ID3v2 tag before the audio overrides the tags within it. */
export async function readTags({
  format,
  id3Bytes,
  bytes,
}: AudioFile): Promise<Tags> {
  const metadata = await parseMetadata(
    bytes,
    format === 'rf64' ? 'wav' : format,
  );
  const id3Metadata = await parseMetadata(id3Bytes, 'mp3');
  const tags: Partial<ICommonTagsResult> = {
    ...metadata?.common,
    ...id3Metadata?.common,
  };
  const {
    title = '',
    artist = '',
    artists = [],
    genres = [],
    isrcs = [],
  } = tags;
  const picture = selectCover(tags.picture);
  return {
    title,
    artist: artists.length > 1 ? artists.join('; ') : artist,
    genres,
    isrc:
      isrcs
        .map(code => code.replaceAll('-', '').toUpperCase())
        .find(code => ISRC_PATTERN.test(code)) ?? null,
    cover: picture && (await createCoverFile(picture.data)),
    isAac: metadata?.format.codec?.includes('AAC') ?? false,
    hasVideo: metadata?.format.hasVideo ?? false,
  };
}

/** Unreadable tags count as absent, because the decoder decides whether a file is valid. */
function parseMetadata(
  bytes: Buffer,
  extension: string,
): Promise<IAudioMetadata | null> {
  // The default separator, a slash, would split "AC/DC".
  return parseBuffer(
    bytes,
    { path: `audio.${extension}` },
    { id3v23Separator: ' / ' },
  ).catch(() => null);
}

/** The type comes from the content, so that a tag cannot make the server send HTML or SVG. */
async function createCoverFile(bytes: Uint8Array): Promise<MediaFile | null> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  return COVER_EXTENSIONS.includes(extension) && bytes.length <= MAX_COVER_BYTES
    ? { name: `cover.${extension}`, bytes }
    : null;
}
