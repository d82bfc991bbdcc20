import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button, ButtonFrame } from '../../components/Button';
import { Icon } from '../../components/Icon';
import type { IdentityProviderSummary } from '../../model/auth';
import { APPLE_BUTTON_FILLS, GOOGLE_BUTTON_COLORS } from '../../theme/colors';
import { LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { GoogleLogo } from './GoogleLogo';

/** Apple specifies 43 % of the button's height, and Google requires equal prominence. */
const TITLE_FONT_SIZE = Math.round(0.43 * SIZES.button);

interface ProviderButtonProps {
  provider: IdentityProviderSummary;
  disabled: boolean;
  onPress(): void;
}

/** Apple and Google prescribe the colours, logo and title of their buttons. */
export function ProviderButton({
  provider,
  ...buttonProps
}: ProviderButtonProps): ReactElement {
  const label = `Continue with ${provider.name}`;
  switch (provider.id) {
    case 'apple':
      return (
        <AppleFrame $variant="outlined" aria-label={label} {...buttonProps}>
          <Icon name="apple" color="background" />
          <AppleTitle>{label}</AppleTitle>
        </AppleFrame>
      );
    case 'google':
      return (
        <GoogleFrame $variant="outlined" aria-label={label} {...buttonProps}>
          <GoogleLogo />
          <GoogleTitle>{label}</GoogleTitle>
        </GoogleFrame>
      );
    default:
      return <Button icon="login" label={label} {...buttonProps} />;
  }
}

const AppleFrame = styled(ButtonFrame)`
  border-width: 0px;
  background-color: ${({ theme }) => (theme.isDark ? APPLE_BUTTON_FILLS.onDark : APPLE_BUTTON_FILLS.onLight)};
`;

const GoogleFrame = styled(ButtonFrame)`
  gap: ${SPACING.md}px;
  border-width: ${SIZES.hairline}px;
  border-color: ${GOOGLE_BUTTON_COLORS.border};
  background-color: ${GOOGLE_BUTTON_COLORS.fill};
`;

const SystemFontTitle = styled.Text.attrs({
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})`
  flex-shrink: 1;
  font-size: ${TITLE_FONT_SIZE}px;
  font-weight: 500;
  text-align: center;
`;

const AppleTitle = styled(SystemFontTitle)`
  color: ${({ theme }) => theme.colors.background};
`;

const GoogleTitle = styled(SystemFontTitle)`
  color: ${GOOGLE_BUTTON_COLORS.text};
`;
