import type {
  CapturedSwing,
  MissReason,
} from '../../domain/golf/capture/SwingRecorder';

/** `unreachable` means that no sample arrived before the timeout. */
export type CaptureProblem = 'permission_denied' | 'no_sensor' | 'unreachable';

export type CapturePhase =
  /** `inactive` lasts while the app is in the background or the permission prompt is open. */
  | {
      name:
        | 'inactive'
        | 'ready'
        | 'connecting'
        | 'positioning'
        | 'recording'
        | 'captured'
        | 'complete';
    }
  | { name: 'countdown'; remainingS: number }
  | { name: 'missed'; reason: MissReason }
  | { name: 'blocked'; problem: CaptureProblem };

export interface CaptureState {
  phase: CapturePhase;
  /** SWING_COUNT elements. The next attempt fills the first null. */
  swings: (CapturedSwing | null)[];
  /** The index of the swing that was captured most recently. */
  lastSwingIndex: number | null;
}

/** In these phases the capture proceeds without a touch. */
export function isCaptureRunning({ name }: CapturePhase): boolean {
  return [
    'connecting',
    'positioning',
    'countdown',
    'recording',
    'captured',
  ].includes(name);
}
