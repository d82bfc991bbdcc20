import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredWidth {
  /** 0 until the first layout. */
  width: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** Measures a view, for a chart that draws in points. */
export function useMeasuredWidth(): MeasuredWidth {
  const [width, setWidth] = useState(0);
  return {
    width,
    onLayout({ nativeEvent: { layout } }) {
      // A hidden tab reports a width of 0 in a browser.
      if (layout.width > 0) {
        setWidth(layout.width);
      }
    },
  };
}
