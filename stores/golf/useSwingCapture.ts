import { useEffect, useState } from 'react';
import { createMotionRecorder } from '../../domain/golf/capture/createMotionRecorder';
import { createVideoRecorder } from '../../domain/golf/capture/createVideoRecorder';
import type { LumaFrame } from '../../domain/golf/video/LumaFrame';
import type { CaptureMethod, SwingKind } from '../../model/swing';
import type { CameraViewProps } from '../../services/CameraView';
import { ListenerSet } from '../../services/ListenerSet';
import type { SensorEvent } from '../../services/MotionSource';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../StoresContext';
import { SwingCapture } from './SwingCapture';

export interface SwingCaptureBinding {
  capture: SwingCapture;
  onCameraEvent: CameraViewProps['onEvent'];
}

/** Creates a capture for the first `method` and `kind`. It is active while its screen is focused and in the foreground. */
export function useSwingCapture(
  method: CaptureMethod,
  kind: SwingKind,
  isFocused: boolean,
): SwingCaptureBinding {
  const {
    foregroundMonitor,
    permissionService,
    phoneMotionSource,
    watchMotionSource,
  } = useServices();
  const { player } = useStores();
  const [cameraEvents] = useState(
    () => new ListenerSet<SensorEvent<LumaFrame>>(),
  );

  const [capture] = useState((): SwingCapture => {
    const options = {
      method,
      permissionService,
      tonePlayer: player.preview.getState(),
    };
    if (method === 'camera') {
      return new SwingCapture({
        ...options,
        source: cameraEvents,
        createRecorder: createVideoRecorder,
      });
    }
    const source = method === 'phone' ? phoneMotionSource : watchMotionSource;
    if (!source) {
      throw new Error(
        `method "${method}" requires a MotionSource in AppServices`,
      );
    }
    return new SwingCapture({
      ...options,
      source,
      createRecorder: () => createMotionRecorder(kind),
    });
  });

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    capture.activateCapture();
    const unsubscribe = foregroundMonitor.subscribe(capture.setForeground);
    return () => {
      unsubscribe();
      capture.deactivateCapture();
    };
  }, [capture, foregroundMonitor, isFocused]);

  return { capture, onCameraEvent: cameraEvents.emit };
}
