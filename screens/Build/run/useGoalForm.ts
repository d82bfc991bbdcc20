import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  useParsedField,
  type ParsedField,
} from '../../../components/useParsedField';
import { convertDistance } from '../../../domain/format/distance';
import { formatLongClock, parseClockS } from '../../../domain/format/time';
import { parseDistanceM } from '../../../domain/run/runInput';
import type { Units } from '../../../model/user';
import { useStores } from '../../../stores/StoresContext';
import { useRunSettings } from './useRunSettings';

interface GoalForm {
  distanceField: ParsedField;
  timeField: ParsedField;
  /** Keeps a time that was just typed, and otherwise the pace. */
  selectRace(distanceM: number): void;
  /** Keeps a distance's number if it was just typed, and otherwise converts it. */
  selectUnits(units: Units): void;
}

export function useGoalForm(): GoalForm {
  const { profile } = useStores();
  const { settings, updateSettings, units } = useRunSettings();
  const { distanceM, goalTimeS } = settings;
  const [typedTimeS, setTypedTimeS] = useState<number | null>(null);
  const [typedDistance, setTypedDistance] = useState<{
    distanceM: number;
    previousM: number;
  } | null>(null);
  const isDistanceTyped = typedDistance?.distanceM === distanceM;
  /** The distance that `goalTimeS` was meant for, unless the time is typed too. */
  const previousM = isDistanceTyped ? typedDistance.previousM : distanceM;

  const clearTypedValues = useCallback(() => {
    setTypedTimeS(null);
    setTypedDistance(null);
  }, []);
  useFocusEffect(clearTypedValues);

  const distanceField = useParsedField({
    value: distanceM,
    formatValue: value => String(convertDistance(value, units)),
    parseText: text => parseDistanceM(text, units),
    onChange: enterDistance,
  });
  const timeField = useParsedField({
    value: goalTimeS,
    formatValue: formatLongClock,
    parseText: parseClockS,
    onChange(value) {
      setTypedTimeS(value);
      updateSettings({ goalTimeS: value });
    },
  });

  function enterDistance(value: number): void {
    setTypedDistance({ distanceM: value, previousM });
    updateSettings({ distanceM: value });
  }

  function selectRace(raceDistanceM: number): void {
    const isTimeTyped = typedTimeS === goalTimeS && timeField.isValid;
    const scaledTimeS = Math.round((goalTimeS * raceDistanceM) / previousM);
    updateSettings({
      distanceM: raceDistanceM,
      goalTimeS: isTimeTyped ? goalTimeS : Math.max(scaledTimeS, 1),
    });
    distanceField.resetText();
    timeField.resetText();
    clearTypedValues();
  }

  function selectUnits(nextUnits: Units): void {
    const typedM = isDistanceTyped
      ? parseDistanceM(distanceField.inputProps.value, nextUnits)
      : null;
    if (typedM !== null) {
      enterDistance(typedM);
    }
    profile.getState().updateFields({ units: nextUnits });
    distanceField.resetText();
  }

  return { distanceField, timeField, selectRace, selectUnits };
}
