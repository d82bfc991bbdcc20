import { useWindowDimensions } from 'react-native';

/**
 * Multiplies `baseWidth` by the font scale, up to half the window. As the `minWidth` of a column, it makes
 * the row around it wrap before a word breaks.
 */
export function useScaledWidth(baseWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(baseWidth * fontScale, width / 2);
}
