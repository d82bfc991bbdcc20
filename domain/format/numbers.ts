/** Returns "1 song" or "1,200 songs". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  // toLocaleString creates a formatter on each call, which is slow in Hermes.
  const countText = count < 1000 ? String(count) : count.toLocaleString('en');
  return `${countText} ${noun}${count === 1 ? '' : 's'}`;
}

/** Parses a non-negative number with a decimal point or a decimal comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText)
    ? Number(normalizedText)
    : null;
}
