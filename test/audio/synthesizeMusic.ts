import { drawItem } from '../../dev/drawItem';
import { encodeWav } from '../../domain/encodeWav';
import { createRandom } from '../../domain/math/createRandom';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';
import { concatenateSamples } from '../../domain/signal/samples';

const SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11, 12, 14, 16];

export interface MusicOptions {
  /** Selects the melody. All songs share a key, instruments and a drum pattern. */
  seed?: number;
  bpm?: number;
  durationS?: number;
  firstBeatS?: number;
  sampleRateHz?: number;
}

/** Returns mono samples of drums, a bass line and two melodies that never repeat. */
export function synthesizeMusic({
  seed = 1,
  bpm = 120,
  durationS = 10,
  firstBeatS = 0.1,
  sampleRateHz = ANALYSIS_SAMPLE_RATE_HZ,
}: MusicOptions = {}) {
  const random = createRandom(seed);
  const samples = new Float32Array(Math.round(durationS * sampleRateHz));

  function addNote(
    startS: number,
    frequencyHz: number,
    gain: number,
    decayS: number,
  ) {
    const start = Math.round(startS * sampleRateHz);
    const length = Math.min(samples.length - start, 5 * decayS * sampleRateHz);
    for (let index = 0; index < length; index++) {
      const timeS = index / sampleRateHz;
      samples[start + index] +=
        gain *
        Math.exp(-timeS / decayS) *
        Math.sin(2 * Math.PI * frequencyHz * timeS);
    }
  }

  function selectPitch(rootHz: number) {
    return rootHz * 2 ** (drawItem(random, SCALE_SEMITONES) / 12);
  }

  const stepS = 30 / bpm;
  for (let step = 0; firstBeatS + step * stepS < durationS; step++) {
    const startS = firstBeatS + step * stepS;
    addNote(startS, selectPitch(440), 0.08, 0.06);
    addNote(startS, selectPitch(1760), 0.04, 0.04);
    if (step % 2 === 0) {
      addNote(startS, 60, 0.5, 0.04);
      addNote(startS, selectPitch(110), 0.2, 0.1);
    }
  }
  return samples;
}

export function createMusicWav(options: MusicOptions = {}) {
  return encodeWav(
    synthesizeMusic(options),
    options.sampleRateHz ?? ANALYSIS_SAMPLE_RATE_HZ,
  );
}

/** Returns 13 s of held notes whose lengths share no pulse. */
export function synthesizeFreeTimeMusic() {
  const sampleCounts = [
    7000, 13_137, 5274, 17_411, 9548, 6685, 15_822, 11_959, 9096, 20_233,
    11_370, 15_507,
  ];
  const notes = sampleCounts.map(sampleCount => {
    const radiansPerSample = 0.1 + sampleCount / 100_000;
    return new Float32Array(sampleCount).map(
      (_, index) =>
        Math.exp(-index / 8000) * Math.sin(index * radiansPerSample),
    );
  });
  return concatenateSamples(notes);
}
