import { DISTANCE_UNITS } from './distance';

/** Quarters and tenths of a mile are both multiples of this. */
const METRES_PER_TWENTIETH_MILE = DISTANCE_UNITS.imperial.lengthM / 20;

export function formatSegmentDistance(distanceM: number): string {
  const { value, symbol } = selectDistanceUnit(distanceM);
  return `${value}\u00a0${symbol}`;
}

/** Selects the unit in which the section was written: 400 m repeats keep that name for a runner who counts miles. */
export function selectDistanceUnit(distanceM: number): {
  value: number;
  symbol: string;
  name: string;
} {
  const twentiethCount = Math.round(distanceM / METRES_PER_TWENTIETH_MILE);
  if (Math.abs(twentiethCount * METRES_PER_TWENTIETH_MILE - distanceM) < 1) {
    return { value: twentiethCount / 20, symbol: 'mi', name: 'mile' };
  }
  return distanceM < 1000
    ? { value: Math.round(distanceM), symbol: 'm', name: 'metre' }
    : {
        value: Math.round(distanceM / 10) / 100,
        symbol: 'km',
        name: 'kilometre',
      };
}
