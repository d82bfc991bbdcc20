import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Label } from '../theme/text';
import { RADII, SIZES, SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'outlined' | 'danger';

export const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  outlined: 'textPrimary',
  danger: 'error',
};

const BORDER_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'accent',
  outlined: 'outline',
  danger: 'error',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has at most one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Takes the free space of a row. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  disabled,
  isLoading,
  grow,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayoutSize();
  const color = CONTENT_COLORS[variant];
  // Beside the label, the spinner would widen the button and wrap a narrow row.
  const coversLabel = isLoading && isNarrow;
  return (
    <ButtonFrame
      $variant={variant}
      $grow={grow}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[color]}
          style={coversLabel && StyleSheet.absoluteFill}
        />
      )}
      {icon && !isLoading && !isNarrow && <Icon name={icon} color={color} />}
      <Label
        $color={color}
        $align="center"
        style={coversLabel && styles.hidden}
      >
        {label}
      </Label>
    </ButtonFrame>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });

export const ButtonFrame = styled(Touchable)<{
  $variant: ButtonVariant;
  $grow?: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.sm}px;
  min-width: ${SIZES.button}px;
  min-height: ${SIZES.button}px;
  padding: ${SPACING.xs}px ${SPACING.md}px;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme, $variant }) => theme.colors[BORDER_COLORS[$variant]]};
  background-color: ${({ theme, $variant }) => ($variant === 'primary' ? theme.colors.accent : 'transparent')};
  ${({ $grow }) => $grow && 'flex-grow: 1; flex-shrink: 1;'}
`;

/** Buttons side by side. They wrap when large text leaves no room. */
export const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACING.sm}px;
`;
