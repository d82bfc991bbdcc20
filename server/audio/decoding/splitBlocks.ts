const PCM_BLOCK_BYTES = 256 * 1024;
const LOSSY_BLOCK_BYTES = 16 * 1024;
/** A FLAC frame of 14 bytes can hold 65,535 samples of silence. */
const FLAC_BLOCK_BYTES = 1024;

const FLAC_MARKER_BYTES = 4;
const FLAC_METADATA_HEADER_BYTES = 4;
const FLAC_LAST_METADATA_FLAG = 0x80;
const FLAC_SYNC_CODE_BYTES = 2;

const AIFF_FORM_HEADER_BYTES = 12;
const AIFF_CHUNK_HEADER_BYTES = 8;

export function splitPcm(bytes: Buffer): Iterable<Buffer> {
  return splitEvenly(bytes, PCM_BLOCK_BYTES);
}

export function splitLossy(bytes: Buffer): Iterable<Buffer> {
  return splitEvenly(bytes, LOSSY_BLOCK_BYTES);
}

/** Returns single pages. A page holds at most 255 packets, however well they are compressed. */
export function splitOgg(bytes: Buffer): Iterable<Buffer> {
  return splitAtMarker(bytes, Buffer.from('OggS'), 1);
}

/** Omits the tags after the sound chunk, which the streaming decoder would read as samples. */
export function splitAiff(bytes: Buffer): Iterable<Buffer> {
  let offset = AIFF_FORM_HEADER_BYTES;
  let chunkId = '';
  while (chunkId !== 'SSND') {
    chunkId = bytes.toString('latin1', offset, offset + 4);
    const chunkBytes = bytes.readUInt32BE(offset + 4);
    offset += AIFF_CHUNK_HEADER_BYTES + chunkBytes + (chunkBytes % 2);
  }
  return splitPcm(bytes.subarray(0, offset));
}

/**
 * Returns the metadata as one block, because the decoder buffers cover art in quadratic time. The
 * other blocks end before a sync code, because the decoder loses a frame whose header is split.
 */
export function* splitFlac(bytes: Buffer): Iterable<Buffer> {
  let offset = FLAC_MARKER_BYTES;
  let isLastMetadata = false;
  while (!isLastMetadata) {
    isLastMetadata = (bytes[offset] & FLAC_LAST_METADATA_FLAG) !== 0;
    offset += FLAC_METADATA_HEADER_BYTES + bytes.readUIntBE(offset + 1, 3);
  }
  const frames = bytes.subarray(offset);
  yield bytes.subarray(0, offset);
  yield* splitAtMarker(
    frames,
    frames.subarray(0, FLAC_SYNC_CODE_BYTES),
    FLAC_BLOCK_BYTES,
  );
}

function* splitEvenly(bytes: Buffer, blockBytes: number): Iterable<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += blockBytes) {
    yield bytes.subarray(offset, offset + blockBytes);
  }
}

function* splitAtMarker(
  bytes: Buffer,
  marker: Buffer,
  minBlockBytes: number,
): Iterable<Buffer> {
  let start = 0;
  while (start < bytes.length) {
    const markerOffset = bytes.indexOf(marker, start + minBlockBytes);
    const end = markerOffset === -1 ? bytes.length : markerOffset;
    yield bytes.subarray(start, end);
    start = end;
  }
}
