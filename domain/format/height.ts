import { heightCmSchema, type Units } from '../../model/user';
import { parseDecimal } from './numbers';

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

/** The fields of a height form. Each system of units reads only its own. */
export interface HeightText {
  centimetres: string;
  feet: string;
  inches: string;
}

/** Returns null unless `text` is a height in the accepted range. Empty inches count as 0. */
export function parseHeightCm(text: HeightText, units: Units): number | null {
  const heightCm =
    units === 'metric'
      ? parseDecimal(text.centimetres)
      : parseImperialHeightCm(text);
  return heightCmSchema.safeParse(heightCm).data ?? null;
}

function parseImperialHeightCm(text: HeightText): number | null {
  const feet = parseDecimal(text.feet);
  const inches = parseDecimal(text.inches || '0');
  return feet === null || inches === null
    ? null
    : (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

export function formatHeight(heightCm: number, units: Units): string {
  if (units === 'metric') {
    return `${Math.round(heightCm)} cm`;
  }
  const { feet, inches } = convertToImperialHeight(heightCm);
  return `${feet} ft ${inches} in`;
}
