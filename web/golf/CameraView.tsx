import { useEffect, useRef, type ReactElement } from 'react';
import { CAMERA_FRAME_SIZE } from '../../domain/golf/video/LumaFrame';
import type { CameraViewProps } from '../../services/CameraView';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
const MIRRORED_VIDEO_STYLE = { ...VIDEO_STYLE, transform: 'scaleX(-1)' };

/** Reads the central square of the current frame. The green channel is close enough to luma. */
function readPixels(
  video: HTMLVideoElement,
  context: OffscreenCanvasRenderingContext2D,
): Uint8Array {
  const size = CAMERA_FRAME_SIZE;
  const scale = size / Math.min(video.videoWidth, video.videoHeight);
  const width = video.videoWidth * scale;
  const height = video.videoHeight * scale;
  context.drawImage(
    video,
    (size - width) / 2,
    (size - height) / 2,
    width,
    height,
  );
  const { data } = context.getImageData(0, 0, size, size);
  return new Uint8Array(size * size).map((_, index) => data[4 * index + 1]);
}

async function streamFrames(
  video: HTMLVideoElement,
  { position, onEvent }: CameraViewProps,
  signal: AbortSignal,
): Promise<void> {
  const context = new OffscreenCanvas(
    CAMERA_FRAME_SIZE,
    CAMERA_FRAME_SIZE,
  ).getContext('2d', { willReadFrequently: true });
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: position === 'front' ? 'user' : 'environment',
      frameRate: 60,
    },
  });
  const stopStream = (): void =>
    stream.getTracks().forEach(track => track.stop());
  if (signal.aborted || !context) {
    stopStream();
    return;
  }
  signal.addEventListener('abort', stopStream);

  const emitFrame: VideoFrameRequestCallback = (_, { mediaTime }) => {
    if (!signal.aborted) {
      video.requestVideoFrameCallback(emitFrame);
      onEvent({
        type: 'samples',
        samples: [
          {
            timeS: mediaTime,
            size: CAMERA_FRAME_SIZE,
            pixels: readPixels(video, context),
          },
        ],
      });
    }
  };
  video.srcObject = stream;
  video.requestVideoFrameCallback(emitFrame);
}

export function CameraView({
  position,
  onEvent,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const abortController = new AbortController();
    if (videoRef.current) {
      streamFrames(
        videoRef.current,
        { position, onEvent },
        abortController.signal,
      ).catch(() => onEvent({ type: 'no_sensor' }));
    }
    return () => abortController.abort();
  }, [position, onEvent]);
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={position === 'front' ? MIRRORED_VIDEO_STYLE : VIDEO_STYLE}
    />
  );
}
