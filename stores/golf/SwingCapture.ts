import { createStore } from 'zustand';
import type {
  CapturedSwing,
  MissReason,
  SwingRecorder,
} from '../../domain/golf/capture/SwingRecorder';
import { type CaptureMethod, SWING_COUNT } from '../../model/swing';
import type { Unsubscribe } from '../../services/ListenerSet';
import type { SensorEvent, SensorSource } from '../../services/MotionSource';
import type {
  Permission,
  PermissionService,
} from '../../services/PermissionService';
import type { PreviewState } from '../player/previewStore';
import {
  type CapturePhase,
  type CaptureProblem,
  type CaptureState,
  getAttemptIndex,
  isCaptureRunning,
} from './CaptureState';
import { CAPTURE_TONES, COUNTDOWN_S } from './captureTones';

/** The golfer has to open the app on the watch, which takes longer than a sensor's start. */
const CONNECTION_TIMEOUTS_MS: Record<CaptureMethod, number> = {
  phone: 3000,
  camera: 8000,
  watch: 45_000,
};
/** The time to take the stance after touching the screen. A camera is a few steps away. */
const POSITIONING_DURATIONS_MS: Record<CaptureMethod, number> = {
  phone: 1000,
  camera: 5000,
  watch: 2000,
};
/** The time to return from the finish before the next countdown. */
const RECOVERY_MS = 1500;
export const POLL_INTERVAL_MS = 250;
const SWING_TIMEOUT_MS = 8000;
/** Four watch batches. */
const SIGNAL_TIMEOUT_MS = 2000;

interface SwingCaptureOptions<Sample> {
  method: CaptureMethod;
  source: SensorSource<Sample>;
  createRecorder(): SwingRecorder<Sample>;
  permissionService: PermissionService;
  tonePlayer: Pick<PreviewState, 'playTones' | 'stopSound'>;
}

/** The state machine that captures SWING_COUNT swings. Each phase has at most one pending timer. */
export class SwingCapture<Sample = unknown> {
  readonly store = createStore<CaptureState>(() => ({
    phase: { name: 'inactive' },
    swings: Array(SWING_COUNT).fill(null),
    lastSwingIndex: null,
    redoIndex: null,
  }));

  private recorder: SwingRecorder<Sample> | null = null;
  private unsubscribe: Unsubscribe | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastSampleAtMs = -Infinity;
  private isRequestingPermission = false;
  private isInSettings = false;

  constructor(private readonly options: SwingCaptureOptions<Sample>) {}

  /** Leaves the `inactive` or the `blocked` phase. */
  activateCapture = (): void => {
    if (this.isComplete()) {
      this.enterPhase({ name: 'complete' });
    } else if (this.options.method === 'camera') {
      // The preview runs before the first attempt, so that the golfer can aim the camera.
      this.requirePermission('camera', () => {
        this.startSource();
        this.enterPhase({ name: 'ready' });
      });
    } else {
      this.enterPhase({ name: 'ready' });
    }
  };

  /** Stops the sensor and the tones, and keeps the captured swings. */
  deactivateCapture = (): void => {
    this.pauseCapture();
    this.stopSource();
    this.enterPhase({ name: 'inactive' });
  };

  setForeground = (isForeground: boolean): void => {
    if (isForeground && this.isInSettings) {
      this.isInSettings = false;
      this.activateCapture();
    }
    // Android reports the background during each permission request, so a request on every return would loop.
    if (this.isRequestingPermission || this.getPhase().name === 'blocked') {
      return;
    }
    if (!isForeground) {
      this.deactivateCapture();
    } else if (this.getPhase().name === 'inactive') {
      this.activateCapture();
    }
  };

  /** The capture tries again when the user returns. */
  openSettings = (): void => {
    this.isInSettings = true;
    this.options.permissionService.openSettings?.();
  };

  startCapture = (): void => {
    // A browser allows audio only after a call from a press handler.
    this.options.tonePlayer.playTones([]);
    if (this.options.method === 'phone') {
      this.requirePermission('motion', () => this.connectSource());
    } else {
      this.connectSource();
    }
  };

  /** Leaves the source running, so that a watch needs no second start. */
  pauseCapture = (): void => {
    if (isCaptureRunning(this.getPhase())) {
      this.options.tonePlayer.stopSound();
      this.enterPhase({ name: 'ready' });
    }
  };

  redoSwing = (swingIndex: number): void => {
    this.pauseCapture();
    this.store.setState({ lastSwingIndex: null, redoIndex: swingIndex });
    this.startCapture();
  };

  cancelRedo = (): void => {
    this.pauseCapture();
    this.store.setState(({ redoIndex }) => ({
      lastSwingIndex: redoIndex,
      redoIndex: null,
    }));
    if (this.isComplete()) {
      this.stopSource();
    }
    this.enterPhase({ name: this.isComplete() ? 'complete' : 'ready' });
  };

