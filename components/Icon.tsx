import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { SIZES } from '../theme/themes';

export type IconName = MaterialDesignIconsIconName;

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
