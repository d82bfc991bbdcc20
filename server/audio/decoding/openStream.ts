import type { AudioFile } from './AudioFile';
import type { EncodedStream } from './EncodedStream';
import {
  splitAiff,
  splitFlac,
  splitLossy,
  splitOgg,
  splitPcm,
} from './splitBlocks';

/** A worker loads only the codecs that it needs. */
const CODECS = {
  aac: {
    loadCodec: () => import('@audio/decode-aac'),
    splitBlocks: splitLossy,
  },
  aif: {
    loadCodec: () => import('@audio/decode-aiff'),
    splitBlocks: splitAiff,
  },
  flac: {
    loadCodec: () => import('@audio/decode-flac'),
    splitBlocks: splitFlac,
  },
  mp3: {
    loadCodec: () => import('@audio/decode-mp3'),
    splitBlocks: splitLossy,
  },
  ogg: {
    loadCodec: () => import('@audio/decode-vorbis'),
    splitBlocks: splitOgg,
  },
  opus: {
    loadCodec: () => import('@audio/decode-opus'),
    splitBlocks: splitOgg,
  },
  wav: { loadCodec: () => import('@audio/decode-wav'), splitBlocks: splitPcm },
};

export async function openStream({
  format,
  bytes,
}: AudioFile): Promise<EncodedStream> {
  if (format === 'm4a') {
    const { openMp4Stream } = await import('./openMp4Stream');
    return openMp4Stream(bytes);
  }
  const { loadCodec, splitBlocks } = CODECS[format];
  const codec = await loadCodec();
  return { blocks: splitBlocks(bytes), decoder: await codec.decoder() };
}
