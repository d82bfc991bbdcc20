import { DEV_SONGS } from './devSongs';
import { SAMPLE_RATE_HZ, synthesizeSong } from './synthesizeSong';

const WINDOW_S = 0.01;

function measureEnergy(samples: Float32Array, startS: number) {
  const start = Math.round(startS * SAMPLE_RATE_HZ);
  return samples
    .subarray(start, start + WINDOW_S * SAMPLE_RATE_HZ)
    .reduce((sum, sample) => sum + sample ** 2, 0);
}

describe.each([DEV_SONGS[1], DEV_SONGS[58]])(
  'synthesizeSong at $bpm BPM',
  song => {
    const samples = synthesizeSong(song, song.durationS);

    it('starts at firstBeatS', () => {
      const firstSoundIndex = samples.findIndex(sample => sample !== 0);

      expect(firstSoundIndex / SAMPLE_RATE_HZ).toBeCloseTo(song.firstBeatS, 3);
    });

    it('has an onset on every beat for three minutes', () => {
      for (let timeS = song.firstBeatS; timeS < 180; timeS += 60 / song.bpm) {
        expect(measureEnergy(samples, timeS)).toBeGreaterThan(
          measureEnergy(samples, timeS - WINDOW_S),
        );
      }
    });
  },
);
