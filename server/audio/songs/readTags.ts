import { fileTypeFromBuffer } from 'file-type';
import { selectCover } from 'music-metadata';
import {
  extractDescriptiveTags,
  MAX_COVER_BYTES,
  parseMetadata,
  type DescriptiveTags,
} from '../../../domain/music/audioMetadata';
import { parseIsrc } from '../../../domain/song/isrc';
import { createMemoryFile } from '../../../model/readableFile';
import type { MediaFile } from '../../media/MediaStore';
import type { AudioFile } from '../decoding/AudioFile';

const COVER_EXTENSIONS = ['jpg', 'png', 'webp'];

export interface Tags extends DescriptiveTags {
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
  const extension = format === 'rf64' ? 'wav' : format;
  const metadata = await parseMetadata(
    createMemoryFile(`audio.${extension}`, bytes),
  );
  const id3Metadata = await parseMetadata(
    createMemoryFile('audio.mp3', id3Bytes),
  );
  const commonTags = { ...metadata?.common, ...id3Metadata?.common };
  const nativeTags = { ...metadata?.native, ...id3Metadata?.native };
  const picture = selectCover(commonTags.picture);
  return {
    ...extractDescriptiveTags(commonTags, nativeTags),
    isrc: commonTags.isrcs?.map(parseIsrc).find(isrc => isrc !== null) ?? null,
    cover: picture && (await createCoverFile(picture.data)),
    isAac: metadata?.format.codec?.includes('AAC') ?? false,
    hasVideo: metadata?.format.hasVideo ?? false,
  };
}

/** The type comes from the content, so that a tag cannot make the server send HTML or SVG. */
async function createCoverFile(bytes: Uint8Array): Promise<MediaFile | null> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  return COVER_EXTENSIONS.includes(extension) && bytes.length <= MAX_COVER_BYTES
    ? { name: `cover.${extension}`, bytes }
    : null;
}
