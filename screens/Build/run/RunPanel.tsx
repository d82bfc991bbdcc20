import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { NumberField, TIME_KEYBOARD } from '../../../components/NumberField';
import { TileGroup } from '../../../components/TileGroup';
import { formatDistance } from '../../../domain/format/distance';
import { formatClock } from '../../../domain/format/time';
import { describeEstimateLimit } from '../../../domain/format/workoutText';
import { convertCadenceToBpm } from '../../../domain/run/cadence';
import { findGoalError, RACES } from '../../../domain/run/runInput';
import { getGoalCadence } from '../../../domain/run/Runner';
import { useStores } from '../../../stores/StoresContext';
import { useRunner } from '../../../stores/workout/useRunner';
import { Row } from '../../../theme/layout';
import { BuildLayout } from '../BuildLayout';
import { GenerationPulse } from '../GenerationPulse';
import { RunResultCard } from './RunResultCard';
import { StrideSettings } from './StrideSettings';
import { UnitToggle } from './UnitToggle';
import { useGoalForm } from './useGoalForm';
import { useRunSettings } from './useRunSettings';

const RACE_OPTIONS = RACES.map(({ name, distanceM }) => ({
  value: distanceM,
  label: name,
}));

export function RunPanel(): ReactElement {
  const { settings, units } = useRunSettings();
  const runner = useRunner();
  const { startImport } = useStores().activityImport.getState();
  const { distanceM, goalTimeS } = settings;
  const { distanceField, timeField, selectRace, selectUnits } = useGoalForm();

  const distanceError = distanceField.isValid
    ? null
    : 'Enter a distance like 10 or 10.5.';
  const timeError = timeField.isValid
    ? findGoalError(distanceM, goalTimeS)
    : 'Enter a time like 50:00 or 1:45:00.';
  const isValid = !distanceError && !timeError;
  const isTyping = distanceField.isTyping || timeField.isTyping;
  const paceSPerKm = runner.goalPaceSPerKm;
  const cadenceSpm = getGoalCadence(runner);
  const targetBpm = convertCadenceToBpm(cadenceSpm);
  const limitText =
    isValid &&
    !isTyping &&
    !runner.ownCadence &&
    describeEstimateLimit(paceSPerKm, units);
  const distanceName =
    RACES.find(race => race.distanceM === distanceM)?.name ??
    formatDistance(distanceM, units);

  return (
    <BuildLayout
      target={isValid ? { mode: 'run', targetBpm, goalTimeS } : null}
      title={`${distanceName} in ${formatClock(goalTimeS)}`}
    >
      <GenerationPulse bpm={targetBpm}>
        <RunResultCard
          run={isValid ? { paceSPerKm, cadenceSpm, goalTimeS } : null}
          units={units}
        />
      </GenerationPulse>
      <Row $gap="sm" $align="flex-start" $wrap>
        <NumberField
          grow
          label="Distance"
          maxLength={7}
          error={isTyping ? null : distanceError}
          trailing={<UnitToggle units={units} onChange={selectUnits} />}
          {...distanceField.inputProps}
        />
        <NumberField
          grow
          label="Goal time"
          maxLength={9}
          placeholder="h:mm:ss"
          keyboardType={TIME_KEYBOARD}
          error={isTyping ? null : timeError}
          {...timeField.inputProps}
        />
      </Row>
      <TileGroup
        label="Race"
        options={RACE_OPTIONS}
        value={distanceM}
        onChange={selectRace}
      />
      {limitText && (
        <Notice
          message={limitText}
          detail="Set your own cadence for a closer match."
        />
      )}
      <StrideSettings />
      <Button
        icon="tray-arrow-down"
        label="Import run"
        onPress={() => startImport('run')}
      />
    </BuildLayout>
  );
}
