import {
  synthesizeFreeTimeMusic,
  synthesizeMusic,
} from '../../test/audio/synthesizeMusic';
import {
  synthesizeHum,
  synthesizeNoise,
  synthesizeSpeech,
} from '../../test/audio/synthesizeNoise';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../signal/sampleRate';
import { concatenateSamples, mixChannels } from '../signal/samples';
import { estimateTempo } from './estimateTempo';
import { MIN_VERIFIED_CONFIDENCE } from './TempoEstimate';
import { createJavaScriptFft } from '../signal/createJavaScriptFft';

const fft = createJavaScriptFft();

/** Returns a decaying noise burst and bass note at each of `timesS`, in a recording of `durationS`. */
function synthesizeDrum(timesS: number[], durationS: number, gain = 1) {
  const hit = synthesizeNoise(1)
    .subarray(0, 1000)
    .map(
      (noise, index) =>
        gain * Math.exp(-index / 200) * (noise + Math.sin(index / 20)),
    );
  const samples = new Float32Array(durationS * ANALYSIS_SAMPLE_RATE_HZ);
  for (const timeS of timesS) {
    samples.set(hit, Math.round(timeS * ANALYSIS_SAMPLE_RATE_HZ));
  }
  return samples;
}

/** Returns 20 s at 120 BPM, with a quieter note at the fraction `offbeatPhase` of each beat. */
function synthesizeGroove(offbeatPhase: number) {
  const beatTimesS = Array.from({ length: 38 }, (_, index) => 0.2 + index / 2);
  const offbeatTimesS = beatTimesS.map(timeS => timeS + offbeatPhase / 2);
  return mixChannels([
    synthesizeDrum(beatTimesS, 20),
    synthesizeDrum(offbeatTimesS, 20, 0.3),
  ]);
}

/** One minute of beats whose tempo drifts 3 % above and below 120 BPM. */
const DRIFTING_BEAT_TIMES_S = Array.from(
  { length: 120 },
  (_, index) =>
    0.2 + index / 2 + 0.29 * (1 - Math.cos((2 * Math.PI * index) / 120)),
);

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

  it('returns a high confidence for a constant tempo', () => {
    expect(estimateTempo(synthesizeMusic(), fft)?.confidence).toBeGreaterThan(
      MIN_VERIFIED_CONFIDENCE,
    );
  });

  it('returns a low confidence when the tempo changes halfway', () => {
    const samples = concatenateSamples(
      [100, 127].map(bpm => synthesizeMusic({ bpm, durationS: 20 })),
    );

    expect(estimateTempo(samples, fft)?.confidence).toBeLessThan(
      MIN_VERIFIED_CONFIDENCE,
    );
  });

  it('tracks each beat of a drifting tempo within 15 ms', () => {
    const { beatTimesS } = estimateTempo(
      synthesizeDrum(DRIFTING_BEAT_TIMES_S, 61),
      fft,
    )!;

    const errorsS = DRIFTING_BEAT_TIMES_S.map((timeS, index) =>
      Math.abs(timeS - beatTimesS[index]),
    );
    expect(Math.max(...errorsS)).toBeLessThan(0.015);
  });

  it('returns the mean of a drifting tempo', () => {
    const samples = synthesizeDrum(DRIFTING_BEAT_TIMES_S, 61);

    expect(estimateTempo(samples, fft)?.bpm).toBeCloseTo(120, 0);
  });

  it('puts no beat in the silence before the music', () => {
    const samples = synthesizeMusic({ firstBeatS: 5, durationS: 15 });

    expect(estimateTempo(samples, fft)?.beatTimesS[0]).toBeCloseTo(5, 1);
  });

  it('keeps the tempo across a break that is not a whole number of beats', () => {
    const samples = concatenateSamples([
      synthesizeMusic(),
      synthesizeMusic({ firstBeatS: 4.3, durationS: 15 }),
    ]);

    expect(estimateTempo(samples, fft)?.bpm).toBeCloseTo(120, 0);
  });

  it.each([
    ['straight', 1 / 2, 2],
    ['swung', 2 / 3, 3],
  ])('detects the division of a %s beat', (_, offbeatPhase, expected) => {
    expect(
      estimateTempo(synthesizeGroove(offbeatPhase), fft)?.beatDivision,
    ).toBe(expected);
  });

  it('is certain of the octave at a moderate tempo', () => {
    expect(estimateTempo(synthesizeMusic(), fft)?.isOctaveUncertain).toBe(
      false,
    );
  });

  it('is uncertain of the octave of a slow song with eighth notes', () => {
    expect(
      estimateTempo(synthesizeMusic({ bpm: 76 }), fft)?.isOctaveUncertain,
    ).toBe(true);
  });

  it('returns an unverified tempo for held notes in free time', () => {
    expect(estimateTempo(synthesizeFreeTimeMusic(), fft)?.verified).toBe(false);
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
