import { Platform } from 'react-native';
import {
  trigger,
  type HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import type { HapticKind } from '../services/HapticKind';

type FeedbackTypes = Record<HapticKind, keyof typeof HapticFeedbackTypes>;

/** `HapticFeedbackConstants.CONFIRM` exists from this Android API level. */
const CONFIRM_API_LEVEL = 30;

export function playHaptic(kind: HapticKind): void {
  trigger(getFeedbackTypes()[kind]);
}

/**
 * Returns the types that the library plays with `View.performHapticFeedback` or a UIKit feedback generator, which follow
 * the system's settings. On Android, its other types call the vibrator directly.
 */
function getFeedbackTypes(): FeedbackTypes {
  if (Platform.OS === 'android') {
    return {
      selection: 'clockTick',
      impact: 'virtualKey',
      success: Platform.Version >= CONFIRM_API_LEVEL ? 'confirm' : 'longPress',
    };
  }
  return {
    selection: 'selection',
    impact: 'impactLight',
    success: 'notificationSuccess',
  };
}
