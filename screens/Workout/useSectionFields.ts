import type { KeyboardTypeOptions } from 'react-native';
import { TIME_KEYBOARD } from '../../components/NumberField';
import {
  useParsedField,
  type ParsedField,
} from '../../components/useParsedField';
import {
  convertDistance,
  DISTANCE_UNITS,
  formatPace,
} from '../../domain/format/distance';
import { formatClock } from '../../domain/format/time';
import {
  formatPaceAsSpeed,
  parseCadenceRpm,
  parsePaceSPerKm,
  parseSectionDistanceM,
  parseSectionDurationS,
  parseSpeedAsPace,
} from '../../domain/workout/sectionInput';
import {
  getSectionDistanceM,
  getSectionDurationS,
} from '../../domain/workout/sections';
import type { Units } from '../../model/user';
import {
  MAX_CADENCE_RPM,
  MIN_CADENCE_RPM,
  type WorkoutSection,
} from '../../model/workout';

export interface SectionField extends ParsedField {
  label: string;
  unit: string;
  keyboardType: KeyboardTypeOptions;
  /** Shown while the text is invalid. */
  errorMessage: string;
}

/** Returns the number fields that `section` has for its sport and its kind of length. */
export function useSectionFields(
  section: WorkoutSection,
  units: Units,
  onChange: (changes: Partial<WorkoutSection>) => void,
): SectionField[] {
  const { length, paceSPerKm, cadenceRpm } = section;
  const { symbol, speedSymbol } = DISTANCE_UNITS[units];
  const isOpen = length.type === 'open';

  const duration: SectionField = {
    label: isOpen ? 'About' : 'Time',
    unit: 'min',
    keyboardType: TIME_KEYBOARD,
    errorMessage: 'Enter a time like 0:30 or 5:00.',
    ...useParsedField({
      value: getSectionDurationS(section),
      formatValue: formatClock,
      parseText: parseSectionDurationS,
      onChange: durationS =>
        onChange({ length: { type: isOpen ? 'open' : 'time', durationS } }),
    }),
  };
  const distance: SectionField = {
    label: 'Distance',
    unit: symbol,
    keyboardType: 'decimal-pad',
    errorMessage: `Enter a distance in ${symbol}, like 0.4 or 5.`,
    ...useParsedField({
      value: getSectionDistanceM(section),
      formatValue: distanceM => String(convertDistance(distanceM, units)),
      parseText: text => parseSectionDistanceM(text, units),
      onChange: distanceM =>
        onChange({ length: { type: 'distance', distanceM } }),
    }),
  };
  const pace: SectionField = {
    label: 'Pace',
    unit: `/${symbol}`,
    keyboardType: TIME_KEYBOARD,
    errorMessage: 'Enter a pace like 5:30.',
    ...useParsedField({
      value: paceSPerKm,
      formatValue: value => formatPace(value, units),
      parseText: text => parsePaceSPerKm(text, units),
      onChange: value => onChange({ paceSPerKm: value }),
    }),
  };
  const speed: SectionField = {
    label: 'Speed',
    unit: speedSymbol,
    keyboardType: 'decimal-pad',
    errorMessage: 'Enter a speed like 20.',
    ...useParsedField({
      value: paceSPerKm,
      formatValue: value => formatPaceAsSpeed(value, units),
      parseText: text => parseSpeedAsPace(text, units),
      onChange: value => onChange({ paceSPerKm: value }),
    }),
  };
  const cadence: SectionField = {
    label: 'Cadence',
    unit: 'rpm',
    keyboardType: 'number-pad',
    errorMessage: `Enter ${MIN_CADENCE_RPM} to ${MAX_CADENCE_RPM}.`,
    ...useParsedField({
      value: cadenceRpm ?? 0,
      formatValue: String,
      parseText: parseCadenceRpm,
      onChange: value => onChange({ cadenceRpm: value }),
    }),
  };

  const isRun = cadenceRpm === null;
  if (length.type === 'distance') {
    return isRun ? [distance, pace] : [distance, speed, cadence];
  }
  return [duration, isRun ? pace : cadence];
}
