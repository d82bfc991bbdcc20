import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Body } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { SelectableFrame } from './SelectableFrame';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
  /** Shown while the chip is not selected; a selected chip shows a check mark. */
  icon?: IconName;
  /** Takes the free space of a row. */
  grow?: boolean;
  maxFontSizeMultiplier?: number;
}

/** An option that is switched on and off independently of the others. */
export function Chip({
  label,
  isSelected,
  onChange,
  icon,
  grow,
  maxFontSizeMultiplier,
}: ChipProps): ReactElement {
  const color = isSelected ? 'accent' : 'textPrimary';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Frame
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      $isSelected={isSelected}
      $grow={grow}
      onPress={() => onChange(!isSelected)}
    >
      {iconName && (
        <Icon name={iconName} color={color} size={SIZES.iconSmall} />
      )}
      <Body
        $color={color}
        $weight="medium"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Body>
    </Frame>
  );
}

const Frame = styled(SelectableFrame)<{ $grow?: boolean }>`
  flex-direction: row;
  flex-grow: ${({ $grow }) => ($grow ? 1 : 0)};
  gap: ${SPACING.xs}px;
  max-width: 100%;
  padding: ${SPACING.xs}px ${SPACING.md}px;
`;
