import { decoder as createDecoder, type RawOptions } from '@audio/decode-aac';
import {
  createFile,
  MP4BoxBuffer,
  type BoxParser,
  type ISOFile,
  type SampleEntry,
} from 'mp4box';
import { UNSUPPORTED_AUDIO_MESSAGE } from '../../../model/bpm';
import { ApiError } from '../../../model/errors';
import type { EncodedStream } from './EncodedStream';

type Mp4Track = ReturnType<ISOFile['getTrackById']>;
type AacSampleEntry = InstanceType<(typeof BoxParser)['sampleEntry']['mp4a']>;

/** Descriptor tags of ISO/IEC 14496-1. */
const DECODER_CONFIG_TAG = 4;
const DECODER_SPECIFIC_INFO_TAG = 5;
/** The `alac` atom's type, version and ALACSpecificConfig. */
const ALAC_COOKIE_BYTES = 32;

/** Demultiplexes the AAC or Apple Lossless track of a plain or fragmented MP4 file. */
export async function openMp4Stream(bytes: Buffer): Promise<EncodedStream> {
  const file = createFile();
  file.appendBuffer(
    MP4BoxBuffer.fromArrayBuffer(new Uint8Array(bytes).buffer, 0),
  );
  file.flush();
  if (!file.moov) {
    throw new Error('MP4 file has no complete moov box');
  }
  const track = file.moov.traks.find(candidate =>
    ['mp4a', 'alac'].includes(getSampleEntry(candidate).type),
  );
  if (!track) {
    throw new ApiError('unsupported_media', UNSUPPORTED_AUDIO_MESSAGE);
  }
  return {
    decoder: await createDecoder({
      ...getCodecConfig(getSampleEntry(track)),
      gapless: { start: getEncoderDelayS(track) },
    }),
    blocks: track.samples
      .filter(({ offset, size }) => offset + size <= bytes.length)
      .map(({ offset, size }) => bytes.subarray(offset, offset + size)),
  };
}

function getSampleEntry(track: Mp4Track): SampleEntry {
  return track.mdia.minf.stbl.stsd.entries[0];
}

function getCodecConfig(entry: SampleEntry): RawOptions {
  if (entry.type === 'alac') {
    const body = Buffer.from(entry.data);
    const offset = body.indexOf('alac');
    return { alac: body.subarray(offset, offset + ALAC_COOKIE_BYTES) };
  }
  const { esd } = (entry as AacSampleEntry).esds;
  return {
    asc: esd
      .findDescriptor(DECODER_CONFIG_TAG)
      .findDescriptor(DECODER_SPECIFIC_INFO_TAG).data,
  };
}

function getEncoderDelayS(track: Mp4Track): number {
  const edit = track.edts?.elst?.entries.find(entry => entry.media_time >= 0);
  return (edit?.media_time ?? 0) / track.mdia.mdhd.timescale;
}
