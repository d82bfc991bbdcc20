import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import type { AudioMeasurement } from './measureAudio';

const EXCERPT_SAMPLE_COUNT = 30 * ANALYSIS_SAMPLE_RATE_HZ;
/** Fractions of the song that avoid its intro, its outro and a break in its middle. */
const FIRST_EXCERPT_POSITION = 0.3;
const SECOND_EXCERPT_POSITION = 0.75;

/** Measures an excerpt of `channels`, and a second one when the first gives no verified tempo. */
export async function measureExcerpts(
  channels: Float32Array[],
  measureChannels: (excerpt: Float32Array[]) => Promise<AudioMeasurement>,
): Promise<AudioMeasurement> {
  const first = await measureChannels(
    sliceExcerpt(channels, FIRST_EXCERPT_POSITION),
  );
  if (first.tempo?.verified || channels[0].length < 2 * EXCERPT_SAMPLE_COUNT) {
    return first;
  }
  const second = await measureChannels(
    sliceExcerpt(channels, SECOND_EXCERPT_POSITION),
  );
  return getConfidence(second) > getConfidence(first) ? second : first;
}

/** Copies the samples, because another thread would receive the whole buffer behind a view. */
function sliceExcerpt(
  channels: Float32Array[],
  position: number,
): Float32Array[] {
  const maxStart = Math.max(0, channels[0].length - EXCERPT_SAMPLE_COUNT);
  const start = Math.round(position * maxStart);
  return channels.map(channel =>
    channel.slice(start, start + EXCERPT_SAMPLE_COUNT),
  );
}

/** Any tempo outranks none. */
function getConfidence({ tempo }: AudioMeasurement): number {
  return tempo?.confidence ?? -1;
}
