import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITIES } from '../theme/themes';

const PRESSED_STYLE = { opacity: OPACITIES.pressed };
const DISABLED_STYLE = { opacity: OPACITIES.disabled };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && PRESSED_STYLE,
        props.disabled && DISABLED_STYLE,
      ]}
    />
  );
}
