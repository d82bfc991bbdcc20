import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { DividedList, ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet, type SheetHandle } from '../../../components/Sheet';
import { useToasts } from '../../../components/useToasts';
import { formatWorkoutSummary } from '../../../domain/format/workoutText';
import type { WorkoutOption } from '../../../domain/workout/workoutTemplates';
import type { WorkoutSport } from '../../../model/workout';
import type { Navigation } from '../../../navigation/routes';
import { useStores } from '../../../stores/StoresContext';
import { useWorkoutOptions } from '../../../stores/workout/useWorkoutOptions';
import { Column, Row } from '../../../theme/layout';

interface WorkoutListSheetProps {
  sport: WorkoutSport;
  onClose(): void;
}

export function WorkoutListSheet({
  sport,
  onClose,
}: WorkoutListSheetProps): ReactElement {
  const { showUndoToast } = useToasts();
  const navigation = useNavigation<Navigation>();
  const { build, workoutEditor, workouts } = useStores();
  const { savedWorkouts, templates, selectedWorkout } =
    useWorkoutOptions(sport);
  const sheetRef = useRef<SheetHandle>(null);

  function openEmptyWorkout(): void {
    workoutEditor.getState().openEmptyWorkout(sport);
    navigation.navigate('Workout');
  }

  function importWorkout(): void {
    openEmptyWorkout();
    workoutEditor.getState().importFile();
  }

  function deleteWorkout({ id, name }: WorkoutOption): void {
    onClose();
    const undoDeletion = workouts.getState().deleteItem(id);
    if (undoDeletion) {
      showUndoToast(`Deleted “${name}”`, () => {
        const restoredId = undoDeletion();
        if (restoredId && id === selectedWorkout.id) {
          build.getState().selectWorkout(sport, restoredId);
        }
      });
    }
  }

  function renderOption(workout: WorkoutOption): ReactElement {
    return (
      <ListRow
        key={workout.id}
        label={workout.name}
        detail={formatWorkoutSummary(workout)}
        isSelected={workout.id === selectedWorkout.id}
        onPress={() => {
          onClose();
          build.getState().selectWorkout(sport, workout.id);
        }}
      />
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Workouts"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            grow
            icon="tray-arrow-down"
            label="Import"
            onPress={() => sheetRef.current?.closeSheet(importWorkout)}
          />
          <Button
            grow
            variant="primary"
            icon="plus"
            label="New workout"
            onPress={() => sheetRef.current?.closeSheet(openEmptyWorkout)}
          />
        </ButtonRow>
      }
    >
      {savedWorkouts.length > 0 && (
        <Column>
          <SectionHeader title="Yours" />
          <DividedList>
            {savedWorkouts.map(workout => (
              <Row key={workout.id} $gap="xs">
                <Column $grow>{renderOption(workout)}</Column>
                <IconButton
                  icon="trash-can-outline"
                  color="textSecondary"
                  label={`Delete ${workout.name}`}
                  onPress={() => deleteWorkout(workout)}
                />
              </Row>
            ))}
          </DividedList>
        </Column>
      )}
      <Column>
        <SectionHeader title="Templates" />
        <DividedList>{templates.map(renderOption)}</DividedList>
      </Column>
    </Sheet>
  );
}
