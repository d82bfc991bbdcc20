import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { ICON_GLYPHS } from '../theme/iconGlyphs';
import { SIZES } from '../theme/themes';

/** @react-native-vector-icons/material-design-icons adds this font to the native projects. */
const MaterialDesignIcons = createIconSet(ICON_GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof ICON_GLYPHS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({
  name,
  color = 'textPrimary',
  size = SIZES.icon,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}
