import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Body, Caption, Label } from '../theme/text';
import { SPACING } from '../theme/themes';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  /** Follows the title. */
  detail?: string;
  /** The current value of the control below. */
  value?: string;
}

/** A section's title, with its value or an action (`children`) at the other end. */
export function SectionHeader({
  title,
  detail,
  value,
  children,
}: SectionHeaderProps): ReactElement {
  return (
    <Container $wrap $justify="space-between">
      <TitleRow $wrap $gap="sm" $align="baseline">
        <Label role="heading">{title}</Label>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </TitleRow>
      {value !== undefined && (
        <Body $color="accent" $weight="medium">
          {value}
        </Body>
      )}
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  column-gap: ${SPACING.sm}px;
`;

const TitleRow = styled(Row)`
  flex-shrink: 1;
`;
