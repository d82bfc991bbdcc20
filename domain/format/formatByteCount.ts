const UNIT_RATIO = 1024;

/** Returns "12 KB", "4.2 MB" or "1 GB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount / UNIT_RATIO;
  if (kilobytes < UNIT_RATIO) {
    return `${Math.ceil(kilobytes)} KB`;
  }
  const megabytes = kilobytes / UNIT_RATIO;
  return megabytes < UNIT_RATIO
    ? `${roundSize(megabytes)} MB`
    : `${roundSize(megabytes / UNIT_RATIO)} GB`;
}

function roundSize(size: number): number {
  return Number(size.toFixed(size < 10 ? 1 : 0));
}
