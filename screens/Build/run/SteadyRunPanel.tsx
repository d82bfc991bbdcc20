import type { ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { Button } from '../../../components/Button';
import { NumberField } from '../../../components/NumberField';
import { TileGroup } from '../../../components/TileGroup';
import {
  convertDistance,
  formatDistance,
} from '../../../domain/format/distance';
import { formatClock, formatLongClock } from '../../../domain/format/time';
import {
  calculatePace,
  convertCadenceToBpm,
  estimateCadence,
} from '../../../domain/run/cadence';
import {
  findGoalError,
  parseDistanceM,
  parseGoalTimeS,
  RACES,
} from '../../../domain/run/runInput';
import { useStores } from '../../../stores/StoresContext';
import { useDebouncedValue } from '../../../stores/useDebouncedValue';
import { Row } from '../../../theme/layout';
import { BuildLayout } from '../BuildLayout';
import { RunResultCard } from './RunResultCard';
import { StrideSettings } from './StrideSettings';
import { UnitToggle } from './UnitToggle';
import { useParsedField } from './useParsedField';
import { useRunSettings } from './useRunSettings';

/** Half-typed text is not shown as an error until the user pauses this long. */
const TYPING_PAUSE_MS = 800;

const RACE_OPTIONS = RACES.map(({ name, distanceM }) => ({
  value: distanceM,
  label: name,
}));

/** The keyboard of each platform that has both digits and a colon. */
const TIME_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
  default: 'default',
});

export function SteadyRunPanel(): ReactElement {
  const { settings, updateSettings, units, heightCm } = useRunSettings();
  const { startImport } = useStores().activityImport.getState();
  const { distanceM, goalTimeS } = settings;
  const distanceField = useParsedField({
    value: distanceM,
    formatValue: value => String(convertDistance(value, units)),
    parseText: text => parseDistanceM(text, units),
    onChange: value => updateSettings({ distanceM: value }),
  });
  const timeField = useParsedField({
    value: goalTimeS,
    formatValue: formatLongClock,
    parseText: parseGoalTimeS,
    onChange: value => updateSettings({ goalTimeS: value }),
  });

  const distanceError = distanceField.isValid
    ? null
    : 'Enter a distance like 10 or 10.5.';
  const timeError = timeField.isValid
    ? findGoalError(distanceM, goalTimeS)
    : 'Enter a time like 50:00 or 1:45:00.';
  const isValid = !distanceError && !timeError;
  const formText = `${distanceField.inputProps.value} ${timeField.inputProps.value}`;
  const isTyping = useDebouncedValue(formText, TYPING_PAUSE_MS) !== formText;
  const paceSPerKm = calculatePace(distanceM, goalTimeS);
  const cadenceSpm = Math.round(
    settings.importedCadenceSpm ?? estimateCadence(paceSPerKm, heightCm),
  );
  const distanceName =
    RACES.find(race => race.distanceM === distanceM)?.name ??
    formatDistance(distanceM, units);

  /** Keeps the pace. */
  function selectRace(raceDistanceM: number): void {
    distanceField.resetText();
    timeField.resetText();
    updateSettings({
      distanceM: raceDistanceM,
      goalTimeS: Math.max(
        1,
        Math.round((goalTimeS * raceDistanceM) / distanceM),
      ),
    });
  }

  return (
    <BuildLayout
      target={
        isValid
          ? {
              mode: 'run',
              targetBpm: convertCadenceToBpm(cadenceSpm),
              goalTimeS,
            }
          : null
      }
      title={`${distanceName} in ${formatClock(goalTimeS)}`}
    >
      <RunResultCard
        run={isValid ? { paceSPerKm, cadenceSpm, goalTimeS } : null}
        units={units}
      />
      <Row $gap="sm" $align="flex-start" $wrap>
        <NumberField
          grow
          label="Distance"
          maxLength={7}
          error={isTyping ? null : distanceError}
          trailing={<UnitToggle onToggle={distanceField.resetText} />}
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
      <StrideSettings cadenceSpm={cadenceSpm} />
      <Button
        icon="tray-arrow-down"
        label="Import run"
        onPress={() => startImport('run')}
      />
    </BuildLayout>
  );
}
