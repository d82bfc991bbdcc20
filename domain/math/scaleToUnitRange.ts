import { clampNumber } from './clampNumber';

/** Returns 0 at `zeroValue` and 1 at `oneValue`, linear between them and constant beyond. */
export function scaleToUnitRange(
  value: number,
  zeroValue: number,
  oneValue: number,
): number {
  return clampNumber((value - zeroValue) / (oneValue - zeroValue), 0, 1);
}
