import { encodeWav } from '../../domain/encodeWav';
import { createId3Tag, type Id3Fields } from './createId3Tag';

/** One sample a second keeps a song under a kilobyte. */
const SAMPLE_RATE_HZ = 1;
const WAV_HEADER_BYTE_COUNT = 44;

interface SongFileFields extends Id3Fields {
  /** What FakeAudioAnalyzer measures. 0 is audio without a steady beat. */
  bpm?: number;
  durationS?: number;
}

/** Returns a tagged WAV file in which each sample holds `bpm`. */
export function createSongFile({
  bpm = 170,
  durationS = 180,
  ...tags
}: SongFileFields = {}) {
  const wav = encodeWav(new Float32Array(durationS), SAMPLE_RATE_HZ);
  wav.fill(Uint8Array.of(bpm, 0), WAV_HEADER_BYTE_COUNT);
  return Buffer.concat([createId3Tag(tags), wav]);
}

/** Throws for any content that `createSongFile` did not return. */
export function readSongFile(content: ArrayBuffer) {
  const bytes = Buffer.from(content);
  const wavOffset = bytes.indexOf('RIFF');
  if (wavOffset === -1) {
    throw new Error('content has no RIFF header');
  }
  const pcm = bytes.subarray(wavOffset + WAV_HEADER_BYTE_COUNT);
  return { bpm: pcm[0], durationS: pcm.length / 2 };
}
