import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { MotionSample } from '../../domain/golf/motion/MotionSample';

const COLUMN_NAMES = ['t', 'gx', 'gy', 'gz', 'ax', 'ay', 'az'];

/** Reads a CSV file with a header row and COLUMN_NAMES in s, rad/s and m/s². */
export async function readMotionCsv(filePath: string): Promise<MotionSample[]> {
  const rows = parse<Record<string, string>>(await readFile(filePath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
  });
  return rows.map((row, rowIndex) => {
    const [timeS, gx, gy, gz, ax, ay, az] = COLUMN_NAMES.map(name => {
      const value = Number.parseFloat(row[name]);
      if (!Number.isFinite(value)) {
        throw new TypeError(
          `Column ${name} of row ${rowIndex + 1} must be a number, received ${JSON.stringify(row[name])}`,
        );
      }
      return value;
    });
    return {
      timeS,
      rotationRadPerS: [gx, gy, gz],
      accelerationMPerS2: Math.hypot(ax, ay, az),
    };
  });
}
