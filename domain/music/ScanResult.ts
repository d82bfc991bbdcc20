export interface ScanResult {
  addedCount: number;
  /** Known songs whose file was found at another path, or after it was missing. */
  foundCount: number;
  /** Songs whose file is missing since the last scan. */
  missingCount: number;
  /** Picked files that the library already has. */
  duplicateCount: number;
  /** Files that could not be copied or read. */
  failedCount: number;
}
