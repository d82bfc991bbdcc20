import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DividedList, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { formatWorkoutSummary } from '../../domain/format/workoutText';
import { getErrorMessage } from '../../model/errors';
import { useStores } from '../../stores/StoresContext';

/** The reason that an import failed, or the choice among the workouts of its file. */
export function WorkoutImportStatus(): ReactElement | null {
  const { importStep, applyImport, resetImport } = useStore(
    useStores().workoutEditor,
  );
  if (importStep.name === 'failed') {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(importStep.error)}
        action={{ label: 'OK', onPress: resetImport }}
      />
    );
  }
  if (importStep.name !== 'chooseWorkout') {
    return null;
  }
  return (
    <Sheet title="Which workout?" onClose={resetImport}>
      <DividedList>
        {importStep.workouts.map((workout, index) => (
          <ListRow
            key={index}
            icon={workout.plan.sport === 'run' ? 'run' : 'bike'}
            label={workout.plan.name}
            detail={formatWorkoutSummary(workout.plan)}
            onPress={() => applyImport(workout)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
