import type { Units } from '../../model/user';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export interface ImperialHeight {
  feet: number;
  inches: number;
}

export function convertToImperialHeight(heightCm: number): ImperialHeight {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: totalInches % INCHES_PER_FOOT,
  };
}

export function convertToHeightCm({ feet, inches }: ImperialHeight): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

export function formatHeight(heightCm: number, units: Units): string {
  if (units === 'metric') {
    return `${Math.round(heightCm)} cm`;
  }
  const { feet, inches } = convertToImperialHeight(heightCm);
  return `${feet} ft ${inches} in`;
}
