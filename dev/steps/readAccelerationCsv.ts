import type { AccelerationSample } from '../../domain/steps/AccelerationSample';
import { readNumericCsv } from '../inspect/readNumericCsv';

const COLUMN_NAMES = ['t', 'ax', 'ay', 'az'];

/** Reads a CSV file with a header row and COLUMN_NAMES in s and m/s², with gravity. */
export async function readAccelerationCsv(
  filePath: string,
): Promise<AccelerationSample[]> {
  const rows = await readNumericCsv(filePath, COLUMN_NAMES);
  return rows.map(([timeS, ax, ay, az]) => ({
    timeS,
    accelerationMPerS2: Math.hypot(ax, ay, az),
  }));
}
