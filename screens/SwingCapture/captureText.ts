import type { Explanation } from '../../components/EmptyState';
import type { MissReason } from '../../domain/golf/capture/SwingRecorder';
import { KIND_NOUNS } from '../../domain/golf/swingText';
import type { CaptureMethod, SwingKind } from '../../model/swing';
import type { SwingServices } from '../../services/SwingServices';
import type {
  CapturePhase,
  CaptureProblem,
} from '../../stores/golf/CaptureState';

export const SWING_TITLES: Record<SwingKind, string> = {
  full: 'Swing',
  putt: 'Putt',
};

export const SWING_EVENTS = [
  { event: 'takeawayTimeS', name: 'Takeaway' },
  { event: 'topTimeS', name: 'Top' },
  { event: 'impactTimeS', name: 'Impact' },
] as const;

export const PROBLEM_EXPLANATIONS: Record<
  CaptureMethod,
  Record<CaptureProblem, Explanation>
> = {
  phone: {
    permission_denied: {
      illustration: 'cellphone-off',
      title: 'Motion access is off',
      message:
        'Instep reads the motion sensors during three practice swings to time the top and impact. Allow it in your settings.',
    },
    no_sensor: {
      illustration: 'cellphone-off',
      title: 'No motion sensor',
      message:
        "This device has no gyroscope, so it can't feel a swing. Measure another way, or enter your times.",
    },
    unreachable: {
      illustration: 'cellphone-off',
      title: "The motion sensor didn't start",
      message:
        'No readings came from this device. Try again, or enter your times.',
    },
  },
  camera: {
    permission_denied: {
      illustration: 'video-off-outline',
      title: 'Camera access is off',
      message:
        'Instep films three practice swings to time the top and impact. The video never leaves your phone. Allow the camera in your settings.',
    },
    no_sensor: {
      illustration: 'video-off-outline',
      title: 'No camera available',
      message:
        'This device has no camera, or another app is using it. Measure another way, or enter your times.',
    },
    unreachable: {
      illustration: 'video-off-outline',
      title: "The camera didn't start",
      message:
        'Close other apps that use the camera and try again, or enter your times.',
    },
  },
  watch: {
    permission_denied: {
      illustration: 'watch-variant',
      title: 'Workout access is off',
      message:
        'Your watch needs a workout to keep measuring while your wrist is down. Allow Workouts for Instep in the Health app. Nothing is saved.',
    },
    no_sensor: {
      illustration: 'watch-variant',
      title: "This watch can't measure swings",
      message:
        'Its gyroscope is missing or unavailable. Measure another way, or enter your times.',
    },
    unreachable: {
      illustration: 'watch-variant',
      title: 'No watch found',
      message:
        'Check that your watch is paired and nearby, and that Instep is installed and open on it.',
    },
  },
};

const CAMERA_PUTT_EXPLANATION: Explanation = {
  illustration: 'video-off-outline',
  title: "The camera can't time a putt",
  message:
    'A putting stroke is too small to time from video. A motion sensor picks it up well.',
};

const BROWSER_WATCH_EXPLANATION: Explanation = {
  illustration: 'watch-variant',
  title: 'Watches need the phone app',
  message:
    "A browser can't reach your watch. Measure another way, or enter your times.",
};

export function getInstruction(
  method: CaptureMethod,
  kind: SwingKind,
  { name }: CapturePhase,
): string {
  const action = `Hold still, then ${KIND_NOUNS[kind]} after the tone.`;
  if (method === 'phone') {
    return `Grip the phone firmly in both hands.\n${action}`;
  }
  if (method === 'camera') {
    return `Prop the phone up and fill the outline.\n${action}`;
  }
  return name === 'connecting'
    ? 'Open Instep on your watch.\nThen tap Start there.'
    : `Put the phone where you can hear it.\n${action}`;
}

export function explainMiss(
  method: CaptureMethod,
  kind: SwingKind,
  reason: MissReason,
): string {
  const noun = KIND_NOUNS[kind];
  const isCamera = method === 'camera';
  const sensor = method === 'phone' ? 'motion sensor' : method;
  const signalAdvice =
    method === 'watch'
      ? 'Keep the phone close by.'
      : 'Close other apps and try again.';
  const messages: Record<MissReason, string> = {
    no_signal: `The ${sensor} stopped sending. ${signalAdvice}`,
    signal_gap: `The ${sensor} lost part of that ${noun}. ${signalAdvice}`,
    no_movement: isCamera
      ? 'No swing seen. Stand inside the outline, in good light.'
      : `No ${noun} felt. Start within a few seconds of the high tone.`,
    too_gentle: `That was too gentle to time. Make a longer ${noun} at your usual speed.`,
    too_large:
      'That was too big for a putt. Make a short stroke, or choose Full swing.',
    unclear: `That didn't look like a ${noun}. Hold still first, then hold your finish.`,
  };
  return messages[reason];
}

/** Returns null when `method` can measure `kind` on this platform. */
export function explainUnsupportedMethod(
  method: CaptureMethod,
  kind: SwingKind,
  { watchMotionSource }: SwingServices,
): Explanation | null {
  if (method === 'camera' && kind === 'putt') {
    return CAMERA_PUTT_EXPLANATION;
  }
  return method === 'watch' && !watchMotionSource
    ? BROWSER_WATCH_EXPLANATION
    : null;
}
