import { createRandom } from '../../domain/math/createRandom';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';

export function synthesizeNoise(durationS: number, amplitude = 0.5) {
  const random = createRandom(1);
  return new Float32Array(durationS * ANALYSIS_SAMPLE_RATE_HZ).map(
    () => amplitude * (2 * random() - 1),
  );
}

/** Returns a sawtooth wave, like mains hum. */
export function synthesizeHum(durationS: number, frequencyHz: number) {
  return new Float32Array(Math.round(durationS * ANALYSIS_SAMPLE_RATE_HZ)).map(
    (_, index) => (((frequencyHz * index) / ANALYSIS_SAMPLE_RATE_HZ) % 1) - 0.5,
  );
}

/** Returns voiced syllables of 100 to 300 ms, with a pause after a quarter of them. */
export function synthesizeSpeech(durationS: number, seed: number) {
  const random = createRandom(seed);
  const samples = new Float32Array(durationS * ANALYSIS_SAMPLE_RATE_HZ);
  let offset = 0;
  while (offset < samples.length) {
    const syllable = synthesizeHum(
      0.1 + 0.2 * random(),
      100 + 60 * random(),
    ).map(
      (sample, index, { length }) =>
        sample * Math.sin((Math.PI * index) / length),
    );
    samples.set(syllable.subarray(0, samples.length - offset), offset);
    const pauseS = random() < 0.25 ? 0.5 * random() : 0;
    offset += syllable.length + Math.round(pauseS * ANALYSIS_SAMPLE_RATE_HZ);
  }
  return samples;
}
