import { showToast } from '../../components/ToastHost';
import { getErrorMessage } from '../../model/errors';

/** Shows `message` with Undo. If `undoAction` throws, a second toast gives the reason. */
export function showUndoToast(message: string, undoAction: () => void): void {
  showToast(message, {
    label: 'Undo',
    onPress() {
      try {
        undoAction();
      } catch (error) {
        showToast(getErrorMessage(error));
      }
    },
  });
}
