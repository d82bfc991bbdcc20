import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { ButtonFrame, CONTENT_COLORS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** Without a variant, the button has no frame. */
  variant?: ButtonVariant;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const props = { 'aria-label': label, disabled, onPress: () => onPress() };
  return variant ? (
    <ButtonFrame $variant={variant} {...props}>
      <Icon name={icon} color={color ?? CONTENT_COLORS[variant]} />
    </ButtonFrame>
  ) : (
    <TouchTarget {...props}>
      <Icon name={icon} color={color} />
    </TouchTarget>
  );
}
