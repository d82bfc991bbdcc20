import type { ReactElement } from 'react';
import { Column, Row } from '../theme/layout';
import { Caption, LARGE_TEXT_MAX_SCALE, Numeral } from '../theme/text';

export interface Statistic {
  value: string;
  label: string;
}

/** Figures side by side, each above its label. A screen reader reads "{value} {label}". */
export function StatisticRow({
  statistics,
}: {
  statistics: Statistic[];
}): ReactElement {
  return (
    <Row $align="flex-start" $gap="xs">
      {statistics.map(({ value, label }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          $grow
        >
          <Numeral $align="center">{value}</Numeral>
          <Caption $align="center" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {label}
          </Caption>
        </Column>
      ))}
    </Row>
  );
}
