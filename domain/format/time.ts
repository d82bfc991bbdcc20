/** Formats `durationS` as m:ss, or as h:mm:ss from one hour. */
export function formatClock(durationS: number): string {
  const totalS = Math.round(durationS);
  return totalS >= 3600
    ? formatLongClock(totalS)
    : `${Math.floor(totalS / 60)}:${padDigits(totalS % 60)}`;
}

/** Formats `durationS` as h:mm:ss. */
export function formatLongClock(durationS: number): string {
  const totalS = Math.round(durationS);
  return `${Math.floor(totalS / 3600)}:${padDigits(Math.floor(totalS / 60) % 60)}:${padDigits(totalS % 60)}`;
}

/** Formats `durationS`, rounded to minutes, as "32 min", "2 h" or "1 h 48 min", with no-break spaces. */
export function formatMinutes(durationS: number): string {
  const totalMin = Math.round(durationS / 60);
  const hourCount = Math.floor(totalMin / 60);
  const minuteCount = totalMin % 60;
  if (hourCount === 0) {
    return `${minuteCount}\u00A0min`;
  }
  return minuteCount === 0
    ? `${hourCount}\u00A0h`
    : `${hourCount}\u00A0h\u00A0${minuteCount}\u00A0min`;
}

/**
 * Parses minutes, m:ss or h:mm:ss, and returns null for other text or a time of 0.
 * A point or a comma can replace the colon, which some keypads lack.
 */
export function parseClockS(text: string): number | null {
  const trimmedText = text.trim();
  if (!/^\d{1,3}([:.,][0-5]\d){0,2}$/.test(trimmedText)) {
    return null;
  }
  const parts = trimmedText.split(/[:.,]/).map(Number);
  const durationS =
    parts.length === 1
      ? parts[0] * 60
      : parts.reduce((totalS, part) => totalS * 60 + part);
  return durationS || null;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
