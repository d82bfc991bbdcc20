import type { LumaFrame } from '../domain/golf/video/LumaFrame';
import type { SensorEvent } from './MotionSource';

export type CameraPosition = 'front' | 'back';

/**
 * A preview that fills its square parent, and reports that square as frames of CAMERA_FRAME_SIZE.
 * The camera runs while the view is mounted.
 */
export interface CameraViewProps {
  position: CameraPosition;
  /** Must keep its identity between renders. */
  onEvent(event: SensorEvent<LumaFrame>): void;
}
