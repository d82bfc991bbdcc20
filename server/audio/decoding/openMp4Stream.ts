/**
 * Demultiplexes MP4 one packet at a time. The AAC package would decode a file whose index comes
 * last in one piece, and general MP4 parsers allocate by the counts that a damaged file declares.
 */
import {
  decoder as createDecoder,
  gapless,
  type RawOptions,
} from '@audio/decode-aac';
import { UNSUPPORTED_AUDIO_MESSAGE } from '../../../model/bpm';
import { ApiError } from '../../../model/errors';
import type { EncodedStream } from './EncodedStream';
import { findBox, findBoxes, requireBox } from './mp4Boxes';
import { listFragmentPackets, listTablePackets } from './mp4Packets';

const SAMPLE_TABLE_PATH = ['mdia', 'minf', 'stbl'];
/** In the body of `stsd`. */
const CODEC_NAME_OFFSET = 12;
/** The `alac` atom's type, version and ALACSpecificConfig. */
const ALAC_COOKIE_BYTES = 32;
/** The decoder allocates whatever the cookie declares. Encoders use 4,096 per channel. */
const MAX_ALAC_PACKET_SAMPLES = 2 ** 17;
/** The fixed fields of an ES_Descriptor and a DecoderConfigDescriptor (ISO/IEC 14496-1). */
const STREAM_FIELD_BYTES = 3;
const DECODER_FIELD_BYTES = 13;

/** Opens the AAC or Apple Lossless track of a plain or fragmented MP4 file. */
export async function openMp4Stream(file: Buffer): Promise<EncodedStream> {
  const movie = requireBox(file, 'moov');
  for (const { body: track } of findBoxes(movie, 'trak')) {
    const config = readCodecConfig(
      requireBox(track, ...SAMPLE_TABLE_PATH, 'stsd'),
    );
    if (config) {
      const metadata = findBox(movie, 'udta', 'meta');
      const gaplessWindow = gapless({
        ...config,
        elst: findBox(track, 'edts', 'elst'),
        mdhd: findBox(track, 'mdia', 'mdhd'),
        ilst: metadata && findBox(metadata.subarray(4), 'ilst'),
      });
      return {
        decoder: await createDecoder({
          ...config,
          gapless: gaplessWindow ?? undefined,
        }),
        blocks: readPackets(file, track),
      };
    }
  }
  throw new ApiError('unsupported_media', UNSUPPORTED_AUDIO_MESSAGE);
}

function readCodecConfig(descriptions: Buffer): RawOptions | null {
  const nameEnd = CODEC_NAME_OFFSET + 4;
  const codecName = descriptions.toString('latin1', CODEC_NAME_OFFSET, nameEnd);
  if (codecName === 'alac') {
    const offset = descriptions.indexOf('alac', nameEnd);
    const alac = descriptions.subarray(offset, offset + ALAC_COOKIE_BYTES);
    const frameLength = alac.readUInt32BE(8);
    const channelCount = alac.readUInt8(17);
    return frameLength * Math.max(1, channelCount) <= MAX_ALAC_PACKET_SAMPLES
      ? { alac }
      : null;
  }
  if (codecName === 'mp4a') {
    const stream = readDescriptor(
      descriptions,
      descriptions.indexOf('esds') + 8,
    );
    const decoderConfig = readDescriptor(stream, STREAM_FIELD_BYTES);
    return { asc: readDescriptor(decoderConfig, DECODER_FIELD_BYTES) };
  }
  return null;
}

/** Returns the body of the descriptor at `tagOffset`, whose size has 7 bits per byte. */
function readDescriptor(bytes: Buffer, tagOffset: number): Buffer {
  let offset = tagOffset;
  let size = 0;
  do {
    offset++;
    size = (size << 7) | (bytes[offset] & 0x7f);
  } while (bytes[offset] & 0x80);
  return bytes.subarray(offset + 1, offset + 1 + size);
}

/** Stops at the first packet that a truncated file lacks. */
function* readPackets(file: Buffer, track: Buffer): Generator<Buffer> {
  const header = requireBox(track, 'tkhd');
  const trackId = header.readUInt32BE(header[0] === 1 ? 20 : 12);
  const packetLists = [
    listTablePackets(requireBox(track, ...SAMPLE_TABLE_PATH)),
    listFragmentPackets(file, trackId),
  ];
  for (const packets of packetLists) {
    for (const { offset, size } of packets) {
      if (offset + size > file.length) {
        return;
      }
      yield file.subarray(offset, offset + size);
    }
  }
}
