import { convertToEpochSeconds, type FitRecord } from './readFitSamples';

/** Misaligned bytes decode to times that are years apart. A device can stay paused for weeks. */
const MAX_TIME_GAP_S = 30 * 24 * 3600;
/** A device corrects its clock when it gets a GPS fix. */
const MAX_CLOCK_CORRECTION_S = 60;
/** After a tunnel, a device adds the missed distance in one record. */
const DISTANCE_MARGIN_M = 500;
/** 108 km/h. */
const MAX_SPEED_MPS = 30;

/** Returns the number of leading records whose time and distance can follow from the earlier ones. */
export function countContinuousRecords(records: FitRecord[]): number {
  let previousTimeS: number | undefined;
  let previousDistanceM: number | undefined;
  for (const [index, { timestamp, distance }] of records.entries()) {
    const timeS = convertToEpochSeconds(timestamp);
    if (timeS === null) {
      return index;
    }
    const gapS = timeS - (previousTimeS ?? timeS);
    const stepM =
      distance === undefined ? 0 : distance - (previousDistanceM ?? distance);
    if (
      gapS < -MAX_CLOCK_CORRECTION_S ||
      gapS > MAX_TIME_GAP_S ||
      stepM > DISTANCE_MARGIN_M + Math.abs(gapS) * MAX_SPEED_MPS
    ) {
      return index;
    }
    previousTimeS = timeS;
    // A disconnected sensor reads 0.
    previousDistanceM = distance || previousDistanceM;
  }
  return records.length;
}
