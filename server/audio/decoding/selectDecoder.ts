/** Connects a Mediabunny track to the decoder of its codec. A worker loads only the codecs that it needs. */
import {
  AudioSampleSink,
  EncodedPacketSink,
  type InputAudioTrack,
} from 'mediabunny';
import { PROTECTED_CODEC_IDS } from '../../../domain/music/audioMetadata';
import type { PcmChunk } from './PcmChunk';
import { readOggPages, readPacketBatches } from './readPackets';
import { runDecoder } from './runDecoder';

type TrackDecoder = (
  track: InputAudioTrack,
  fileBytes: Buffer,
) => AsyncGenerator<PcmChunk>;

const DECODERS_BY_CODEC: Partial<Record<string, TrackDecoder>> = {
  aac: decodeAac,
  alac: decodeAlac,
  flac: decodeFlac,
  mp3: decodeMp3,
  opus: decodeOpus,
  vorbis: decodeVorbis,
};

/** The size and type of the box that holds the configuration of Apple Lossless. */
const ALAC_BOX_HEADER = '\0\0\0\x24alac';
const ALAC_BOX_BYTES = 0x24;
const ALAC_FRAME_LENGTH_OFFSET = 12;
const ALAC_CHANNEL_COUNT_OFFSET = 21;
/** The decoder allocates whatever the box declares. Encoders use 4,096 per channel. */
const MAX_ALAC_PACKET_SAMPLES = 2 ** 17;

export async function selectDecoder(
  track: InputAudioTrack,
): Promise<TrackDecoder | undefined> {
  const internalCodecId = String(await track.getInternalCodecId());
  if (PROTECTED_CODEC_IDS.includes(internalCodecId)) {
    return undefined;
  }
  // Mediabunny lists the packets of Apple Lossless, but has no name for the codec.
  const codec = (await track.getCodec()) ?? internalCodecId;
  return codec.startsWith('pcm') ? decodePcm : DECODERS_BY_CODEC[codec];
}

async function* decodeAac(track: InputAudioTrack): AsyncGenerator<PcmChunk> {
  const codec = await import('@audio/decode-aac');
  const config = await track.getDecoderConfig();
  const firstPacket = await new EncodedPacketSink(track).getFirstPacket();
  if (!config || !firstPacket) {
    return;
  }
  // The encoder's priming samples have negative timestamps, and players omit them.
  const primingS = Math.max(0, -firstPacket.timestamp);
  const decoder = await codec.decoder({
    asc: config.description as Uint8Array,
    gapless: { start: firstPacket.duration + primingS },
  });
  // The decoder discards the output of its first packet, which it therefore receives twice.
  decoder.decode(firstPacket.data);
  yield* runDecoder(decoder, readPacketBatches(track));
}

async function* decodeAlac(
  track: InputAudioTrack,
  fileBytes: Buffer,
): AsyncGenerator<PcmChunk> {
  const offset = fileBytes.indexOf(ALAC_BOX_HEADER);
  const alac = fileBytes.subarray(offset, offset + ALAC_BOX_BYTES);
  const packetSampleCount =
    alac.readUInt32BE(ALAC_FRAME_LENGTH_OFFSET) *
    Math.max(1, alac.readUInt8(ALAC_CHANNEL_COUNT_OFFSET));
  if (packetSampleCount > MAX_ALAC_PACKET_SAMPLES) {
    throw new RangeError(
      `packetSampleCount must be at most ${MAX_ALAC_PACKET_SAMPLES}, received ${packetSampleCount}`,
    );
  }
  const codec = await import('@audio/decode-aac');
  yield* runDecoder(await codec.decoder({ alac }), readPacketBatches(track));
}

async function* decodeFlac(track: InputAudioTrack): AsyncGenerator<PcmChunk> {
  const { FLACDecoder } = await import('@wasm-audio-decoders/flac');
  const decoder = new FLACDecoder();
  await decoder.ready;
  let errorMessage: string | undefined;

  /** A truncated file ends with a bad frame. An earlier one would move every later beat. */
  async function decodeFrames(frames: Uint8Array[]): Promise<PcmChunk> {
    if (errorMessage) {
      throw new Error(errorMessage);
    }
    const chunk = await decoder.decodeFrames(frames);
    errorMessage = chunk.errors[0]?.message;
    return chunk;
  }

  yield* runDecoder(
    { decode: decodeFrames, free: () => decoder.free() },
    readPacketBatches(track),
  );
}

async function* decodeMp3(track: InputAudioTrack): AsyncGenerator<PcmChunk> {
  const codec = await import('@audio/decode-mp3');
  const decoder = await codec.decoder();
  yield* runDecoder(
    {
      decode: frames => decoder.decode(Buffer.concat(frames)),
      free: () => decoder.free(),
    },
    readPacketBatches(track),
  );
}

async function* decodeOpus(track: InputAudioTrack): AsyncGenerator<PcmChunk> {
  const codec = await import('@audio/decode-opus');
  yield* runDecoder(await codec.decoder(), readOggPages(track, 'opus'));
}

async function* decodeVorbis(track: InputAudioTrack): AsyncGenerator<PcmChunk> {
  const codec = await import('@audio/decode-vorbis');
  yield* runDecoder(await codec.decoder(), readOggPages(track, 'vorbis'));
}

async function* decodePcm(track: InputAudioTrack): AsyncGenerator<PcmChunk> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const { numberOfChannels, numberOfFrames, sampleRate } = sample;
    const channelData = Array.from(
      { length: numberOfChannels },
      () => new Float32Array(numberOfFrames),
    );
    channelData.forEach((channel, planeIndex) =>
      sample.copyTo(channel, { planeIndex, format: 'f32-planar' }),
    );
    sample.close();
    yield { channelData, sampleRate };
  }
}
