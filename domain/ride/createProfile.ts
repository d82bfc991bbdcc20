import type { ActivityPoint } from '../../model/activity';
import { interpolateLinearly } from '../math/interpolateLinearly';
import { smoothSymmetrically } from '../math/smoothSymmetrically';
import { cleanElevation, type ElevationSample } from './cleanElevation';

const SAMPLE_SPACING_M = 20;
const SMOOTHING_WINDOW_M = 100;
/** A route longer than 2,000 km gets a wider spacing. */
const MAX_SAMPLE_COUNT = 100_000;
/** Smaller undulations are sensor noise and do not count as ascent. */
const ASCENT_THRESHOLD_M = 2;

export interface ProfileSample extends ElevationSample {
  /** Moving time. */
  tS: number;
}

/** Returns the cleaned elevation at equal distances, smoothed over 100 m; empty without elevation. */
export function createProfile(points: ActivityPoint[]): ProfileSample[] {
  const samples = cleanElevation(points);
  if (samples.length === 0) {
    return [];
  }
  const totalM = points[points.length - 1].distanceM;
  const stepCount = Math.min(
    MAX_SAMPLE_COUNT,
    Math.ceil(totalM / SAMPLE_SPACING_M),
  );
  const distancesM = Array.from(
    { length: stepCount + 1 },
    (_, index) => totalM * (index / stepCount),
  );
  const radius = Math.floor(SMOOTHING_WINDOW_M / 2 / (totalM / stepCount));

  const timesS = interpolateLinearly(
    points.map(point => point.distanceM),
    points.map(point => point.tS),
    distancesM,
  );
  const sampleDistancesM = samples.map(sample => sample.distanceM);
  const resampleAndSmooth = (valuesM: number[]): number[] =>
    smoothSymmetrically(
      interpolateLinearly(sampleDistancesM, valuesM, distancesM),
      radius,
    );
  const elevationsM = resampleAndSmooth(samples.map(sample => sample.eleM));
  const riddenElevationsM = resampleAndSmooth(
    samples.map(sample => sample.riddenEleM),
  );
  return distancesM.map((distanceM, index) => ({
    distanceM,
    // Time spent standing at the start belongs to the first step.
    tS: index === 0 ? 0 : timesS[index],
    eleM: elevationsM[index],
    riddenEleM: riddenElevationsM[index],
  }));
}

export function calculateAscent(profile: ProfileSample[]): number {
  let ascentM = 0;
  let referenceM = profile[0].riddenEleM;
  for (const { riddenEleM } of profile) {
    if (Math.abs(riddenEleM - referenceM) >= ASCENT_THRESHOLD_M) {
      ascentM += Math.max(0, riddenEleM - referenceM);
      referenceM = riddenEleM;
    }
  }
  return ascentM;
}

export function calculateGradePct(
  start: ProfileSample,
  end: ProfileSample,
): number {
  return (
    (100 * (end.riddenEleM - start.riddenEleM)) /
    (end.distanceM - start.distanceM)
  );
}
