import { readFile } from 'node:fs/promises';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import { UNSUPPORTED_AUDIO_MESSAGE } from '../../../model/bpm';
import { ApiError } from '../../../model/errors';

/** Each format is named by its file extension: `aac` is ADTS and `ogg` is Vorbis. */
export type AudioFormat =
  'aac' | 'aif' | 'flac' | 'm4a' | 'mp3' | 'ogg' | 'opus' | 'wav';

export interface AudioFile {
  format: AudioFormat;
  /** The content after any ID3v2 tags. */
  bytes: Buffer;
}

const FORMAT_BY_DETECTED_TYPE: Partial<Record<string, AudioFormat>> = {
  '3gp': 'm4a',
  aac: 'aac',
  aif: 'aif',
  flac: 'flac',
  m4a: 'm4a',
  m4b: 'm4a',
  mp3: 'mp3',
  mp4: 'm4a',
  ogg: 'ogg',
  opus: 'opus',
  wav: 'wav',
};

const ID3_HEADER_BYTES = 10;
const ID3_FOOTER_FLAG = 0x10;

/** Detects the format from the content. Throws `unsupported_media` for anything but audio. */
export async function readAudioFile(filePath: string): Promise<AudioFile> {
  const content = await readFile(filePath);
  const bytes = skipId3Tags(content);
  const detectedType = await fileTypeFromBuffer(bytes);
  const hasId3Tag = bytes.length < content.length;
  if (hasId3Tag && !detectedType) {
    // An MP3 that was cut starts inside a frame. The decoder finds the next one.
    return { format: 'mp3', bytes };
  }
  const format = detectedType && FORMAT_BY_DETECTED_TYPE[detectedType.ext];
  if (!format) {
    throw new ApiError(
      'unsupported_media',
      describeUnsupportedType(detectedType),
    );
  }
  return { format, bytes };
}

/** Names the format of a media file, because its extension can claim a supported one. */
function describeUnsupportedType(type: FileTypeResult | undefined): string {
  return type && /^(?:audio|video)/.test(type.mime)
    ? `That file is in ${type.ext.toUpperCase()} format, which Instep can't read. Convert it to MP3.`
    : UNSUPPORTED_AUDIO_MESSAGE;
}

/** Taggers prepend ID3v2 to any format, and some pad it beyond its declared size. */
function skipId3Tags(bytes: Buffer): Buffer {
  let offset = 0;
  while (bytes.toString('latin1', offset, offset + 3) === 'ID3') {
    const footerBytes =
      bytes[offset + 5] & ID3_FOOTER_FLAG ? ID3_HEADER_BYTES : 0;
    const bodyBytes = bytes
      .subarray(offset + 6, offset + ID3_HEADER_BYTES)
      .reduce((size, sevenBits) => (size << 7) | sevenBits, 0);
    offset += ID3_HEADER_BYTES + bodyBytes + footerBytes;
    while (bytes[offset] === 0) {
      offset++;
    }
  }
  return bytes.subarray(offset);
}
