import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Caption, LARGE_TEXT_MAX_SCALE, Numeral } from '../theme/text';
import { useLayoutSize } from '../theme/useLayoutSize';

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
  const { isNarrow } = useLayoutSize();
  return (
    <Row $align="flex-start" $gap="sm" $wrap>
      {statistics.map(({ value, label }) => (
        <Figure
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          $hasEqualWidth={!isNarrow}
        >
          <Numeral $align="center">{value}</Numeral>
          <Caption $align="center" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {label}
          </Caption>
        </Figure>
      ))}
    </Row>
  );
}

const Figure = styled.View<{ $hasEqualWidth: boolean }>`
  ${({ $hasEqualWidth }) => ($hasEqualWidth ? 'flex: 1;' : 'flex-grow: 1;')}
`;
