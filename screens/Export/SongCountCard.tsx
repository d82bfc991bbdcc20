import type { PropsWithChildren, ReactElement } from 'react';
import { Card, Column, Row } from '../../theme/layout';
import { Body, Numeral } from '../../theme/text';

interface SongCountCardProps extends PropsWithChildren {
  count: number;
  totalCount: number;
  caption: string;
}

export function SongCountCard({
  count,
  totalCount,
  caption,
  children,
}: SongCountCardProps): ReactElement {
  return (
    <Card $background="accentSurface" $gap="md">
      <Column
        accessible
        role="group"
        aria-label={`${count} of ${totalCount} ${caption}`}
      >
        <Row $gap="sm" $align="baseline" $justify="center">
          <Numeral $size="result" $color="accent">
            {count}
          </Numeral>
          <Numeral $size="small" $color="textSecondary">
            of {totalCount}
          </Numeral>
        </Row>
        <Body $align="center">{caption}</Body>
      </Column>
      {children}
    </Card>
  );
}
