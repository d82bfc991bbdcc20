import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_MAX_SCALE } from './text';
import { SIZES } from './themes';

export interface LayoutSize {
  /** A small phone, or a large font scale: rows of controls have little room. */
  isNarrow: boolean;
  /** A tablet or a desktop window, which has room for two columns at the font scale. */
  isWide: boolean;
  /** A small phone, or a large font scale: a picture would push the controls out of view. */
  isShort: boolean;
  /** Text needs the full width, with no picture or control beside it. */
  hasLargeText: boolean;
}

export function useLayoutSize(): LayoutSize {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < SIZES.narrowBreakpoint,
    isWide: width / Math.max(fontScale, 1) >= SIZES.wideBreakpoint,
    isShort: height / fontScale < SIZES.shortBreakpoint,
    hasLargeText: fontScale > LARGE_TEXT_MAX_SCALE,
  };
}
