import type { ActivityPoint } from '../../model/activity';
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

/** Interpolates linearly at the ascending `distancesM`, holding the first and last values beyond the ends. */
function resampleByDistance<Item extends { distanceM: number }>(
  items: Item[],
  getValue: (item: Item) => number,
  distancesM: number[],
): number[] {
  let index = 0;
  return distancesM.map(distanceM => {
    while (index < items.length && items[index].distanceM <= distanceM) {
      index += 1;
    }
    const before = items[Math.max(0, index - 1)];
    const after = items[Math.min(index, items.length - 1)];
    if (before === after) {
      return getValue(before);
    }
    const fraction =
      (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
    return getValue(before) + (getValue(after) - getValue(before)) * fraction;
  });
}

/** Unlike in `calculateMovingAverage`, the window narrows symmetrically at the ends, which preserves the slope there. */
function smoothElevations(values: number[], maxRadius: number): number[] {
  return values.map((_, index) => {
    const radius = Math.min(maxRadius, index, values.length - 1 - index);
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset += 1) {
      sum += values[index + offset];
    }
    return sum / (2 * radius + 1);
  });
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

  const timesS = resampleByDistance(points, point => point.tS, distancesM);
  const elevationsM = smoothElevations(
    resampleByDistance(samples, sample => sample.eleM, distancesM),
    radius,
  );
  const riddenElevationsM = smoothElevations(
    resampleByDistance(samples, sample => sample.riddenEleM, distancesM),
    radius,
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
