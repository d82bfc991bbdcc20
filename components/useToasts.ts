import { useContext, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../model/errors';
import { ScopeSignalContext } from '../stores/StoresContext';
import { openSheetCountStore } from './sheetState';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastProps {
  action?: ToastAction;
  /** False when a sheet opens later. That sheet covers the toast, which would otherwise cover its header. */
  wasSheetOpen: boolean;
}

export interface Toasts {
  /** Shows a short confirmation. */
  showToast(message: string, action?: ToastAction): void;
  /**
   * Shows `message` with Undo. If `undoAction` throws, a second toast gives the reason. A null
   * `undoAction` means that the change was not stored, which ToastHost reports itself.
   */
  showUndoToast(message: string, undoAction: (() => void) | null): void;
  hideToast(): void;
}

/** The result shows nothing once its AccountScope has ended, so a late response never reaches the next user. */
export function useToasts(): Toasts {
  const signal = useContext(ScopeSignalContext);
  return useMemo(() => createToasts(signal), [signal]);
}

function createToasts(signal: AbortSignal | null): Toasts {
  function showToast(message: string, action?: ToastAction): void {
    if (signal?.aborted) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({
      text1: message,
      props: { action, wasSheetOpen: openSheetCountStore.getState() > 0 },
      visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    });
  }

  return {
    showToast,
    hideToast: () => Toast.hide(),
    showUndoToast(message, undoAction) {
      if (!undoAction) {
        return;
      }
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
    },
  };
}
