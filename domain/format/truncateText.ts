/** Counts code points, so that it never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : Array.from(text).slice(0, maxLength).join('');
}
