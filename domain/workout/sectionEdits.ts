import { MAX_ACTIVITY_DURATION_S } from '../../model/generation';
import type { Effort } from '../../model/segment';
import type {
  SectionLength,
  WorkoutSection,
  WorkoutSport,
} from '../../model/workout';
import type { Runner } from '../run/Runner';
import {
  createSection,
  getSectionDistanceM,
  getSectionDurationS,
} from './sections';

/** Returns the length of `section` as another `type`, at the section's pace. */
export function convertLength(
  section: WorkoutSection,
  type: SectionLength['type'],
): SectionLength {
  return type === 'distance'
    ? { type, distanceM: getSectionDistanceM(section) }
    : {
        type,
        durationS: Math.min(
          getSectionDurationS(section),
          MAX_ACTIVITY_DURATION_S,
        ),
      };
}

/** The name, the pace and the pedal cadence follow the effort while they have its default values. */
export function setEffort(
  section: WorkoutSection,
  effort: Effort,
  sport: WorkoutSport,
  runner: Runner,
): WorkoutSection {
  const oldDefaults = createSection(sport, section.effort, runner);
  const newDefaults = createSection(sport, effort, runner);

  function getValue<Name extends keyof WorkoutSection>(
    name: Name,
  ): WorkoutSection[Name] {
    return section[name] === oldDefaults[name]
      ? newDefaults[name]
      : section[name];
  }

  return {
    ...section,
    effort,
    name: getValue('name'),
    paceSPerKm: getValue('paceSPerKm'),
    cadenceRpm: getValue('cadenceRpm'),
  };
}
