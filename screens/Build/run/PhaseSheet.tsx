import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { SEGMENT_STYLES } from '../../../components/segmentStyles';
import { Sheet } from '../../../components/Sheet';
import { Stepper } from '../../../components/Stepper';
import {
  DISTANCE_UNITS,
  getKilometresPerUnit,
} from '../../../domain/format/distance';
import { formatClock } from '../../../domain/format/time';
import {
  MAX_PHASE_DURATION_S,
  type PhaseSettings,
} from '../../../model/runSettings';
import type { IntervalPhase } from '../../../model/segment';
import type { Units } from '../../../model/user';

const DURATION_STEP_S = 15;
/** A warm-up or cool-down can be left out. */
const MIN_DURATIONS_S: Record<IntervalPhase, number> = {
  warmUp: 0,
  fast: 30,
  easy: 30,
  coolDown: 0,
};

/** Per kilometre or mile. */
const PACE_RANGE_S = { min: 120, max: 1200, step: 5 };

interface PhaseSheetProps {
  phase: IntervalPhase;
  settings: PhaseSettings;
  bpm: number;
  units: Units;
  onChange(settings: PhaseSettings): void;
  onClose(): void;
}

export function PhaseSheet({
  phase,
  settings,
  bpm,
  units,
  onChange,
  onClose,
}: PhaseSheetProps): ReactElement {
  const { label, color } = SEGMENT_STYLES[phase];
  const kilometresPerUnit = getKilometresPerUnit(units);
  const paceS = Math.round(settings.paceSPerKm * kilometresPerUnit);
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button variant="primary" label="Done" onPress={onClose} />}
    >
      <SectionHeader title="Time" />
      <Stepper
        label="Time"
        color={color}
        value={settings.durationS}
        valueText={formatClock(settings.durationS)}
        min={MIN_DURATIONS_S[phase]}
        max={MAX_PHASE_DURATION_S}
        step={DURATION_STEP_S}
        onChange={durationS => onChange({ ...settings, durationS })}
      />
      <SectionHeader
        title={`Pace /${DISTANCE_UNITS[units].symbol}`}
        value={`${bpm} BPM`}
      />
      <Stepper
        label="Pace"
        color={color}
        value={paceS}
        valueText={formatClock(paceS)}
        {...PACE_RANGE_S}
        onChange={nextPaceS =>
          onChange({ ...settings, paceSPerKm: nextPaceS / kilometresPerUnit })
        }
      />
    </Sheet>
  );
}
