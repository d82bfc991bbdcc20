import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card, Row } from '../theme/layout';
import { Numeral } from '../theme/text';
import { SPACING } from '../theme/themes';

interface ResultCardProps extends PropsWithChildren {
  /** Null while the input is incomplete. */
  bpm: number | null;
}

/** The large BPM that says what the user gets, above its details. */
export function ResultCard({ bpm, children }: ResultCardProps): ReactElement {
  return (
    <Card $background="accentSurface" $padding="md">
      <BpmRow
        accessible
        role="status"
        aria-label={bpm === null ? 'No tempo yet' : `${bpm} BPM`}
        $gap="xs"
        $align="baseline"
        $justify="center"
      >
        <Numeral
          $size="result"
          $color={bpm === null ? 'textSecondary' : 'accent'}
        >
          {bpm ?? '–'}
        </Numeral>
        <Numeral $size="small" $color="textSecondary">
          BPM
        </Numeral>
      </BpmRow>
      {children}
    </Card>
  );
}

/** The font leaves space above and below its digits. */
const BpmRow = styled(Row)`
  margin: -${SPACING.lg}px 0 -${SPACING.xs}px;
`;
