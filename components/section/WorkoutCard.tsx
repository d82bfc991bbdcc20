import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { convertDistance, DISTANCE_UNITS } from '../../domain/format/distance';
import { formatBpmRange } from '../../domain/format/playlistText';
import { formatClock } from '../../domain/format/time';
import {
  getWorkoutDistanceM,
  getWorkoutDurationS,
} from '../../domain/workout/sections';
import type { Segment } from '../../model/segment';
import type { Units } from '../../model/user';
import type { WorkoutPlan } from '../../model/workout';
import { Card, Row } from '../../theme/layout';
import { Heading, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { StatisticRow } from '../StatisticRow';
import { getSegmentBars } from '../tempoBars';
import { TempoChart } from '../TempoChart';

interface WorkoutCardProps extends PropsWithChildren {
  plan: WorkoutPlan;
  /** Those of `plan`. Without any, the card shows only the name. */
  segments: Segment[];
  units: Units;
  chartHeight: number;
}

/** A workout's name, chart and totals. `children` appear beside the name. */
export function WorkoutCard({
  plan: { name, sport, blocks },
  segments,
  units,
  chartHeight,
  children,
}: WorkoutCardProps): ReactElement {
  const bars = useMemo(() => getSegmentBars(segments), [segments]);
  const sizeStatistic =
    sport === 'run'
      ? {
          value: String(convertDistance(getWorkoutDistanceM(blocks), units, 1)),
          label: DISTANCE_UNITS[units].symbol,
        }
      : {
          value: String(segments.length),
          label: segments.length === 1 ? 'section' : 'sections',
        };
  return (
    <Card $background="accentSurface" $padding="md" $gap="sm">
      <Row $gap="sm">
        <Name $grow numberOfLines={2}>
          {name}
        </Name>
        {children}
      </Row>
      {segments.length > 0 && (
        <>
          <TempoChart bars={bars} height={chartHeight} />
          <StatisticRow
            statistics={[
              {
                value: formatClock(getWorkoutDurationS(blocks)),
                label: 'total',
              },
              sizeStatistic,
              {
                value: formatBpmRange(segments.map(({ bpm }) => bpm)),
                label: 'BPM',
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}

const Name = styled(Heading).attrs({
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})``;
