import { useState, type ReactElement } from 'react';
import { ListCard, ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SEGMENT_STYLES } from '../../../components/segmentStyles';
import { StatisticRow } from '../../../components/StatisticRow';
import { Stepper } from '../../../components/Stepper';
import { getSegmentBars } from '../../../components/tempoBars';
import { TempoChart } from '../../../components/TempoChart';
import { DISTANCE_UNITS, formatPace } from '../../../domain/format/distance';
import { formatClock } from '../../../domain/format/time';
import {
  calculatePaceBpm,
  createIntervalSegments,
} from '../../../domain/run/createIntervalSegments';
import {
  MAX_REPEAT_COUNT,
  type IntervalWorkout,
} from '../../../model/runSettings';
import {
  intervalPhaseSchema,
  type IntervalPhase,
} from '../../../model/segment';
import { Card } from '../../../theme/layout';
import { BuildLayout } from '../BuildLayout';
import { PhaseSheet } from './PhaseSheet';
import { useRunSettings } from './useRunSettings';

export function IntervalsPanel(): ReactElement {
  const { settings, updateSettings, units, heightCm } = useRunSettings();
  const [editedPhase, setEditedPhase] = useState<IntervalPhase | null>(null);
  const workout = settings.intervals;
  const segments = createIntervalSegments(workout, heightCm);
  const getPhaseBpm = (phase: IntervalPhase): number =>
    calculatePaceBpm(workout[phase].paceSPerKm, heightCm);

  function updateWorkout(changes: Partial<IntervalWorkout>): void {
    updateSettings({ intervals: { ...workout, ...changes } });
  }

  return (
    <BuildLayout
      target={{ mode: 'run', segments }}
      title={`${workout.repeatCount} × ${formatClock(workout.fast.durationS)} intervals`}
    >
      <Card $background="accentSurface" $gap="md">
        <TempoChart bars={getSegmentBars(segments)} />
        <StatisticRow
          statistics={[
            { value: String(getPhaseBpm('fast')), label: 'BPM fast' },
            { value: String(getPhaseBpm('easy')), label: 'BPM easy' },
            {
              value: formatClock(segments.at(-1)?.endS ?? 0),
              label: 'workout',
            },
          ]}
        />
      </Card>
      <SectionHeader title="Repeats">
        <Stepper
          label="Repeats"
          value={workout.repeatCount}
          min={1}
          max={MAX_REPEAT_COUNT}
          onChange={repeatCount => updateWorkout({ repeatCount })}
        />
      </SectionHeader>
      <ListCard>
        {intervalPhaseSchema.options.map(phase => (
          <ListRow
            key={phase}
            {...SEGMENT_STYLES[phase]}
            value={`${formatClock(workout[phase].durationS)} at ${formatPace(workout[phase].paceSPerKm, units)} /${DISTANCE_UNITS[units].symbol}`}
            onPress={() => setEditedPhase(phase)}
          />
        ))}
      </ListCard>
      {editedPhase && (
        <PhaseSheet
          phase={editedPhase}
          settings={workout[editedPhase]}
          bpm={getPhaseBpm(editedPhase)}
          units={units}
          onChange={phaseSettings =>
            updateWorkout({ [editedPhase]: phaseSettings })
          }
          onClose={() => setEditedPhase(null)}
        />
      )}
    </BuildLayout>
  );
}
