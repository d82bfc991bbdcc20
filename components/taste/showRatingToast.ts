import { showToast } from '../ToastHost';

/** Offers Undo for a rating. `undoRating` is null when the rating was not stored, which sync reports itself. */
export function showRatingToast(
  message: string,
  undoRating: (() => void) | null,
): void {
  if (undoRating) {
    showToast(message, { label: 'Undo', onPress: undoRating });
  }
}
