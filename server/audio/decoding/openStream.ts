import type { AudioFile } from './AudioFile';
import type { EncodedStream } from './EncodedStream';

const PCM_BLOCK_BYTES = 256 * 1024;
const LOSSY_BLOCK_BYTES = 4 * 1024;
/** A FLAC frame of 14 bytes can hold 65,535 samples of silence. */
const FLAC_BLOCK_BYTES = 1024;

const FLAC_MARKER_BYTES = 4;
const FLAC_METADATA_HEADER_BYTES = 4;
const FLAC_LAST_METADATA_FLAG = 0x80;

/** A worker loads only the codecs that it needs. */
const CODECS = {
  aac: {
    load: () => import('@audio/decode-aac'),
    blockBytes: LOSSY_BLOCK_BYTES,
  },
  aif: {
    load: () => import('@audio/decode-aiff'),
    blockBytes: PCM_BLOCK_BYTES,
  },
  flac: {
    load: () => import('@audio/decode-flac'),
    blockBytes: FLAC_BLOCK_BYTES,
  },
  mp3: {
    load: () => import('@audio/decode-mp3'),
    blockBytes: LOSSY_BLOCK_BYTES,
  },
  oga: {
    load: () => import('@audio/decode-flac'),
    blockBytes: FLAC_BLOCK_BYTES,
  },
  ogg: {
    load: () => import('@audio/decode-vorbis'),
    blockBytes: LOSSY_BLOCK_BYTES,
  },
  opus: {
    load: () => import('@audio/decode-opus'),
    blockBytes: LOSSY_BLOCK_BYTES,
  },
  wav: { load: () => import('@audio/decode-wav'), blockBytes: PCM_BLOCK_BYTES },
};

export async function openStream({
  format,
  bytes,
}: AudioFile): Promise<EncodedStream> {
  if (format === 'm4a') {
    const { openMp4Stream } = await import('./openMp4Stream');
    return openMp4Stream(bytes);
  }
  const { load, blockBytes } = CODECS[format];
  const codec = await load();
  const content = format === 'aif' ? removeAiffTrailer(bytes) : bytes;
  const headerBytes = format === 'flac' ? measureFlacMetadata(bytes) : 0;
  return {
    decoder: await codec.decoder(),
    blocks: splitBlocks(content, headerBytes, blockBytes),
  };
}

function* splitBlocks(
  bytes: Buffer,
  headerBytes: number,
  blockBytes: number,
): Generator<Buffer> {
  yield bytes.subarray(0, headerBytes);
  for (let offset = headerBytes; offset < bytes.length; offset += blockBytes) {
    yield bytes.subarray(offset, offset + blockBytes);
  }
}

/** The metadata is passed as one block, because cover art in small blocks takes quadratic time. */
function measureFlacMetadata(bytes: Buffer): number {
  let offset = FLAC_MARKER_BYTES;
  let isLast = false;
  while (!isLast) {
    isLast = (bytes[offset] & FLAC_LAST_METADATA_FLAG) !== 0;
    offset += FLAC_METADATA_HEADER_BYTES + bytes.readUIntBE(offset + 1, 3);
  }
  return offset;
}

/** The streaming AIFF decoder would read the tags after the sound chunk as samples. */
function removeAiffTrailer(bytes: Buffer): Buffer {
  let offset = 12;
  let chunkId = '';
  while (chunkId !== 'SSND') {
    chunkId = bytes.toString('latin1', offset, offset + 4);
    const chunkBytes = bytes.readUInt32BE(offset + 4);
    offset += 8 + chunkBytes + (chunkBytes % 2);
  }
  return bytes.subarray(0, offset);
}
