import {
  trigger,
  type HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import type { HapticKind } from '../services/HapticKind';

/**
 * On Android, the library plays these types with `View.performHapticFeedback`, which follows the system's touch feedback
 * setting. Its `selection`, `impact*` and `notification*` types call the vibrator directly.
 */
const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  selection: 'clockTick',
  impact: 'virtualKey',
  success: 'confirm',
};

export function playHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
