import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import type { PlaybackProgress } from '../../stores/player/PlaybackState';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';
import { OPACITIES, RADII, SPACING } from '../../theme/themes';

const DOT_INDEXES = [0, 1, 2, 3];
/** Longer than the interval between two progress updates. */
const EXTRAPOLATION_S = 2;
const NO_BEAT = -1;

/** Four dots that light in turn. They run on the UI thread, and each progress update corrects them. */
export function BeatIndicator({
  isPlaying,
}: {
  isPlaying: boolean;
}): ReactElement {
  const { progress } = useStores().player;
  const isAnimated = !useReducedMotion() && isPlaying;
  const beat = useSharedValue(NO_BEAT);

  useEffect(() => {
    if (!isAnimated) {
      beat.set(NO_BEAT);
      return undefined;
    }
    function animateBeats({ beatCount, beatsPerS }: PlaybackProgress): void {
      beat.set(
        withSequence(
          withTiming(beatCount, { duration: 0 }),
          withTiming(beatCount + EXTRAPOLATION_S * beatsPerS, {
            duration: EXTRAPOLATION_S * 1000,
            easing: Easing.linear,
          }),
        ),
      );
    }
    animateBeats(progress.getState());
    return progress.subscribe(animateBeats);
  }, [beat, isAnimated, progress]);

  return (
    <Row $gap="xs">
      {DOT_INDEXES.map(index => (
        <BeatDot key={index} index={index} beat={beat} />
      ))}
    </Row>
  );
}

function BeatDot({
  index,
  beat,
}: {
  index: number;
  beat: SharedValue<number>;
}): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity:
      Math.floor(beat.get()) % DOT_INDEXES.length === index
        ? 1
        : OPACITIES.chartFill,
  }));
  return (
    <Animated.View style={opacityStyle}>
      <Dot />
    </Animated.View>
  );
}

const Dot = styled.View`
  width: ${SPACING.sm}px;
  height: ${SPACING.sm}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
