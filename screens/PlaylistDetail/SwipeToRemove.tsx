import {
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import { Body } from '../../theme/text';
import { DURATIONS_MS, SPACING } from '../../theme/themes';

const REMOVAL_DISTANCE = 96;

interface SwipeToRemoveProps extends PropsWithChildren {
  /** Identifies the row's item. A row that the list recycles for another item is closed. */
  itemKey: string;
  onRemove(): void;
}

/** Gesture Handler's Swipeable cannot be recycled: after `reset()`, its tap gesture still takes the row's presses. */
export function SwipeToRemove({
  itemKey,
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const { playHaptic } = useServices();
  const width = useSharedValue(0);
  const distance = useSharedValue(0);
  useLayoutEffect(() => distance.set(0), [distance, itemKey]);

  function playImpact(): void {
    playHaptic?.('impact');
  }

  function removeItem(): void {
    // The row slides back if the removal fails.
    distance.set(withDelay(DURATIONS_MS.standard, withTiming(0)));
    onRemove();
  }

  const gesture = usePanGesture({
    activeOffsetX: -SPACING.md,
    onUpdate: event => {
      const nextDistance = Math.max(-event.translationX, 0);
      const isRemoving = nextDistance > REMOVAL_DISTANCE;
      const wasRemoving = distance.get() > REMOVAL_DISTANCE;
      if (isRemoving !== wasRemoving) {
        scheduleOnRN(playImpact);
      }
      distance.set(nextDistance);
    },
    onDeactivate: event => {
      const config = { duration: DURATIONS_MS.quick };
      if (!event.canceled && distance.get() > REMOVAL_DISTANCE) {
        distance.set(
          withTiming(width.get(), config, () => scheduleOnRN(removeItem)),
        );
      } else {
        distance.set(withTiming(0, config));
      }
    },
  });
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -distance.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={event => width.set(event.nativeEvent.layout.width)}>
        <Underlay aria-hidden>
          <Animated.View style={[StyleSheet.absoluteFill, translationStyle]}>
            <RemoveLabel>
              <Body $color="background" $weight="semiBold">
                Remove
              </Body>
            </RemoveLabel>
          </Animated.View>
        </Underlay>
        <Animated.View style={translationStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const Underlay = styled.View`
  position: absolute;
  overflow: hidden;
  width: 100%;
  height: 100%;
`;

/** The row is transparent, so the label follows it in from beyond its right edge. */
const RemoveLabel = styled.View`
  flex: 1;
  left: 100%;
  justify-content: center;
  margin-left: ${SPACING.xs}px;
  padding-left: ${SPACING.lg}px;
  background-color: ${({ theme }) => theme.colors.error};
`;
