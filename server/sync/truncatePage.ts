import { MAX_PAGE_BYTES, SYNC_PAGE_SIZE } from '../../model/sync';

/** Returns the first rows, up to SYNC_PAGE_SIZE of them or the one that reaches MAX_PAGE_BYTES. */
export function truncatePage<Row extends { sizeBytes: number }>(
  rows: Row[],
): Row[] {
  const page: Row[] = [];
  let totalBytes = 0;
  for (const row of rows) {
    page.push(row);
    totalBytes += row.sizeBytes;
    if (page.length === SYNC_PAGE_SIZE || totalBytes >= MAX_PAGE_BYTES) {
      break;
    }
  }
  return page;
}
