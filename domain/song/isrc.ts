/** An International Standard Recording Code, without separators. */
export const ISRC_PATTERN = /^[A-Z]{2}[A-Z\d]{3}\d{7}$/;

/** Accepts lower case, hyphens and spaces. */
export function parseIsrc(text: string): string | null {
  const isrc = text.toUpperCase().replace(/[\s-]/g, '');
  return ISRC_PATTERN.test(isrc) ? isrc : null;
}
