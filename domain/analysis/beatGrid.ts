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
const MAX_DRIFT_FRAMES = 1;
const MIN_STEP_COUNT = 10;
const PHASE_STEP_FRAMES = 0.5;
/** The bands below 900 Hz, because cymbals and chords often play off the beat. */
const PHASE_BAND_COUNT = 2;
/** 17 ms, because the instruments of one beat do not start together. */
const SMOOTHING_RADIUS_FRAMES = 1;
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
  const bpm = refineBpm(mixChannels(bands), approximateBpm);
  const lowOnsets = calculateMovingAverage(
    mixChannels(bands.slice(0, PHASE_BAND_COUNT)),
    SMOOTHING_RADIUS_FRAMES,
  );
  const beatTimeS =
    findPhase(lowOnsets, bpm).phaseFrames / ONSET_FRAME_RATE_HZ + ONSET_DELAY_S;
  return { bpm, firstBeatS: beatTimeS % (60 / bpm) };
}

function refineBpm(onsets: Float32Array, approximateBpm: number): number {
  const stepCount = Math.max(
    MIN_STEP_COUNT,
    Math.ceil((SEARCH_RANGE * onsets.length) / MAX_DRIFT_FRAMES),
  );
  let best = { bpm: approximateBpm, correlation: -Infinity };
  for (let step = -stepCount; step <= stepCount; step++) {
    const bpm = approximateBpm * (1 + (SEARCH_RANGE * step) / stepCount);
    const { correlation } = findPhase(onsets, bpm);
    if (correlation > best.correlation) {
      best = { bpm, correlation };
    }
  }
  return best.bpm;
}

function findPhase(
  onsets: Float32Array,
  bpm: number,
): { phaseFrames: number; correlation: number } {
  const periodFrames = convertToPeriodFrames(bpm);
  let best = { phaseFrames: 0, correlation: -Infinity };
  for (
    let phaseFrames = 0;
    phaseFrames < periodFrames;
    phaseFrames += PHASE_STEP_FRAMES
  ) {
    const correlation = correlatePulseTrain(onsets, periodFrames, phaseFrames);
    if (correlation > best.correlation) {
      best = { phaseFrames, correlation };
    }
  }
  return best;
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
