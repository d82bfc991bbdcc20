import { useCallback, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { downsampleLuma } from '../../domain/golf/video/downsampleLuma';
import { CAMERA_FRAME_SIZE } from '../../domain/golf/video/LumaFrame';
import type { CameraViewProps } from '../../services/CameraView';

/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
const SECONDS_PER_TIMESTAMP_UNIT = Platform.OS === 'android' ? 1e-9 : 1;
/** The session negotiates the nearest frame rate that the camera supports. */
const CONSTRAINTS = [{ fps: 60 }];

export function CameraView({
  position,
  onEvent,
}: CameraViewProps): ReactElement | null {
  const requestedDevice = useCameraDevice(position);
  const otherDevice = useCameraDevice(position === 'front' ? 'back' : 'front');
  const device = requestedDevice ?? otherDevice;

  const emitFrame = useCallback(
    (timeS: number, buffer: ArrayBuffer) =>
      onEvent({
        type: 'samples',
        samples: [
          { timeS, size: CAMERA_FRAME_SIZE, pixels: new Uint8Array(buffer) },
        ],
      }),
    [onEvent],
  );
  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const lumaPlane = frame.getPlanes()[0];
        // On Android, the plane's own `width` is its row stride, which includes the padding.
        const { width, height } = frame;
        const { bytesPerRow } = lumaPlane;
        const bytes = new Uint8Array(lumaPlane.getPixelBuffer());
        const pixels = downsampleLuma(
          { width, height, bytesPerRow, bytes },
          CAMERA_FRAME_SIZE,
        );
        scheduleOnRN(
          emitFrame,
          frame.timestamp * SECONDS_PER_TIMESTAMP_UNIT,
          pixels.buffer,
        );
      } finally {
        frame.dispose();
      }
    },
    [emitFrame],
  );
  const frameOutput = useFrameOutput({
    pixelFormat: 'yuv',
    targetResolution: CommonResolutions.VGA_4_3,
    // The detector measures vertical movement, so the frames must be upright.
    enablePhysicalBufferRotation: true,
    onFrame: processFrame,
    // The recorder finds gaps from the timestamps. Without a handler, the library logs each drop.
    onFrameDropped: () => {},
  });

  if (!device) {
    return null;
  }
  return (
    <Camera
      isActive
      allowBackgroundAudioPlayback
      device={device}
      outputs={[frameOutput]}
      constraints={CONSTRAINTS}
      resizeMode="cover"
      // Android's default, a SurfaceView, ignores the rounded corners of its parent.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      onError={() => onEvent({ type: 'no_sensor' })}
      onInterruptionStarted={() => onEvent({ type: 'stopped' })}
    />
  );
}
