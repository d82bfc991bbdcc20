export const PREVIEW_FILE_NAME = 'preview.mp3';
const PREVIEW_DURATION_S = 30;

/** A third of the way through is usually past the introduction. Stored previews were cut by this rule. */
export function getPreviewRange(durationS: number): {
  startS: number;
  endS: number;
} {
  const startS = Math.max(
    0,
    Math.min(durationS / 3, durationS - PREVIEW_DURATION_S),
  );
  return { startS, endS: Math.min(durationS, startS + PREVIEW_DURATION_S) };
}
