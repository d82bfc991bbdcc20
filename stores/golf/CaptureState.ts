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
  /** SWING_COUNT elements. */
  swings: (CapturedSwing | null)[];
  /** The index of the swing that was captured most recently. */
  lastSwingIndex: number | null;
  /** The index of the swing that is being redone. It stays in `swings` until there is a new one. */
  redoIndex: number | null;
}

/** Returns the index that the next swing is stored at, or -1 when the capture is complete. */
export function getAttemptIndex({
  swings,
  redoIndex,
}: Pick<CaptureState, 'swings' | 'redoIndex'>): number {
  return redoIndex ?? swings.indexOf(null);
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
