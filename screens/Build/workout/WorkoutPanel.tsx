import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard, ListRow } from '../../../components/ListRow';
import { WorkoutCard } from '../../../components/section/WorkoutCard';
import { TextButton } from '../../../components/TextButton';
import { formatWorkoutOutline } from '../../../domain/format/workoutText';
import { createWorkoutSegments } from '../../../domain/workout/createWorkoutSegments';
import type { WorkoutSport } from '../../../model/workout';
import type { Navigation } from '../../../navigation/routes';
import { useStores } from '../../../stores/StoresContext';
import { useRunner } from '../../../stores/workout/useRunner';
import { useWorkoutOptions } from '../../../stores/workout/useWorkoutOptions';
import { LARGE_TEXT_MAX_SCALE } from '../../../theme/text';
import { SIZES } from '../../../theme/themes';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { BuildLayout } from '../BuildLayout';
import { GenerationPulse } from '../GenerationPulse';
import { StrideSettings } from '../run/StrideSettings';
import { WorkoutListSheet } from './WorkoutListSheet';

export function WorkoutPanel({ sport }: { sport: WorkoutSport }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { profile, workoutEditor } = useStores();
  const units = useStore(profile, state => state.value.units);
  const runner = useRunner();
  const { isShort } = useLayoutSize();
  const { selectedWorkout: workout } = useWorkoutOptions(sport);
  const segments = useMemo(
    () => createWorkoutSegments(workout.blocks, runner),
    [workout.blocks, runner],
  );
  const [isChoosing, setIsChoosing] = useState(false);

  function editWorkout(): void {
    workoutEditor.getState().openWorkout(workout);
    navigation.navigate('Workout');
  }

  return (
    <BuildLayout target={{ mode: sport, segments }} title={workout.name}>
      <GenerationPulse bpm={segments[0].bpm}>
        <WorkoutCard
          plan={workout}
          segments={segments}
          units={units}
          chartHeight={isShort ? SIZES.chartMedium : SIZES.illustration}
        >
          <TextButton
            label="Change"
            accessibilityLabel="Change workout"
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            onPress={() => setIsChoosing(true)}
          />
        </WorkoutCard>
      </GenerationPulse>
      <ListCard>
        <ListRow
          hasChevron
          icon="pencil-outline"
          label="Sections"
          detail={formatWorkoutOutline(workout)}
          onPress={editWorkout}
        />
      </ListCard>
      {sport === 'run' && <StrideSettings isForWorkout />}
      {isChoosing && (
        <WorkoutListSheet sport={sport} onClose={() => setIsChoosing(false)} />
      )}
    </BuildLayout>
  );
}
