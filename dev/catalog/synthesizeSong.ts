import { composeLoop, LOOP_BEAT_COUNT } from './composeLoop';
import type { DevSong } from './devSongs';

/** Enough for these instruments, at a sixth of the bytes of CD audio. */
export const SAMPLE_RATE_HZ = 16_000;

const PEAK_AMPLITUDE = 0.8;
const NOTE_RELEASE_S = 0.02;
const FADE_OUT_S = 1;

/** Returns the first `durationS` of the song as mono samples: its loop, repeated from `firstBeatS`. */
export function synthesizeSong(song: DevSong, durationS: number): Float32Array {
  const loopDurationS = (LOOP_BEAT_COUNT * 60) / song.bpm;
  const loop = renderLoop(song, loopDurationS);
  const samples = new Float32Array(countSamples(durationS));
  // Each repeat is placed by its own start time, so rounding to samples does not accumulate.
  for (
    let startS = song.firstBeatS;
    startS < durationS;
    startS += loopDurationS
  ) {
    const offset = countSamples(startS);
    samples.set(loop.subarray(0, samples.length - offset), offset);
  }
  const fadeLength = countSamples(FADE_OUT_S);
  for (let distance = 0; distance < fadeLength; distance += 1) {
    samples[samples.length - 1 - distance] *= distance / fadeLength;
  }
  return samples;
}

/** A note that ends after the loop wraps to its start. */
function renderLoop(song: DevSong, loopDurationS: number): Float32Array {
  const loop = new Float32Array(Math.ceil(loopDurationS * SAMPLE_RATE_HZ));
  for (const { startBeat, durationS, gain, waveform } of composeLoop(song)) {
    const offset = countSamples((startBeat * 60) / song.bpm);
    for (let index = 0; index < countSamples(durationS); index += 1) {
      const timeS = index / SAMPLE_RATE_HZ;
      const release = Math.min((durationS - timeS) / NOTE_RELEASE_S, 1);
      loop[(offset + index) % loop.length] += gain * release * waveform(timeS);
    }
  }
  const peak = loop.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return loop.map(sample => (sample * PEAK_AMPLITUDE) / peak);
}

function countSamples(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}
