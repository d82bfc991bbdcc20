import { readFile } from 'node:fs/promises';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import { ADTS, BufferSource, Input, MP3, WAVE } from 'mediabunny';
import { UNSUPPORTED_AUDIO_MESSAGE } from '../../../model/bpm';
import { ApiError } from '../../../model/errors';

/** Each format is named by its file extension: `aac` is ADTS. */
const BYTE_STREAM_FORMATS = ['aac', 'aif', 'mp3', 'wav'] as const;
export type ByteStreamFormat = (typeof BYTE_STREAM_FORMATS)[number];
export type AudioFormat =
  ByteStreamFormat | 'flac' | 'm4a' | 'ogg' | 'rf64' | 'webm';

export interface DetectedAudio {
  format: AudioFormat;
  bytes: Buffer;
}

export interface AudioFile extends DetectedAudio {
  /** The ID3v2 tags and padding that precede `bytes`. */
  id3Bytes: Buffer;
  /** True for an MP3 that starts inside a frame, which not every player recognises. */
  isCutMp3: boolean;
}

const FORMAT_BY_DETECTED_TYPE: Partial<Record<string, AudioFormat>> = {
  '3gp': 'm4a',
  aif: 'aif',
  flac: 'flac',
  m4a: 'm4a',
  m4b: 'm4a',
  mkv: 'webm',
  mov: 'm4a',
  mp4: 'm4a',
  ogg: 'ogg',
  opus: 'ogg',
  wav: 'wav',
  webm: 'webm',
};

/** Mediabunny finds the first frame of a cut stream, and knows RF64, which file-type does not. */
const PROBED_FORMATS = [
  { format: 'rf64', inputFormat: WAVE },
  { format: 'mp3', inputFormat: MP3 },
  { format: 'aac', inputFormat: ADTS },
] as const;

const ID3_HEADER_BYTES = 10;
const ID3_FOOTER_FLAG = 0x10;

/** Detects the format from the content. Throws `unsupported_media` for anything but audio. */
export async function readAudioFile(filePath: string): Promise<AudioFile> {
  const content = await readFile(filePath);
  const bytes = skipId3Tags(content);
  const id3Bytes = content.subarray(0, content.length - bytes.length);
  const detectedType = await fileTypeFromBuffer(bytes);
  const isTaggedStream = !detectedType && id3Bytes.includes('ID3');
  const format =
    FORMAT_BY_DETECTED_TYPE[detectedType?.ext ?? ''] ??
    (await probeFormat(bytes, detectedType)) ??
    (isTaggedStream ? 'mp3' : null);
  if (!format) {
    throw new ApiError(
      'unsupported_media',
      describeUnsupportedType(detectedType),
    );
  }
  const isCutMp3 = format === 'mp3' && detectedType?.ext !== 'mp3';
  return { format, id3Bytes, bytes, isCutMp3 };
}

export function isByteStreamFormat(
  format: AudioFormat,
): format is ByteStreamFormat {
  return BYTE_STREAM_FORMATS.some(other => other === format);
}

async function probeFormat(
  bytes: Buffer,
  detectedType: FileTypeResult | undefined,
): Promise<AudioFormat | null> {
  // A video can contain MP3 frames, with pictures between them.
  if (detectedType?.mime.startsWith('video')) {
    return null;
  }
  for (const { format, inputFormat } of PROBED_FORMATS) {
    const source = new BufferSource(bytes);
    if (await new Input({ source, formats: [inputFormat] }).canRead()) {
      return format;
    }
  }
  return null;
}

/** Names the format of a media file, because its extension can claim a supported one. */
function describeUnsupportedType(type: FileTypeResult | undefined): string {
  return type && /^(?:audio|video)/.test(type.mime)
    ? `That file is in ${type.ext.toUpperCase()} format, which Instep can't read. Convert it to MP3.`
    : UNSUPPORTED_AUDIO_MESSAGE;
}

/** Taggers prepend ID3v2 to any format, and some pad it beyond its declared size. */
function skipId3Tags(content: Buffer): Buffer {
  let bytes = skipPadding(content);
  while (bytes.toString('latin1', 0, 3) === 'ID3') {
    const footerBytes = bytes[5] & ID3_FOOTER_FLAG ? ID3_HEADER_BYTES : 0;
    const bodyBytes = bytes
      .subarray(6, ID3_HEADER_BYTES)
      .reduce((size, sevenBits) => (size << 7) | sevenBits, 0);
    bytes = skipPadding(
      bytes.subarray(ID3_HEADER_BYTES + bodyBytes + footerBytes),
    );
  }
  return bytes;
}

/** Skips leading zeros, except the three that start the size of an MP4 file's first box. */
function skipPadding(bytes: Buffer): Buffer {
  const offset = bytes.findIndex(byte => byte !== 0);
  const isMp4 = bytes.toString('latin1', offset + 1, offset + 5) === 'ftyp';
  return bytes.subarray(Math.max(0, isMp4 ? offset - 3 : offset));
}
