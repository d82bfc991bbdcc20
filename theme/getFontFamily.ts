import { Platform } from 'react-native';
import { FONTS } from './themes';

/** Barlow has only Latin letters. For others, a phone uses its system font, but a browser defaults to a serif. */
export function getFontFamily(weight: keyof typeof FONTS): string {
  return Platform.OS === 'web'
    ? `${FONTS[weight]}, system-ui, sans-serif`
    : FONTS[weight];
}