  replaceSwing = (swingIndex: number, swing: CapturedSwing): void => {
    this.store.setState(({ swings }) => ({
      swings: swings.map((other, index) =>
        index === swingIndex ? swing : other,
      ),
    }));
  };

  private getPhase(): CapturePhase {
    return this.store.getState().phase;
  }

  private isComplete(): boolean {
    return getAttemptIndex(this.store.getState()) === -1;
  }

  private hasSignal(): boolean {
    return Date.now() - this.lastSampleAtMs < SIGNAL_TIMEOUT_MS;
  }

  private enterPhase(phase: CapturePhase): void {
    clearTimeout(this.timer);
    if (phase.name !== 'recording') {
      this.recorder = null;
    }
    this.store.setState({ phase });
  }

  private scheduleStep(delayMs: number, runStep: () => void): void {
    this.timer = setTimeout(runStep, delayMs);
  }

  private async requirePermission(
    permission: Permission,
    onGranted: () => void,
  ): Promise<void> {
    const phaseAtRequest = this.getPhase();
    this.isRequestingPermission = true;
    const status =
      await this.options.permissionService.requestPermission(permission);
    this.isRequestingPermission = false;
    if (this.getPhase() !== phaseAtRequest) {
      return;
    }
    if (status === 'granted') {
      onGranted();
    } else {
      this.blockCapture(
        status === 'denied' ? 'permission_denied' : 'no_sensor',
      );
    }
  }

  private startSource(): void {
    this.unsubscribe ??= this.options.source.subscribe(event =>
      this.handleEvent(event),
    );
  }

  private stopSource(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.lastSampleAtMs = -Infinity;
  }

  private connectSource(): void {
    if (this.hasSignal()) {
      this.startPositioning();
      return;
    }
    this.enterPhase({ name: 'connecting' });
    this.scheduleStep(CONNECTION_TIMEOUTS_MS[this.options.method], () =>
      this.blockCapture('unreachable'),
    );
    this.startSource();
  }

  private handleEvent(event: SensorEvent<Sample>): void {
    if (event.type === 'samples') {
      this.lastSampleAtMs = Date.now();
      event.samples.forEach(sample => this.recorder?.addSample(sample));
      if (this.getPhase().name === 'connecting') {
        this.startPositioning();
      }
    } else if (event.type === 'stopped') {
      this.lastSampleAtMs = -Infinity;
      if (isCaptureRunning(this.getPhase())) {
        this.pauseCapture();
        this.connectSource();
      }
    } else {
      this.blockCapture(event.type);
    }
  }

  private blockCapture(problem: CaptureProblem): void {
    this.deactivateCapture();
    // Ending a redo keeps the captured swings reachable without the sensor.
    this.store.setState({ redoIndex: null });
    this.enterPhase({ name: 'blocked', problem });
  }

  private startPositioning(): void {
    this.enterPhase({ name: 'positioning' });
    this.scheduleStep(POSITIONING_DURATIONS_MS[this.options.method], () =>
      this.startCountdown(),
    );
  }

  private startCountdown(): void {
    this.options.tonePlayer.playTones(CAPTURE_TONES.countdown);
    this.showCountdown(COUNTDOWN_S);
  }

  private showCountdown(remainingS: number): void {
    this.enterPhase({ name: 'countdown', remainingS });
    if (remainingS > 1) {
      this.scheduleStep(1000, () => this.showCountdown(remainingS - 1));
      return;
    }
    // The last second is recorded too, because the detectors need the address.
    const recorder = this.options.createRecorder();
    this.recorder = recorder;
    this.scheduleStep(1000, () => {
      this.enterPhase({ name: 'recording' });
      this.pollRecorder(recorder, SWING_TIMEOUT_MS);
    });
  }

  private pollRecorder(
    recorder: SwingRecorder<Sample>,
    remainingMs: number,
  ): void {
    const result = recorder.findSwing();
    if (result === 'signal_gap') {
      this.reportMiss(result);
    } else if (result) {
      this.acceptSwing(result);
    } else if (remainingMs > 0) {
      this.scheduleStep(POLL_INTERVAL_MS, () =>
        this.pollRecorder(recorder, remainingMs - POLL_INTERVAL_MS),
      );
    } else {
      this.reportMiss(this.hasSignal() ? recorder.explainMiss() : 'no_signal');
    }
  }

  private reportMiss(reason: MissReason): void {
    this.options.tonePlayer.playTones(CAPTURE_TONES.missed);
    this.enterPhase({ name: 'missed', reason });
  }

  private acceptSwing(swing: CapturedSwing): void {
    const swingIndex = getAttemptIndex(this.store.getState());
    this.replaceSwing(swingIndex, swing);
    this.store.setState({ lastSwingIndex: swingIndex, redoIndex: null });
    const name = this.isComplete() ? 'complete' : 'captured';
    this.options.tonePlayer.playTones(CAPTURE_TONES[name]);
    this.enterPhase({ name });
    if (name === 'complete') {
      this.stopSource();
    } else {
      this.scheduleStep(RECOVERY_MS, () => this.startCountdown());
    }
  }
}
