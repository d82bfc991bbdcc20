import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  createRideTemplates,
  createRunTemplates,
  type WorkoutOption,
} from '../../domain/workout/workoutTemplates';
import type { WorkoutSport } from '../../model/workout';
import { useStores } from '../StoresContext';
import { useRunner } from './useRunner';

interface WorkoutOptions {
  /** Newest first. */
  savedWorkouts: WorkoutOption[];
  templates: WorkoutOption[];
  selectedWorkout: WorkoutOption;
}

export function useWorkoutOptions(sport: WorkoutSport): WorkoutOptions {
  const { build, runSettings, workouts } = useStores();
  const runner = useRunner();
  const items = useStore(workouts, state => state.items);
  const intervals = useStore(runSettings, state => state.value.intervals);
  const selectedId = useStore(build, ({ settings }) =>
    sport === 'run' ? settings.runWorkoutId : settings.rideWorkoutId,
  );
  return useMemo(() => {
    const savedWorkouts = items.filter(item => item.sport === sport);
    const templates =
      sport === 'run'
        ? createRunTemplates(runner, intervals)
        : createRideTemplates(runner);
    const options = [...savedWorkouts, ...templates];
    const selectedWorkout =
      options.find(({ id }) => id === selectedId) ?? options[0];
    return { savedWorkouts, templates, selectedWorkout };
  }, [intervals, items, runner, selectedId, sport]);
}
