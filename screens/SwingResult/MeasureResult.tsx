import type { ReactElement } from 'react';
import { ResultCard } from '../../components/ResultCard';
import { StatisticRow } from '../../components/StatisticRow';
import {
  calculateMeanSwing,
  isCapturedMeasure,
} from '../../domain/golf/swingMeasure';
import { calculateSwingDuration } from '../../domain/golf/swingTempo';
import {
  describeRhythm,
  formatSeconds,
  formatSwingRatio,
} from '../../domain/golf/swingText';
import type { SwingMeasure } from '../../model/swing';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { PresetScale } from './PresetScale';
import { SwingBars } from './SwingBars';

export function MeasureResult({
  measure,
}: {
  measure: SwingMeasure;
}): ReactElement {
  const swing = calculateMeanSwing(measure);
  const isCaptured = isCapturedMeasure(measure);
  const statistics = [
    { value: formatSwingRatio(swing), label: 'ratio' },
    { value: formatSeconds(calculateSwingDuration(swing)), label: 'to impact' },
  ];
  if (isCaptured) {
    statistics.push({
      value: `${Math.round(measure.consistencyPct)}%`,
      label: 'consistency',
    });
  }
  return (
    <>
      <ResultCard bpm={measure.bpm}>
        <Column $gap="md">
          <StatisticRow statistics={statistics} />
          <Caption $align="center">{describeRhythm(swing)}</Caption>
        </Column>
      </ResultCard>
      <SwingBars swings={isCaptured ? measure.swings : [swing]} />
      <PresetScale measure={measure} />
      {measure.method === 'camera' && (
        <Caption $align="center">
          Timed from video, so the ratio and consistency are approximate.
        </Caption>
      )}
    </>
  );
}
