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
