/** Limits a device's timestamp to `serverTime`, so that a fast clock does not win later conflicts. */
export function capTimestamp(timestamp: string, serverTime: Date): string {
  const timeMs = Math.max(Date.parse(timestamp), 0);
  return new Date(Math.min(timeMs, serverTime.getTime())).toISOString();
}
