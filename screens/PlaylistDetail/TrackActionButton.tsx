import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { ButtonFrame } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Body } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';

interface TrackActionButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

/** An outlined button that is narrow enough for four to share a row. */
export function TrackActionButton({
  icon,
  label,
  onPress,
  isSelected = false,
  isLoading,
  disabled,
}: TrackActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayoutSize();
  const color = isSelected ? 'accent' : 'textPrimary';
  const glyph = isLoading ? (
    <ActivityIndicator aria-hidden color={colors[color]} />
  ) : (
    <Icon name={icon} color={color} size={SIZES.iconSmall} />
  );
  return (
    <Frame
      $grow
      $variant="outlined"
      $isSelected={isSelected}
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {!isNarrow && glyph}
      <Body $color={color} $weight="semiBold" $align="center">
        {label}
      </Body>
    </Frame>
  );
}

const Frame = styled(ButtonFrame)<{ $isSelected: boolean }>`
  gap: ${SPACING.xs}px;
  padding: ${SPACING.xs}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accentSurface : 'transparent')};
`;
