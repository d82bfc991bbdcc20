import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from '../theme/layout';
import { Body, Caption, Label } from '../theme/text';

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
    <Row $gap="sm">
      <Row $grow $wrap $gap="sm" $align="baseline">
        <Label role="heading">{title}</Label>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Row>
      {value !== undefined && (
        <Body $color="accent" $weight="medium">
          {value}
        </Body>
      )}
      {children}
    </Row>
  );
}
