import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Body } from '../theme/text';
import { SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
}

/** A secondary action without a frame. */
export function TextButton({
  label,
  onPress,
  icon,
  disabled,
  accessibilityLabel,
  maxFontSizeMultiplier,
}: TextButtonProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  return (
    <TouchTarget
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <Content $gap="sm">
        {icon && !isNarrow && <Icon name={icon} color="accent" />}
        <Body
          $color="accent"
          $weight="medium"
          $align="center"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </Body>
      </Content>
    </TouchTarget>
  );
}

const Content = styled(Row)`
  padding: ${SPACING.sm}px 0;
`;
