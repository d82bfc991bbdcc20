import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';

/** Returns each row's values in the order of `columnNames`. The file has a header row, and is gzipped if it ends in .gz. */
export async function readNumericCsv(
  filePath: string,
  columnNames: string[],
): Promise<number[][]> {
  const bytes = await readFile(filePath);
  const rows = parse<Record<string, string>>(
    filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes,
    { bom: true, columns: true, skip_empty_lines: true, trim: true },
  );
  return rows.map((row, rowIndex) =>
    columnNames.map(name => {
      const value = Number.parseFloat(row[name]);
      if (!Number.isFinite(value)) {
        throw new TypeError(
          `Column ${name} of row ${rowIndex + 1} must be a number, received ${JSON.stringify(row[name])}`,
        );
      }
      return value;
    }),
  );
}
