import type { DeviceSong, FileProblem } from '../../model/deviceSong';
import type { ScanResult } from '../music/ScanResult';
import { formatCount } from './numbers';

const PROBLEM_TEXTS: Record<FileProblem, string> = {
  missing: 'File not found',
  protected: 'Copy-protected by its store',
  unsupported: "Can't play this format. Try an MP3.",
  damaged: 'Damaged, or not audio',
  tooLong: 'Over 10 minutes long',
};

/** Says why `song` has no tempo or cannot be played. */
export function describeSongStatus({
  problem,
  measurement,
}: DeviceSong): string {
  if (problem) {
    return PROBLEM_TEXTS[problem];
  }
  return measurement ? 'No steady beat found' : 'Waiting for its tempo';
}

/** Returns an empty string when nothing changed. */
export function describeScanResult(result: ScanResult): string {
  const { addedCount, foundCount, missingCount, duplicateCount, failedCount } =
    result;
  return [
    addedCount > 0 && `Added ${formatCount(addedCount, 'song')}.`,
    foundCount > 0 && `Found ${formatCount(foundCount, 'song')} again.`,
    missingCount > 0 && `Can't find ${formatCount(missingCount, 'song')}.`,
    duplicateCount > 0 &&
      `Skipped ${formatCount(duplicateCount, 'song')} you already have.`,
    failedCount > 0 &&
      `Couldn't add ${formatCount(failedCount, 'file')}. Check your free space and try again.`,
  ]
    .filter(Boolean)
    .join(' ');
}
