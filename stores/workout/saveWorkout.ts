import { createUuid } from '../../domain/createUuid';
import { isSameJson } from '../../domain/sync/isSameJson';
import { MAX_TITLE_LENGTH } from '../../model/playlist';
import {
  workoutSchema,
  type Workout,
  type WorkoutPlan,
} from '../../model/workout';
import type { CollectionStore } from '../sync/collectionStore';

/**
 * Replaces the saved workout `sourceId`, or adds `plan` if there is none. A plan that is already
 * saved is not added again. Returns the id, or null when the storage is full.
 */
export function saveWorkout(
  workouts: CollectionStore<Workout>,
  plan: WorkoutPlan,
  sourceId: string | null,
): string | null {
  const { items, saveItem } = workouts.getState();
  const source = items.find(({ id }) => id === sourceId);
  const workout = workoutSchema.parse({
    ...(source ?? { id: createUuid(), createdAt: new Date().toISOString() }),
    ...plan,
  });
  const otherWorkouts = items.filter(
    item => item !== source && item.sport === workout.sport,
  );
  const duplicate = otherWorkouts.find(
    ({ name, blocks }) =>
      name === workout.name && isSameJson(blocks, workout.blocks),
  );
  if (duplicate && !source) {
    return duplicate.id;
  }
  const name = createUniqueName(workout.name, otherWorkouts);
  return saveItem({ ...workout, name }) ? workout.id : null;
}

/** Returns `name`, or "`name` 2" and so on when one of `workouts` has it. */
function createUniqueName(name: string, workouts: Workout[]): string {
  const usedNames = new Set(workouts.map(workout => workout.name));
  let uniqueName = name;
  for (let count = 2; usedNames.has(uniqueName); count += 1) {
    const suffix = ` ${count}`;
    uniqueName = name.slice(0, MAX_TITLE_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}
