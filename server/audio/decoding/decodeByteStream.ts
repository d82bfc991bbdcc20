/** The formats whose decoders read the file's bytes directly, without a demultiplexer. */
import type { ByteStreamFormat } from './AudioFile';
import type { PcmChunk } from './PcmChunk';
import { runDecoder } from './runDecoder';

/** Either size decodes to at most a few megabytes. */
const PCM_BLOCK_BYTES = 256 * 1024;
const LOSSY_BLOCK_BYTES = 16 * 1024;

const AIFF_FORM_HEADER_BYTES = 12;
const AIFF_CHUNK_HEADER_BYTES = 8;

/** A worker loads only the codecs that it needs. */
const CODECS = {
  aac: {
    loadCodec: () => import('@audio/decode-aac'),
    blockBytes: LOSSY_BLOCK_BYTES,
  },
  aif: {
    loadCodec: () => import('@audio/decode-aiff'),
    blockBytes: PCM_BLOCK_BYTES,
  },
  mp3: {
    loadCodec: () => import('@audio/decode-mp3'),
    blockBytes: LOSSY_BLOCK_BYTES,
  },
  wav: {
    loadCodec: () => import('@audio/decode-wav'),
    blockBytes: PCM_BLOCK_BYTES,
  },
};

export async function* decodeByteStream(
  format: ByteStreamFormat,
  bytes: Buffer,
): AsyncGenerator<PcmChunk> {
  const { loadCodec, blockBytes } = CODECS[format];
  const codec = await loadCodec();
  const audioBytes = format === 'aif' ? removeAiffTags(bytes) : bytes;
  yield* runDecoder(await codec.decoder(), splitBytes(audioBytes, blockBytes));
}

function* splitBytes(bytes: Buffer, blockBytes: number): Iterable<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += blockBytes) {
    yield bytes.subarray(offset, offset + blockBytes);
  }
}

/** Removes the chunks after the sound chunk, which the streaming decoder would read as samples. */
function removeAiffTags(bytes: Buffer): Buffer {
  let offset = AIFF_FORM_HEADER_BYTES;
  let chunkId = '';
  while (chunkId !== 'SSND') {
    chunkId = bytes.toString('latin1', offset, offset + 4);
    const chunkBytes = bytes.readUInt32BE(offset + 4);
    offset += AIFF_CHUNK_HEADER_BYTES + chunkBytes + (chunkBytes % 2);
  }
  return bytes.subarray(0, offset);
}
