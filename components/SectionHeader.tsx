import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from '../theme/layout';
import { Body, Label } from '../theme/text';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  /** The current value of the control below. */
  value?: string;
}

/** A section's title, with its value or an action (`children`) at the other end. */
export function SectionHeader({
  title,
  value,
  children,
}: SectionHeaderProps): ReactElement {
  return (
    <Row $gap="sm" $justify="space-between">
      <Label role="heading">{title}</Label>
      {value !== undefined && (
        <Body $color="accent" $weight="medium">
          {value}
        </Body>
      )}
      {children}
    </Row>
  );
}
