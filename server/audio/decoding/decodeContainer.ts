/** Mediabunny reads the container, and its packets go to the decoder of their codec. */
import {
  BufferSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';
import {
  MAX_AUDIO_DURATION_S,
  UNSUPPORTED_AUDIO_MESSAGE,
} from '../../../model/bpm';
import { ApiError } from '../../../model/errors';
import { validateChannelCount, validateSampleCount } from './decodingLimits';
import type { PcmChunk } from './PcmChunk';
import { selectDecoder } from './selectDecoder';

const CONTAINER_FORMATS = [FLAC, MATROSKA, MP4, OGG, QTFF, WAVE, WEBM];

// Mediabunny would warn about each Apple Lossless file.
Logging.level = LogLevel.Errors;

/** Decodes the primary audio track of an MP4, QuickTime, WebM, Matroska, Ogg, FLAC or RF64 file. */
export async function* decodeContainer(
  bytes: Buffer,
): AsyncGenerator<PcmChunk> {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: CONTAINER_FORMATS,
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    const decodePackets = track && (await selectDecoder(track));
    if (!track || !decodePackets) {
      throw new ApiError('unsupported_media', UNSUPPORTED_AUDIO_MESSAGE);
    }
    await validateTrack(track);
    yield* decodePackets(track, bytes);
  } finally {
    input.dispose();
  }
}

/** Rejects a track by what its header declares, before anything is decoded. */
async function validateTrack(track: InputAudioTrack): Promise<void> {
  const channelCount = await track.getNumberOfChannels();
  const sampleRateHz = await track.getSampleRate();
  const durationS = Math.min(
    (await track.getDurationFromMetadata()) ?? 0,
    MAX_AUDIO_DURATION_S,
  );
  validateChannelCount(channelCount);
  validateSampleCount(channelCount * sampleRateHz * durationS);
}
