import type { ReactElement } from 'react';
import { ResultCard } from '../../../components/ResultCard';
import { StatisticRow } from '../../../components/StatisticRow';
import { DISTANCE_UNITS, formatPace } from '../../../domain/format/distance';
import { RUN_MARGIN_S } from '../../../domain/playlist/TempoTarget';
import { convertCadenceToBpm } from '../../../domain/run/cadence';
import type { Units } from '../../../model/user';

const NO_VALUE = '–';

interface RunResultCardProps {
  /** Null while the form is invalid. */
  run: { paceSPerKm: number; cadenceSpm: number; goalTimeS: number } | null;
  units: Units;
}

export function RunResultCard({
  run,
  units,
}: RunResultCardProps): ReactElement {
  return (
    <ResultCard bpm={run && convertCadenceToBpm(run.cadenceSpm)}>
      <StatisticRow
        statistics={[
          {
            value: run ? formatPace(run.paceSPerKm, units) : NO_VALUE,
            label: `pace /${DISTANCE_UNITS[units].symbol}`,
          },
          {
            value: run ? String(run.cadenceSpm) : NO_VALUE,
            label: 'steps /min',
          },
          {
            value: run
              ? `${Math.floor((run.goalTimeS + RUN_MARGIN_S) / 60)}+`
              : NO_VALUE,
            label: 'min of music',
          },
        ]}
      />
    </ResultCard>
  );
}
