import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../services/ServicesContext';
import { OPACITIES } from '../theme/themes';

const PRESSED_STYLE = { opacity: OPACITIES.pressed };
const DISABLED_STYLE = { opacity: OPACITIES.disabled };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed or disabled, and plays a haptic when it changes a selection. */
export function Touchable({
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const { playHaptic } = useServices();

  function handlePress(event: GestureResponderEvent): void {
    if (changesSelection(props)) {
      playHaptic?.('selection');
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && PRESSED_STYLE,
        props.disabled && !props['aria-busy'] && DISABLED_STYLE,
      ]}
    />
  );
}

/** A press changes a checkbox, a switch, or a radio button that is not checked. */
function changesSelection({
  role,
  'aria-checked': isChecked,
}: TouchableProps): boolean {
  return role === 'radio' ? !isChecked : isChecked !== undefined;
}
