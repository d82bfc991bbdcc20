const PCM_BLOCK_BYTES = 256 * 1024;
const LOSSY_BLOCK_BYTES = 16 * 1024;
/** A FLAC frame of 14 bytes can hold 65,535 samples of silence. */
const FLAC_BLOCK_BYTES = 1024;

const FLAC_MARKER_BYTES = 4;
const FLAC_METADATA_HEADER_BYTES = 4;
const FLAC_LAST_METADATA_FLAG = 0x80;
const FLAC_SYNC_CODE_BYTES = 2;
const FLAC_MAX_HEADER_BYTES = 16;

const OGG_MARKER = 'OggS';
const OGG_HEADER_BYTES = 27;
const OGG_CHANNEL_COUNT_OFFSETS = new Map([
  ['OpusHead', 9],
  ['\x01vorbis', 11],
]);
const MAX_CHANNEL_COUNT = 8;

const AIFF_FORM_HEADER_BYTES = 12;
const AIFF_CHUNK_HEADER_BYTES = 8;

export function splitPcm(bytes: Buffer): Iterable<Buffer> {
  return splitEvenly(bytes, PCM_BLOCK_BYTES);
}

export function splitLossy(bytes: Buffer): Iterable<Buffer> {
  return splitEvenly(bytes, LOSSY_BLOCK_BYTES);
}

/** Ends a block at each page that completes a packet, so a block has at most 255 packets. */
export function* splitOgg(bytes: Buffer): Iterable<Buffer> {
  let blockStart = 0;
  let pageStart = 0;
  while (pageStart < bytes.length) {
    const pageEnd = findMarker(bytes, OGG_MARKER, pageStart + 1);
    const page = bytes.subarray(pageStart, pageEnd);
    const bodyOffset = OGG_HEADER_BYTES + page[OGG_HEADER_BYTES - 1];
    validateOggChannelCount(page.subarray(bodyOffset));
    if (
      page
        .subarray(OGG_HEADER_BYTES, bodyOffset)
        .some(segmentBytes => segmentBytes < 255)
    ) {
      yield bytes.subarray(blockStart, pageEnd);
      blockStart = pageEnd;
    }
    pageStart = pageEnd;
  }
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
 * other blocks never end inside a frame header, because the decoder would lose that frame.
 */
export function* splitFlac(bytes: Buffer): Iterable<Buffer> {
  let offset = FLAC_MARKER_BYTES;
  let isLastMetadata = false;
  while (!isLastMetadata) {
    isLastMetadata = (bytes[offset] & FLAC_LAST_METADATA_FLAG) !== 0;
    offset += FLAC_METADATA_HEADER_BYTES + bytes.readUIntBE(offset + 1, 3);
  }
  yield bytes.subarray(0, offset);

  const syncCode = bytes.subarray(offset, offset + FLAC_SYNC_CODE_BYTES);
  while (offset < bytes.length) {
    const tailOffset = offset + FLAC_BLOCK_BYTES;
    const tail = bytes.subarray(
      tailOffset,
      tailOffset + FLAC_MAX_HEADER_BYTES + FLAC_SYNC_CODE_BYTES,
    );
    const end =
      tailOffset +
      Math.min(FLAC_MAX_HEADER_BYTES, findMarker(tail, syncCode, 0));
    yield bytes.subarray(offset, end);
    offset = end;
  }
}

function* splitEvenly(bytes: Buffer, blockBytes: number): Iterable<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += blockBytes) {
    yield bytes.subarray(offset, offset + blockBytes);
  }
}

/** Returns the offset of the next `marker`, or the length of `bytes` when there is none. */
function findMarker(
  bytes: Buffer,
  marker: string | Buffer,
  startOffset: number,
): number {
  const offset = bytes.indexOf(marker, startOffset);
  return offset === -1 ? bytes.length : offset;
}

/** A page with 255 channels would decode to over a gigabyte. */
function validateOggChannelCount(packet: Buffer): void {
  for (const [signature, offset] of OGG_CHANNEL_COUNT_OFFSETS) {
    if (
      packet.toString('latin1', 0, signature.length) === signature &&
      packet[offset] > MAX_CHANNEL_COUNT
    ) {
      throw new RangeError(
        `channel count must be at most ${MAX_CHANNEL_COUNT}, received ${packet[offset]}`,
      );
    }
  }
}
