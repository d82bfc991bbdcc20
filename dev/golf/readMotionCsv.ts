import type { MotionSample } from '../../domain/golf/motion/MotionSample';
import { readNumericCsv } from '../inspect/readNumericCsv';

const COLUMN_NAMES = ['t', 'gx', 'gy', 'gz', 'ax', 'ay', 'az'];

/** Reads a CSV file with a header row and COLUMN_NAMES in s, rad/s and m/s². */
export async function readMotionCsv(filePath: string): Promise<MotionSample[]> {
  const rows = await readNumericCsv(filePath, COLUMN_NAMES);
  return rows.map(([timeS, gx, gy, gz, ax, ay, az]) => ({
    timeS,
    rotationRadPerS: [gx, gy, gz],
    accelerationMPerS2: Math.hypot(ax, ay, az),
  }));
}
