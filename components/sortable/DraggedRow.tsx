import {
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { RADII, SHADOWS } from '../../theme/themes';
import { DragStoreContext } from './dragStore';

/** The copy of a row that follows the finger. It lies above the list, which can recycle the original. */
export function DraggedRow({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const store = useContext(DragStoreContext)!;
  const { translationY } = store.getState();
  const top = useStore(store, ({ drag }) => drag?.startY);
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translationY.get() }],
  }));

  useEffect(() => {
    playHaptic?.('impact');
    return store.subscribe(({ drag }, previous) => {
      if (drag && drag.toIndex !== previous.drag?.toIndex) {
        playHaptic?.('selection');
      }
    });
  }, [playHaptic, store]);

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.row,
        { top, backgroundColor: colors.surface },
        translationStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    width: '100%',
    borderRadius: RADII.card,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
});
