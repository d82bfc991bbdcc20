import type { ComponentType } from 'react';
import type { CameraViewProps } from './CameraView';
import type { Unsubscribe } from './ListenerSet';
import type { MotionSource } from './MotionSource';

/** The part of AppServices that Swing Capture uses. */
export interface SwingServices {
  phoneMotionSource: MotionSource;
  /** Absent in a browser. */
  watchMotionSource?: MotionSource;
  CameraView: ComponentType<CameraViewProps>;
  /** Prevents the screen lock until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}
