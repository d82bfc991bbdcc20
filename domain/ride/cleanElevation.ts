import type { ActivityPoint } from '../../model/activity';

/** Land lies within this range. Devices write values outside it for "no reading". */
const MIN_ELEVATION_M = -450;
const MAX_ELEVATION_M = 9000;
/** As steep as the steepest streets. */
const MAX_SLOPE = 0.35;
/** How far a single sample may exceed MAX_SLOPE before it is a spike. */
const SPIKE_MARGIN_M = 3;
/** The same for a lasting change. It is larger, because some devices update elevation in coarse steps. */
const JUMP_MARGIN_M = 25;
/** Readings that a jump separates from the rest are invalid when they span less than this. */
const MIN_SECTION_LENGTH_M = 100;

export interface ElevationSample {
  distanceM: number;
  /** Above sea level. */
  eleM: number;
  /** The net height gained by riding: without lifts during pauses and without altimeter jumps. */
  riddenEleM: number;
}

interface Reading {
  distanceM: number;
  eleM: number;
  /** The number of pauses before this reading. */
  pauseCount: number;
}

function listReadings(points: ActivityPoint[]): Reading[] {
  const readings: Reading[] = [];
  let pauseCount = 0;
  for (const { distanceM, eleM, isAfterPause } of points) {
    pauseCount += isAfterPause ? 1 : 0;
    if (eleM !== null && eleM > MIN_ELEVATION_M && eleM < MAX_ELEVATION_M) {
      readings.push({ distanceM, eleM, pauseCount });
    }
  }
  return readings;
}

function isTooSteep(first: Reading, second: Reading, marginM: number): boolean {
  return (
    Math.abs(second.eleM - first.eleM) >
    marginM + MAX_SLOPE * Math.abs(second.distanceM - first.distanceM)
  );
}

/** The first and last readings are judged by their only neighbour. */
function dropSpikes(readings: Reading[]): Reading[] {
  return readings.filter((reading, index) => {
    const previous = readings[index - 1] ?? readings[index + 1] ?? reading;
    const next = readings[index + 1] ?? previous;
    const isExtremum =
      (reading.eleM - previous.eleM) * (reading.eleM - next.eleM) > 0;
    return !(
      isExtremum &&
      isTooSteep(previous, reading, SPIKE_MARGIN_M) &&
      isTooSteep(reading, next, SPIKE_MARGIN_M)
    );
  });
}

/** Drops the zeros of a sensor dropout, and the first readings of an uncalibrated altimeter. */
function dropInvalidSections(readings: Reading[]): Reading[] {
  const sections: Reading[][] = [];
  readings.forEach((reading, index) => {
    if (
      index === 0 ||
      isTooSteep(readings[index - 1], reading, JUMP_MARGIN_M)
    ) {
      sections.push([]);
    }
    sections[sections.length - 1].push(reading);
  });
  return sections
    .filter(
      section =>
        section[section.length - 1].distanceM - section[0].distanceM >=
        MIN_SECTION_LENGTH_M,
    )
    .filter(section => section.some(reading => reading.eleM !== 0))
    .flat();
}

/** Returns the valid elevations of `points`; none when the ride has no usable elevation. */
export function cleanElevation(points: ActivityPoint[]): ElevationSample[] {
  const readings = dropInvalidSections(dropSpikes(listReadings(points)));
  let riddenEleM = 0;
  return readings.map((reading, index) => {
    const previous = readings[index - 1] ?? reading;
    if (
      previous.pauseCount === reading.pauseCount &&
      !isTooSteep(previous, reading, JUMP_MARGIN_M)
    ) {
      riddenEleM += reading.eleM - previous.eleM;
    }
    return { distanceM: reading.distanceM, eleM: reading.eleM, riddenEleM };
  });
}
