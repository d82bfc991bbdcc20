import {
  calculateMovingAverage,
  interpolateSample,
  mixChannels,
} from '../signal/samples';
import { convertToPeriodFrames } from './beatPeriod';
import { ONSET_DELAY_S, ONSET_FRAME_RATE_HZ } from './onsetStrength';

/** The relative error of a tempo that is read from the autocorrelation. */
const SEARCH_RANGE = 0.003;
/** Adjacent candidates differ by at most this many frames at the last beat. */
const MAX_DRIFT_FRAMES = 2;
const MIN_STEP_COUNT = 15;
/** The bands below 900 Hz, because cymbals and chords often play off the beat. */
const PHASE_BAND_COUNT = 2;
/** 17 ms, because the instruments of one beat do not start together. */
const SMOOTHING_RADIUS_FRAMES = 3;
const HALF_BEAT_WEIGHT = 0.5;

export interface BeatGrid {
  bpm: number;
  firstBeatS: number;
}

/** Returns the pulse train near `approximateBpm` that correlates best with the whole recording. */
export function fitBeatGrid(
  bands: Float32Array[],
  approximateBpm: number,
): BeatGrid {
  const onsets = calculateMovingAverage(
    mixChannels(bands.slice(0, PHASE_BAND_COUNT)),
    SMOOTHING_RADIUS_FRAMES,
  );
  const stepCount = Math.max(
    MIN_STEP_COUNT,
    Math.ceil((SEARCH_RANGE * onsets.length) / MAX_DRIFT_FRAMES),
  );

  let best = { bpm: approximateBpm, phaseFrames: 0, correlation: -Infinity };
  for (let step = -stepCount; step <= stepCount; step++) {
    const bpm = approximateBpm * (1 + (SEARCH_RANGE * step) / stepCount);
    const periodFrames = convertToPeriodFrames(bpm);
    for (let phaseFrames = 0; phaseFrames < periodFrames; phaseFrames++) {
      const correlation = correlatePulseTrain(
        onsets,
        periodFrames,
        phaseFrames,
      );
      if (correlation > best.correlation) {
        best = { bpm, phaseFrames, correlation };
      }
    }
  }
  const beatTimeS = best.phaseFrames / ONSET_FRAME_RATE_HZ + ONSET_DELAY_S;
  return { bpm: best.bpm, firstBeatS: beatTimeS % (60 / best.bpm) };
}

function correlatePulseTrain(
  onsets: Float32Array,
  periodFrames: number,
  phaseFrames: number,
): number {
  let sum = 0;
  for (let frame = phaseFrames; frame < onsets.length; frame += periodFrames) {
    sum +=
      interpolateSample(onsets, frame) +
      HALF_BEAT_WEIGHT * interpolateSample(onsets, frame + periodFrames / 2);
  }
  return sum;
}
