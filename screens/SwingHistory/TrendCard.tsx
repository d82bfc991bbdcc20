import type { ReactElement } from 'react';
import { StatisticRow } from '../../components/StatisticRow';
import {
  calculateMeanSwing,
  isCapturedMeasure,
} from '../../domain/golf/swingMeasure';
import { calculateSwingDuration } from '../../domain/golf/swingTempo';
import {
  describeTrend,
  formatSeconds,
  formatSwingRatio,
} from '../../domain/golf/swingText';
import { calculateMean } from '../../domain/math/statistics';
import type { SwingMeasure } from '../../model/swing';
import { Card, Column } from '../../theme/layout';
import { Caption, Label } from '../../theme/text';
import { TrendChart } from './TrendChart';

const MAX_POINT_COUNT = 20;

/** Summarises the latest of `measures`, which are of one kind, newest first and not empty. */
export function TrendCard({
  measures,
}: {
  measures: SwingMeasure[];
}): ReactElement {
  const recentMeasures = measures.slice(0, MAX_POINT_COUNT).reverse();
  const swings = recentMeasures.map(calculateMeanSwing);
  const durationsS = swings.map(calculateSwingDuration);
  const meanSwing = calculateMeanSwing({ swings, kind: measures[0].kind });
  const consistenciesPct = recentMeasures
    .filter(isCapturedMeasure)
    .map(measure => measure.consistencyPct);
  const statistics = [
    {
      value: formatSeconds(calculateSwingDuration(meanSwing)),
      label: 'average',
    },
    { value: formatSwingRatio(meanSwing), label: 'ratio' },
  ];
  if (consistenciesPct.length > 0) {
    statistics.push({
      value: `${Math.round(calculateMean(consistenciesPct))}%`,
      label: 'consistency',
    });
  }
  return (
    <Card $padding="md" $gap="md">
      <Column>
        <Label role="heading">Time to impact</Label>
        <Caption>{describeTrend(durationsS)}</Caption>
      </Column>
      {durationsS.length > 1 && <TrendChart durationsS={durationsS} />}
      <StatisticRow statistics={statistics} />
    </Card>
  );
}
