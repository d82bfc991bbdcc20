import { MIN_VERIFIED_CONFIDENCE } from '../../model/bpm';
import { synthesizeMusic } from '../../test/audio/synthesizeMusic';
import {
  synthesizeHum,
  synthesizeNoise,
  synthesizeSpeech,
} from '../../test/audio/synthesizeNoise';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import { concatenateSamples, mixChannels } from '../signal/samples';
import { estimateTempo } from './estimateTempo';
import { createJavaScriptFft } from '../signal/createJavaScriptFft';

const fft = createJavaScriptFft();

describe('estimateTempo', () => {
  it.each([84, 97.3, 120, 128.55, 150])(
    'measures %f BPM within 0.05 BPM',
    bpm => {
      expect(
        estimateTempo(synthesizeMusic({ bpm, durationS: 20 }), fft)?.bpm,
      ).toBeCloseTo(bpm, 1);
    },
  );

  it.each([64, 176])('offers %i BPM as the tempo or its alternate', bpm => {
    const analysis = estimateTempo(synthesizeMusic({ bpm }), fft)!;

    expect([analysis.bpm, analysis.alternateBpm].map(Math.round)).toContain(
      bpm,
    );
  });

  it('measures music with three beats in a bar', () => {
    const samples = synthesizeMusic({ bpm: 135, durationS: 30 });
    const beatLength = (60 * ANALYSIS_SAMPLE_RATE_HZ) / 135;
    const waltz = samples.filter((_, index) => (index / beatLength) % 4 < 3);

    expect(estimateTempo(waltz, fft)?.bpm).toBeCloseTo(135, 0);
  });

  it('does not double a slow metronome', () => {
    const clicks = synthesizeNoise(20).map((sample, index) =>
      index % ANALYSIS_SAMPLE_RATE_HZ < 100 ? sample : 0,
    );

    expect(estimateTempo(clicks, fft)?.bpm).toBeCloseTo(60, 0);
  });

  it.each([0.05, 0.23, 0.41])(
    'finds a first beat at %f s within 15 ms',
    firstBeatS => {
      const analysis = estimateTempo(synthesizeMusic({ firstBeatS }), fft)!;

      expect(Math.abs(analysis.firstBeatS - firstBeatS)).toBeLessThan(0.015);
    },
  );

  it('finds the beat at -60 dB', () => {
    const samples = synthesizeMusic();

    expect(
      estimateTempo(
        samples.map(sample => sample / 1000),
        fft,
      )?.bpm,
    ).toBeCloseTo(120, 0);
  });

  it('finds the beat under noise', () => {
    const samples = mixChannels([synthesizeMusic(), synthesizeNoise(10, 0.2)]);

    expect(estimateTempo(samples, fft)?.bpm).toBeCloseTo(120, 0);
  });

  it('finds the beat after a long silence', () => {
    const samples = synthesizeMusic({ firstBeatS: 35, durationS: 50 });

    expect(estimateTempo(samples, fft)?.bpm).toBeCloseTo(120, 0);
  });

  it('is confident about a constant tempo', () => {
    expect(estimateTempo(synthesizeMusic(), fft)?.confidence).toBeGreaterThan(
      MIN_VERIFIED_CONFIDENCE,
    );
  });

  it('is not confident when the tempo changes halfway', () => {
    const samples = concatenateSamples(
      [100, 127].map(bpm => synthesizeMusic({ bpm, durationS: 20 })),
    );

    expect(estimateTempo(samples, fft)?.confidence).toBeLessThan(
      MIN_VERIFIED_CONFIDENCE,
    );
  });

  it.each([
    ['no samples', () => new Float32Array()],
    ['two seconds of music', () => synthesizeMusic({ durationS: 2 })],
    ['silence', () => synthesizeNoise(10, 0)],
    ['noise', () => synthesizeNoise(10)],
    ['50 Hz hum', () => synthesizeHum(10, 50)],
    ['60 Hz hum', () => synthesizeHum(10, 60)],
    [
      'hum with noise',
      () => mixChannels([synthesizeHum(10, 60), synthesizeNoise(10, 0.2)]),
    ],
    ['10 s of speech', () => synthesizeSpeech(10, 1)],
    ['30 s of speech', () => synthesizeSpeech(30, 2)],
  ])('returns null for %s', (_, createSamples) => {
    expect(estimateTempo(createSamples(), fft)).toBeNull();
  });
});
