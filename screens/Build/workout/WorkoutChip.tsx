import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import type { WorkoutSport } from '../../../model/workout';
import { useStores } from '../../../stores/StoresContext';
import { LARGE_TEXT_MAX_SCALE } from '../../../theme/text';

interface WorkoutChipProps {
  sport: WorkoutSport;
  isSelected: boolean;
}

/** Switches between a workout and the sport's other kind: a steady run, or a route. */
export function WorkoutChip({
  sport,
  isSelected,
}: WorkoutChipProps): ReactElement {
  const { updateSettings } = useStores().build.getState();
  return (
    <Chip
      icon="square-wave"
      label="Workout"
      maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      isSelected={isSelected}
      onChange={isWorkout =>
        updateSettings(
          sport === 'run'
            ? { runKind: isWorkout ? 'intervals' : 'steady' }
            : { rideKind: isWorkout ? 'workout' : 'route' },
        )
      }
    />
  );
}
