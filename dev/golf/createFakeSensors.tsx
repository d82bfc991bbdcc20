import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { encodeFrameUri } from '../../domain/golf/video/encodeFrameUri';
import type { LumaFrame } from '../../domain/golf/video/LumaFrame';
import type { CameraViewProps } from '../../services/CameraView';
import { createWatchMotionSource } from '../../services/createWatchMotionSource';
import type { SwingServices } from '../../services/SwingServices';
import { FakeGolfer } from './FakeGolfer';
import { FakeWatchLink } from './FakeWatchLink';
import { generateFrames } from './generateFrames';
import { generateMotion } from './generateMotion';

/** Five motion samples, or three frames. */
const DELIVERY_INTERVAL_S = 0.05;

interface FakeSensors extends Omit<SwingServices, 'keepScreenAwake'> {
  golfer: FakeGolfer;
  watchLink: FakeWatchLink;
}

/** Returns sensors that deliver generated data of one golfer to the real detectors. */
export function createFakeSensors(): FakeSensors {
  const golfer = new FakeGolfer();
  const watchLink = new FakeWatchLink(golfer);

  function CameraView({ onEvent }: CameraViewProps): ReactElement | null {
    const [frame, setFrame] = useState<LumaFrame | null>(null);
    useEffect(
      () =>
        golfer.observeIntervals(DELIVERY_INTERVAL_S, interval => {
          const samples = generateFrames(interval);
          setFrame(samples[0]);
          onEvent({ type: 'samples', samples });
        }),
      [onEvent],
    );
    return (
      frame && (
        <Image
          aria-hidden
          fadeDuration={0}
          source={{ uri: encodeFrameUri(frame) }}
          style={StyleSheet.absoluteFill}
        />
      )
    );
  }

  return {
    golfer,
    watchLink,
    CameraView,
    watchMotionSource: createWatchMotionSource(watchLink),
    phoneMotionSource: {
      subscribe: listener =>
        golfer.observeIntervals(DELIVERY_INTERVAL_S, interval =>
          listener({
            type: 'samples',
            samples: generateMotion({
              ...interval,
              biasRadPerS: 0.02,
              jitter: 0.3,
            }),
          }),
        ),
    },
  };
}
