import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Column } from '../theme/layout';
import { Caption } from '../theme/text';
import { RADII, SIZES, SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { Icon, type IconName } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

/** An action such as "OK" fits beside the message on any screen. */
const MAX_SHORT_LABEL_LENGTH = 4;
/** A longer action leaves too little width for a message that has a detail. */
const MAX_MEDIUM_LABEL_LENGTH = 12;

type NoticeTone = 'info' | 'success' | 'warning' | 'error';

const TONES: Record<NoticeTone, { color: ColorName; icon: IconName }> = {
  info: { color: 'outline', icon: 'information-outline' },
  success: { color: 'success', icon: 'check-circle-outline' },
  warning: { color: 'warning', icon: 'information-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
};

interface NoticeProps {
  message: string;
  /** A second line below the message. */
  detail?: string;
  tone?: NoticeTone;
  icon?: IconName;
  /** The next step. */
  action?: TextButtonProps;
}

export function Notice({
  message,
  detail,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
}: NoticeProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  const { color } = TONES[tone];
  const button = action && <TextButton {...action} />;
  const labelLength = action?.label.length ?? 0;
  const isButtonBelow =
    (isNarrow && labelLength > MAX_SHORT_LABEL_LENGTH) ||
    (detail !== undefined && labelLength > MAX_MEDIUM_LABEL_LENGTH);
  useAnnouncement(message);
  return (
    <Frame $color={color}>
      <Icon name={icon} color={color} />
      <Column $grow $align="flex-start">
        <Message>
          <Caption role="alert" $color="textPrimary">
            {message}
          </Caption>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </Message>
        {isButtonBelow && <ButtonLine>{button}</ButtonLine>}
      </Column>
      {!isButtonBelow && button}
    </Frame>
  );
}

const Frame = styled.View<{ $color: ColorName }>`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.md}px;
  padding: 0 ${SPACING.md}px;
  border-width: ${SIZES.hairline}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** The button's touch target already leaves space above its label. */
const ButtonLine = styled.View`
  margin-top: -${SPACING.lg}px;
`;

const Message = styled.View`
  max-width: 100%;
  padding: ${SPACING.md}px 0;
`;
