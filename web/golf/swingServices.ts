import type { SwingServices } from '../../services/SwingServices';
import { CameraView } from './CameraView';
import { phoneMotionSource } from './phoneMotionSource';

export const swingServices: SwingServices = {
  phoneMotionSource,
  CameraView,
  keepScreenAwake() {
    // A browser without the API, or one that is saving battery, lets the screen sleep.
    const request = navigator.wakeLock?.request().catch(() => null);
    return () => {
      request?.then(sentinel => sentinel?.release());
    };
  },
};
