import { createContext, useContext, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { DURATIONS_MS } from '../../theme/themes';
import { getRowShift } from './dragGeometry';
import { DragStoreContext } from './dragStore';

export const RowIndexContext = createContext(0);

/**
 * A row's container, which moves aside for the dragged row. The shift is a CSS transition and not a shared value,
 * so that a drop removes it in the commit that reorders the rows.
 */
export function SortableCell({
  index,
  style,
  children,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const store = useContext(DragStoreContext)!;
  const shift = useStore(store, ({ drag }) => drag && getRowShift(drag, index));
  const isDragged = useStore(store, ({ drag }) => drag?.fromIndex === index);
  const isAnimated = !useReducedMotion() && shift !== null;
  const dragStyle = {
    opacity: isDragged ? 0 : 1,
    transform: [{ translateY: shift ?? 0 }],
  };
  return (
    <Animated.View
      {...props}
      style={[style, dragStyle, isAnimated && SHIFT_TRANSITION]}
    >
      <RowIndexContext value={index}>{children}</RowIndexContext>
    </Animated.View>
  );
}

const SHIFT_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: DURATIONS_MS.quick,
} as const;
