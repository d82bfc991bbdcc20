import { createRunner } from '../../domain/run/Runner';
import { createSection } from '../../domain/workout/sections';
import { DEFAULT_RUN_SETTINGS } from '../../model/runSettings';
import type { WorkoutPlan, WorkoutSection } from '../../model/workout';

/** Runs at 5:00/km, with an estimated cadence. */
export const RUNNER = createRunner(DEFAULT_RUN_SETTINGS, null);

export function createRunSection(overrides: Partial<WorkoutSection> = {}) {
  return { ...createSection('run', 'steady', RUNNER), ...overrides };
}

export function createWorkoutPlan(
  overrides: Partial<WorkoutPlan> = {},
): WorkoutPlan {
  return {
    name: 'Track night',
    sport: 'run',
    blocks: [{ repeatCount: 1, sections: [createRunSection()] }],
    ...overrides,
  };
}

/** `steps` and `header` are inserted as markup. */
export function createZwoText(steps: string, header = '') {
  return `<workout_file><name>Sprints</name>${header}<workout>${steps}</workout></workout_file>`;
}

export const ZWO_TEXT = createZwoText(
  '<Warmup Duration="300" PowerLow="0.4" PowerHigh="0.7"/>' +
    '<IntervalsT Repeat="10" OnDuration="30" OffDuration="30" OnPower="1.5" OffPower="0.5" Cadence="100" CadenceResting="90"/>',
);
