import { useContext, useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ScreenFocusContext } from './ScreenFocusContext';

const totalHeightStore = createStore(() => 0);

/** Controls at the bottom of a screen. Toasts appear above every BottomBar of the focused screen. */
export function BottomBar(props: ViewProps): ReactElement {
  const isFocused = useContext(ScreenFocusContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    totalHeightStore.setState(total => total + height);
    return () => totalHeightStore.setState(total => total - height);
  }, [height, isFocused]);
  return (
    <View
      {...props}
      onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))}
    />
  );
}

export function useTotalBottomBarHeight(): number {
  return useStore(totalHeightStore);
}
