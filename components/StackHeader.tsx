import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Label, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';
import { IconButton } from './IconButton';

const DISMISS_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimise' },
} as const;

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  dismissal?: keyof typeof DISMISS_BUTTONS;
}

/** The header of a screen above the tabs: a button that goes back, a title and an action (`children`). */
export function StackHeader({
  title,
  dismissal = 'back',
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Container $justify="space-between">
      <Side>
        <IconButton
          {...DISMISS_BUTTONS[dismissal]}
          onPress={navigation.goBack}
        />
      </Side>
      {title !== undefined && (
        <Label
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          $align="center"
          $grow
        >
          {title}
        </Label>
      )}
      <Side $justify="flex-end">{children}</Side>
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZES.listRow}px;
  padding: 0 ${SPACING.md}px 0 ${SPACING.sm}px;
`;

const Side = styled(Row)`
  min-width: ${SIZES.listRow}px;
`;
