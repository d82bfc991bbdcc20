import { useWindowDimensions } from 'react-native';
import { SIZES } from './themes';

export interface LayoutSize {
  /** A small phone, or a large font scale: rows of controls have little room. */
  isNarrow: boolean;
  /** A tablet or a desktop window, which has room for two columns. */
  isWide: boolean;
}

export function useLayoutSize(): LayoutSize {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < SIZES.narrowBreakpoint,
    isWide: width >= SIZES.wideBreakpoint,
  };
}
