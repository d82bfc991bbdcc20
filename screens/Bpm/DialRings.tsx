import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { DURATIONS_MS, RADII, SIZES } from '../../theme/themes';

const RINGS = [
  { scale: 0.89, restOpacity: 0.32 },
  { scale: 1, restOpacity: 0.14 },
];
/** What a full pulse adds to a ring's opacity, and takes from its scale. */
const PULSE_OPACITY = 0.6;
const PULSE_SCALE = 0.05;

/** Rings that pulse continuously while `isActive`, and otherwise rest. */
export function PulsingRings({
  isActive,
}: {
  isActive: boolean;
}): ReactElement {
  const pulse = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: DURATIONS_MS.pulse };
    pulse.set(isActive ? withRepeat(withTiming(1, timing), -1, true) : 0);
  }, [isActive, pulse]);
  return <DialRings pulse={pulse} />;
}

/** Rings around the face, which spread and fade as `pulse` falls from 1 to 0. */
export function DialRings({
  pulse,
}: {
  pulse: SharedValue<number>;
}): ReactElement {
  return (
    <>
      {RINGS.map(ring => (
        <Ring key={ring.scale} pulse={pulse} {...ring} />
      ))}
    </>
  );
}

interface RingProps {
  pulse: SharedValue<number>;
  scale: number;
  restOpacity: number;
}

function Ring({ pulse, scale, restOpacity }: RingProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: restOpacity + PULSE_OPACITY * pulse.get(),
    transform: [{ scale: scale - PULSE_SCALE * pulse.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <RingOutline />
    </Animated.View>
  );
}

const RingOutline = styled.View`
  flex: 1;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.round}px;
  border-color: ${({ theme }) => theme.colors.accent};
`;
